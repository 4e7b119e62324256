import { cardDebt } from './kinds/card';
import { depositMaturity } from './kinds/deposit';
import { loanDebt } from './kinds/loan';
import { overdraftDebt } from './kinds/overdraft';
import { personDebt } from './kinds/person';
import type { DebtSource, DueSource } from './source';

/** Every kind of debt, in the order screens list them. */
const debts = {
  card: cardDebt,
  loan: loanDebt,
  overdraft: overdraftDebt,
  person: personDebt,
};

/** The debts, and whatever else has dates without being one. */
const sources = {
  ...debts,
  deposit: depositMaturity,
};

type Sources = typeof sources;

export type DebtKind = keyof typeof debts;
export type DueKind = keyof Sources;

export type AccountOf = { [Kind in DueKind]: ReturnType<Sources[Kind]['accountsOf']>[number] };
export type DueOf = { [Kind in DueKind]: ReturnType<Sources[Kind]['duesOf']>[number] };
export type Due = DueOf[DueKind];
type WayName = ReturnType<Sources[DueKind]['waysToPay']>[number]['name'];

export const DEBT_SOURCES: {
  [Kind in DebtKind]: DebtSource<AccountOf[Kind], DueOf[Kind], WayName>;
} = debts;
export const DUE_SOURCES: { [Kind in DueKind]: DueSource<AccountOf[Kind], DueOf[Kind], WayName> } =
  sources;

export const DEBT_KINDS = Object.keys(debts) as DebtKind[];
export const DUE_KINDS = Object.keys(sources) as DueKind[];
