import type { Day } from '@kesedar/core/calendar';
import type { ActionTerms } from '@kesedar/core/market';
import type { SourceRequest } from '../../outbound';

/** An action as its source gives it. One that is decided but not yet scheduled has no date. */
export type Announcement = ActionTerms & { date?: Day; isExDate?: boolean };

export interface ActionSource {
  name: string;
  covers(id: string): boolean;
  /** All that the source has. Null when it does not know the stock. */
  read(request: SourceRequest, id: string): Promise<Announcement[] | null>;
}
