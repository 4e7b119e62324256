import { feesIn, scheduleTotals, type InstalmentParts, type LoanTerms } from '@kesedar/core/loan';
import { rateWithTaxes, totalCharges, type Kurus } from '@kesedar/core/money';
import { RATE_DIGITS } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Fact } from '~/shared/ui';

interface LoanCostsProps {
  terms: LoanTerms;
  instalment: Kurus;
  lines: readonly InstalmentParts[];
}

export function LoanCosts({ terms, instalment, lines }: LoanCostsProps) {
  const { t } = useTranslation(['loans', 'debts']);
  const format = useFormat();
  const totals = scheduleTotals(lines);
  const fees = feesIn(totals);
  const rate = format.percent(terms.monthlyRate, RATE_DIGITS);
  const taxed = format.percent(rateWithTaxes(terms), RATE_DIGITS);
  return (
    <>
      <Fact label={t('instalment')} value={format.kurus(instalment)} />
      <Fact label={t('totalRepayment')} value={format.kurus(totals.amount)} />
      <Fact label={t('cost')} value={format.kurus(totalCharges(totals))} />
      {fees !== 0 && (
        <Fact label={t(fees > 0 ? 'parts.fees' : 'parts.waived')} value={format.kurus(fees)} />
      )}
      <Fact
        label={t('debts:fields.monthlyRate')}
        value={rate === taxed ? rate : t('rateWithTaxes', { rate, taxed })}
      />
    </>
  );
}
