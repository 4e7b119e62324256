import type { DocType } from '@kesedar/core/document';
import type { Tint } from '~/shared/theme';
import type { IconName } from '~/shared/ui';

export const DOCUMENT_TILES: Record<DocType, { icon: IconName; tone: Tint }> = {
  cardStatement: { icon: 'document-text-outline', tone: 'info' },
  midPeriod: { icon: 'time-outline', tone: 'info' },
  fundTx: { icon: 'stats-chart-outline', tone: 'gain' },
  metalReceipt: { icon: 'layers-outline', tone: 'gold' },
  holdingList: { icon: 'list-outline', tone: 'gain' },
  loanPlan: { icon: 'calendar-outline', tone: 'info' },
};
