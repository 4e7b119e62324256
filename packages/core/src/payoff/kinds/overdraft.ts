import { addDays, type Day } from '../../calendar';
import { rateWithTaxes } from '../../money';
import { overdraftEstimate, type OverdraftUsage } from '../../overdraft';
import { INTEREST_TAXES, ruleOn } from '../../regulation';
import type { PayoffDebt, Repaying } from '../debt';

/** The bank asks for the interest alone, so the balance falls only by what is paid on top. */
function repayOverdraft({ overdraft, used, interest }: OverdraftUsage): Repaying {
  const known =
    interest.billed.amount > 0 ? [interest.billed, interest.running] : [interest.running];
  let lastDate = interest.running.statementDate;
  let balance = used;
  function next() {
    if (known.length === 0 && balance > 0) {
      const { statementDate, monthly } = overdraftEstimate(
        overdraft,
        balance,
        addDays(lastDate, 1)
      );
      return { statementDate, amount: monthly };
    }
    return known[0];
  }
  let coming = next();
  return {
    nextDate: () => coming?.statementDate,
    payNext() {
      const { amount = 0, statementDate = lastDate } = coming ?? {};
      known.shift();
      lastDate = statementDate;
      coming = next();
      return { amount, cost: amount };
    },
    payMore(most) {
      const amount = Math.min(most, balance);
      balance -= amount;
      coming = next();
      return { amount, cost: 0 };
    },
  };
}

export function overdraftDebts(usage: OverdraftUsage, today: Day): PayoffDebt[] {
  const { id, bank, monthlyRate } = usage.overdraft;
  if (usage.used === 0) return [];
  return [
    {
      id,
      kind: 'overdraft',
      accountId: id,
      name: bank,
      balance: usage.used,
      rate: rateWithTaxes({ monthlyRate, ...ruleOn(INTEREST_TAXES, today) }),
      toClose: usage.payoff,
      start: () => repayOverdraft(usage),
    },
  ];
}
