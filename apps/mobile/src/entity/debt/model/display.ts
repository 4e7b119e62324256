import type { AccountOf, DebtKind, DueKind, DueOf } from '@kesedar/core/debt';
import type { ReactNode } from 'react';
import type { Format } from '~/shared/format';
import type { Tint } from '~/shared/theme';
import type { IconName, MenuItem } from '~/shared/ui';

interface KindTile {
  icon: IconName;
  tone: Tint;
}

/** How the calendar and the reminders show one kind's dates. */
export interface DueDisplay<Kind extends DueKind> {
  tileOf: (due: DueOf[Kind]) => ReactNode;
  /** Which debt it is, and which of that debt's payments. */
  nameOf: (due: DueOf[Kind]) => string;
  whatOf: (due: DueOf[Kind]) => string;
  /** A reminder's title. `when` is "tomorrow" or "in 2 days". */
  reminderOf: (words: { name: string; when: string }, due: DueOf[Kind]) => string;
  pathOf: (due: DueOf[Kind]) => string;
  /** Choices that open a form, listed after the payments that one tap records. */
  formsOf?: (due: DueOf[Kind]) => MenuItem[];
}

/**
 * A debt's forms are at `/KIND/new` and `/KIND/ID/edit`. Its other texts go by its kind, under
 * `debts:kinds`, `debts:sections` and its own namespace, and a missing one fails to compile.
 */
export interface DebtDisplay<Kind extends DebtKind> extends DueDisplay<Kind> {
  tile: KindTile;
  /** A few words under its row of Net worth. */
  summaryOf: (accounts: readonly AccountOf[Kind][], format: Format) => string;
  /** Its section of the Debts tab. */
  rowsOf: (accounts: readonly AccountOf[Kind][]) => ReactNode;
}
