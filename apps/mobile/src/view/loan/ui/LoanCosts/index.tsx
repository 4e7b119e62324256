import { scheduleTotals, type LoanRepayment, type LoanTerms } from '@kesedar/core/loan';
import { rateWithTaxes } from '@kesedar/core/money';
import { useTranslation } from 'react-i18next';
import { RATE_DIGITS } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { Fact } from '~/shared/ui';

type LoanCostsProps = Pick<LoanRepayment, 'instalment' | 'rows'> & { terms: LoanTerms };

export function LoanCosts({ terms, instalment, rows }: LoanCostsProps) {
  const { t } = useTranslation(['loans', 'debts']);
  const format = useFormat();
  const { amount, cost } = scheduleTotals(rows);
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
