import type { CardHabit } from '@kesedar/core/card';
import { isCarrying, presentCourse, rankDebts } from '@kesedar/core/payoff';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { offerNewDebt, useDebts } from '~/entity/debt';
import { Assumptions, HabitSwitch, useRoundLira } from '~/entity/forecast';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Band, BigAmount, Button, EmptyState, Header, Notice, Screen, Text } from '~/shared/ui';
import { useDebtName } from '../../model/useDebtName';
import { PayingMore } from '../PayingMore';
import { Ranking } from '../Ranking';
import { Selling } from '../Selling';

export function DebtFreeView() {
  const { t } = useTranslation(['planning', 'debts']);
  const format = useFormat();
  const lira = useRoundLira();
  const nameOf = useDebtName();
  const book = useBook();
  const debts = useDebts();
  const [habit, setHabit] = useState<CardHabit>('full');
  const ranked = useMemo(() => rankDebts(book, debts, habit), [book, debts, habit]);
  const present = useMemo(() => presentCourse(ranked.all, debts.today), [ranked, debts.today]);
  const carrying = debts.accounts.card.filter(isCarrying).map(({ card }) => card.name);
  const header = <Header title={t('payoff.title')} />;

  if (ranked.all.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-done"
          tone="gain"
          title={t('payoff.none')}
          message={t('payoff.noneMessage')}>
          <Button label={t('debts:add')} onPress={offerNewDebt} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View className="gap-3">
        <View accessible>
          <Text tone="muted">{t('payoff.cost')}</Text>
          <BigAmount value={format.kurus(ranked.monthlyCost)} />
          {present.freeOn !== undefined && (
            <Text tone="muted">
              {t(present.cost > 0 ? 'payoff.present' : 'payoff.presentFree', {
                month: format.longMonth(present.freeOn),
                amount: lira(present.cost),
              })}
            </Text>
          )}
          {carrying.length > 0 && (
            <Text size="caption" tone="muted">
              {t('payoff.onMinimums', { names: carrying.join(', ') })}
            </Text>
          )}
        </View>
        {present.endless.length > 0 && (
          <Notice
            icon="infinite-outline"
            title={t('payoff.endless', { names: present.endless.map(nameOf).join(', ') })}
            message={t('payoff.endlessWhy')}
          />
        )}
        {debts.accounts.card.some((ledger) => ledger.totalOwed > 0 && !isCarrying(ledger)) && (
          <HabitSwitch value={habit} onChange={setHabit} />
        )}
      </View>
      <Band />
      <Ranking {...ranked} />
      {ranked.costly.length > 0 && (
        <>
          <PayingMore present={present} />
          <Selling debts={ranked.costly} />
        </>
      )}
      <Assumptions of="payoff" />
    </Screen>
  );
}
