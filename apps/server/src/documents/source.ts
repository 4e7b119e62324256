import type { Day } from '@kesedar/core/calendar';
import type { CostBasis } from '@kesedar/core/document';
import type { Habits } from './issuers/habits';
import type { Line } from './layout/lines';
import type { Style } from './layout/style';

/** A document's lines, with what has been decided for all of them. */
export interface Source extends Style {
  lines: readonly Line[];
  habits: Habits;
  today: Day;
  /** The user's answer, once given. */
  costBasis?: CostBasis;
}

/** Titles and summaries stand in these. Advertisements and small print come later. */
export const OPENING_LINES = 40;
