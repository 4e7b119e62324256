import {
  openAccounts,
  type DebtKind,
  type Debts,
  type DueKind,
  type DueOf,
} from '@kesedar/core/debt';
import type { Format } from '~/shared/format';
import type { DebtDisplay, DueDisplay } from './display';
import { cardDisplay } from './kinds/card';
import { depositDisplay } from './kinds/deposit';
import { loanDisplay } from './kinds/loan';
import { overdraftDisplay } from './kinds/overdraft';
import { personDisplay } from './kinds/person';

export const DEBT_DISPLAYS: { [Kind in DebtKind]: DebtDisplay<Kind> } = {
  card: cardDisplay,
  loan: loanDisplay,
  overdraft: overdraftDisplay,
  person: personDisplay,
};

const DUE_DISPLAYS: { [Kind in DueKind]: DueDisplay<Kind> } = {
  ...DEBT_DISPLAYS,
  deposit: depositDisplay,
};

export const displayOf = <Kind extends DueKind>(due: { kind: Kind }): DueDisplay<Kind> =>
  DUE_DISPLAYS[due.kind];

export const debtPath = (due: DueOf[DueKind]) => displayOf(due).pathOf(due);

export const debtSummary = <Kind extends DebtKind>(
  debts: Debts,
  side: { kind: Kind; incoming: boolean },
  format: Format
) => DEBT_DISPLAYS[side.kind].summaryOf(openAccounts(debts, side.kind, side), format);
