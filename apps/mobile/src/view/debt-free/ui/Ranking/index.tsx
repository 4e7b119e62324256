import { monthlyCostOf, type rankDebts } from '@kesedar/core/payoff';
import { router } from 'expo-router';
import { DEBT_DISPLAYS, useDebtOverview } from '~/entity/debt';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Row, SectionTitle, Tile } from '~/shared/ui';
import { useDebtName } from '../../model/useDebtName';

export function Ranking({ costly, bearingInterest }: ReturnType<typeof rankDebts>) {
  const { t } = useTranslation('planning', { keyPrefix: 'payoff' });
  const format = useFormat();
  const lira = useRoundLira();
  const nameOf = useDebtName();
  const free = useDebtOverview().totalOwed - bearingInterest;
  return (
    <>
      <SectionTitle title={t('ranking')} aside={t('withTaxes')} />
      {costly.map((debt) => (
        <Row
          key={debt.id}
          leading={<Tile {...DEBT_DISPLAYS[debt.kind].tile} />}
          title={nameOf(debt)}
          subtitle={t('owed', { amount: lira(debt.balance) })}
          value={format.percent(debt.rate, { decimals: 2, maxDecimals: 2 })}
          note={lira(monthlyCostOf(debt))}
          onPress={() => router.navigate(`/${debt.kind}/${debt.accountId}`)}
        />
      ))}
      {free > 0 && (
        <Row
          leading={<Tile icon="leaf-outline" />}
          title={t('interestFree')}
          subtitle={t('neverEarly', { amount: lira(free) })}
          value={format.percent(0)}
        />
      )}
    </>
  );
}
