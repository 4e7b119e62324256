import { scheduleTotals, type InstalmentParts, type LoanTerms } from '@kesedar/core/loan';
import { rateWithTaxes, type Kurus } from '@kesedar/core/money';
import { useTranslation } from 'react-i18next';
import { RATE_DIGITS } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Fact } from '~/shared/ui';

interface LoanCostsProps {
  terms: LoanTerms;
  instalment: Kurus;
  lines: readonly InstalmentParts[];
}

export function LoanCosts({ terms, instalment, lines }: LoanCostsProps) {
  const { t } = useTranslation(['loans', 'debts']);
  const format = useFormat();
  const { amount, cost } = scheduleTotals(lines);
  const rate = format.percent(terms.monthlyRate, RATE_DIGITS);
  const taxed = format.percent(rateWithTaxes(terms), RATE_DIGITS);
  return (
    <>
      <Fact label={t('instalment')} value={format.kurus(instalment)} />
      <Fact label={t('totalRepayment')} value={format.kurus(amount)} />
      <Fact label={t('cost')} value={format.kurus(cost)} />
      <Fact
        label={t('debts:fields.monthlyRate')}
        value={rate === taxed ? rate : t('rateWithTaxes', { rate, taxed })}
      />
    </>
  );
}
