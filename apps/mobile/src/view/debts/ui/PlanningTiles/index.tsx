import { isCarrying, presentCourse, rankDebts } from '@kesedar/core/payoff';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDebts } from '~/entity/debt';
import { useForecast, useRoundLira } from '~/entity/forecast';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { FigureLink } from '~/shared/ui';

const TILE_CLASS = 'min-w-[45%] rounded-2xl bg-surface';

function MonthAheadTile() {
  const { t } = useTranslation('planning');
  const lira = useRoundLira();
  const forecast = useForecast('full');
  const lowest = forecast?.isStale ? undefined : forecast?.lowest.balance;
  return (
    <FigureLink
      label={t('ahead.title')}
      value={
        lowest === undefined
          ? t(forecast ? 'tiles.stale' : 'tiles.invite')
          : t(lowest < 0 ? 'tiles.short' : 'tiles.free', { amount: lira(Math.abs(lowest)) })
      }
      alarming={lowest !== undefined && lowest < 0}
      path="/ahead"
      className={TILE_CLASS}
    />
  );
}

function DebtFreeTile() {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const book = useBook();
  const debts = useDebts();
  const course = useMemo(
    () => presentCourse(rankDebts(book, debts, 'full').all, debts.today),
    [book, debts]
  );
  if (course.debts.length === 0) return null;

  const month = course.freeOn && format.month(course.freeOn);
  // The bars above it count every statement as paid in full, and so may end years earlier.
  const isOnMinimums = debts.accounts.card.some(isCarrying);
  return (
    <FigureLink
      label={t('payoff.title')}
      value={month && isOnMinimums ? t('tiles.onMinimums', { month }) : (month ?? t('tiles.noEnd'))}
      path="/debt-free"
      className={TILE_CLASS}
    />
  );
}

export const PlanningTiles = () => (
  <View className="mt-3 flex-row flex-wrap gap-2">
    <MonthAheadTile />
    <DebtFreeTile />
  </View>
);
