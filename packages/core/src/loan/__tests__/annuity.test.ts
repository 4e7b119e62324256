import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_KURUS, percentOf } from '../../money';
import { amortise } from '../annuity';

const personal = {
  principal: 100_000_00,
  monthlyRate: '3',
  termMonths: 12,
  kkdf: '15',
  bsmv: '15',
};

/** The names of the rules a schedule breaks. */
function faultsOf(pricing) {
  const { principal, termMonths } = pricing;
  const { instalment, rows } = amortise(pricing);
  const rate = pricing.monthlyRate / 100;
  const r = rate * (1 + pricing.kkdf / 100 + pricing.bsmv / 100);
  const formula = r
    ? (principal * r) / -Math.expm1(-termMonths * Math.log1p(r))
    : principal / termMonths;
  const last = rows.at(-1);
  const earlier = rows.slice(0, -1);
  let balance = principal;
  const rules = {
    'one row a month': rows.length === termMonths,
    'the formula, to the kuruş': Math.abs(instalment - formula) < 0.501,
    'whole parts, none negative': rows.every((row) =>
      Object.values(row).every((part) => Number.isSafeInteger(part) && part >= 0)
    ),
    'parts add up': rows.every(
      (row) => row.principal + row.interest + row.kkdf + row.bsmv === row.amount
    ),
    'principal is repaid': sumBy(rows, (row) => row.principal) === principal,
    'equal instalments': earlier.every((row) => row.amount === instalment),
    'the last differs only without interest':
      last.amount === instalment || last.amount === last.principal,
    'interest follows the balance': earlier.every((row) => {
      const gap = Math.abs(row.interest - balance * rate);
      balance -= row.principal;
      return gap < 3;
    }),
  };
  return Object.keys(rules).filter((name) => !rules[name]);
}

describe('amortise', () => {
  it('spreads 100,000 at 3% over twelve equal instalments at r = 3.9%', () => {
    const { rows } = amortise(personal);
    expect(rows.map((row) => row.amount)).toEqual(Array(12).fill(10_593_48));
    expect(rows[0]).toEqual({
      amount: 10_593_48,
      principal: 6_693_48,
      interest: 3_000_00,
      kkdf: 450_00,
      bsmv: 450_00,
    });
    expect(sumBy(rows.slice(6), (row) => row.principal)).toBe(55_713_76);
  });

  it('lets the last instalment differ at a zero rate', () => {
    const free = { ...personal, monthlyRate: '0', termMonths: 3 };
    const amounts = (principal) => amortise({ ...free, principal }).rows.map((row) => row.amount);
    expect(amounts(10_000_00)).toEqual([3_333_33, 3_333_33, 3_333_34]);
    expect(amounts(20_000_00)).toEqual([6_666_67, 6_666_67, 6_666_66]);
  });

  it('rounds an exact half up, where binary floats fall short of it', () => {
    const [first] = amortise({ ...personal, principal: 50_00, monthlyRate: '2.01' }).rows;
    expect(first.interest).toBe(1_01);
  });

  it('holds for every term from 1 to 120 at every quarter point from 0 to 10%', () => {
    const faults = range(1, 121).flatMap((termMonths) =>
      range(41).flatMap((quarters) =>
        faultsOf({ ...personal, termMonths, monthlyRate: String(quarters / 4) }).map(
          (fault) => `${termMonths} months at ${quarters / 4}%: ${fault}`
        )
      )
    );
    expect(faults).toEqual([]);
  });

  const pricings = ({ principal, hundredths, maxTerm }) =>
    fc.record({
      principal: fc.integer(principal),
      monthlyRate: fc.integer(hundredths).map((value) => String(value / 100)),
      termMonths: fc.integer({ min: 1, max: maxTerm }),
      kkdf: fc.constantFrom('0', '15'),
      bsmv: fc.constantFrom('0', '5', '10', '15'),
    });

  it('holds for any principal, rate and taxes', () => {
    const any = pricings({
      principal: { min: 100_00, max: MAX_KURUS },
      hundredths: { min: 0, max: 1000 },
      maxTerm: 120,
    });
    fc.assert(
      fc.property(any, (pricing) => void expect(faultsOf(pricing)).toEqual([])),
      { numRuns: 3000 }
    );
  });

  it('never goes negative on a principal of a few kuruş', () => {
    const tiny = pricings({
      principal: { min: 1, max: 100_00 },
      hundredths: { min: 0, max: 1000 },
      maxTerm: 120,
    });
    fc.assert(
      fc.property(tiny, (pricing) => {
        expect(faultsOf(pricing).filter((fault) => fault !== 'equal instalments')).toEqual([]);
      }),
      { numRuns: 1000 }
    );
  });

  it('rounds interest, then each tax from it, on every row but the last of an everyday loan', () => {
    const everyday = pricings({
      principal: { min: 10_000_00, max: 10_000_000_00 },
      hundredths: { min: 50, max: 600 },
      maxTerm: 60,
    });
    fc.assert(
      fc.property(everyday, (pricing) => {
        let balance = pricing.principal;
        for (const row of amortise(pricing).rows.slice(0, -1)) {
          const interest = percentOf(balance, pricing.monthlyRate);
          expect([row.interest, row.kkdf, row.bsmv]).toEqual([
            interest,
            percentOf(interest, pricing.kkdf),
            percentOf(interest, pricing.bsmv),
          ]);
          balance -= row.principal;
        }
      })
    );
  });
});
