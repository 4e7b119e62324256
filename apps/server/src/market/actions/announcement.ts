import type { CorporateAction } from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import type { SourceRequest } from '../../outbound';

type MaybeUndated<Action> = Action extends unknown ? Omit<Action, 'date'> & { date?: Day } : never;

/** An action as its source gives it. One that is decided but not yet scheduled has no date. */
export type Announcement = MaybeUndated<CorporateAction>;

export interface ActionSource {
  name: string;
  covers(id: string): boolean;
  /** All that the source has. Null when it does not know the stock. */
  read(request: SourceRequest, id: string): Promise<Announcement[] | null>;
}
