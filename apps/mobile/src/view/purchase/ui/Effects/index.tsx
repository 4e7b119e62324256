import { lowestWith } from '@kesedar/core/forecast';
import {
  comparePurchase,
  firstMonthWith,
  type CardChoice,
  type Purchase,
} from '@kesedar/core/purchase';
import { View } from 'react-native';
import { useDebtOverview } from '~/entity/debt';
import { useForecast, useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Fact, Rule } from '~/shared/ui';

export function Effects({ purchase, card }: { purchase: Purchase; card?: CardChoice }) {
  const { t } = useTranslation('planning', { keyPrefix: 'purchase' });
  const format = useFormat();
  const lira = useRoundLira();
  const debts = useDebtOverview();
  const forecast = useForecast('full');

  function lowestPoint(label: string, lowest: ReturnType<typeof lowestWith>) {
    const value = dotted(format.shortDay(lowest.date), lira(lowest.balance));
    return <Fact label={label} value={value} tone={lowest.balance < 0 ? 'loss' : 'ink'} />;
  }

  return (
    <View>
      <Fact label={t('total')} value={format.kurus(comparePurchase(purchase).total)} />
      {card && (
        <>
          <Fact
            label={t('monthBecomes', { month: format.monthName(card.firstDue) })}
            value={lira(firstMonthWith(debts, card))}
          />
          <Fact label={t('last')} value={format.month(card.lastDue)} />
          <Fact
            label={t('mostDays')}
            value={
              card.fits
                ? dotted(card.ledger.card.name, t('days', { days: card.daysToPay }))
                : t('noRoom')
            }
            tone={card.fits ? 'ink' : 'loss'}
          />
        </>
      )}
      {forecast && !forecast.isStale && (
        <>
          <Rule />
          {lowestPoint(
            t('lowestCash'),
            lowestWith(forecast, [{ date: forecast.today, amount: purchase.cashPrice }])
          )}
          {card && lowestPoint(t('lowestParts'), lowestWith(forecast, card.payments))}
        </>
      )}
    </View>
  );
}
