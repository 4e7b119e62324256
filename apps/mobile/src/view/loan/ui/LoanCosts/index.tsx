import { rateWithTaxes, scheduleTotals, type LoanStanding, type LoanTerms } from '@kesedar/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { Fact } from '~/shared/ui';

type LoanCostsProps = Pick<LoanStanding, 'instalment' | 'rows'> & { terms: LoanTerms };

export function LoanCosts({ terms, instalment, rows }: LoanCostsProps) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const { amount, cost } = scheduleTotals(rows);
  return (
    <>
      <Fact label={t('instalment')} value={format.kurus(instalment)} />
      <Fact label={t('totalRepayment')} value={format.kurus(amount)} />
      <Fact label={t('cost')} value={format.kurus(cost)} />
      <Fact
        label={t('rateWithTaxes')}
        value={format.percent(rateWithTaxes(terms), { maxDecimals: 4 })}
      />
    </>
  );
}
