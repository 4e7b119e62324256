import { addDays, dayInMonth, type Month } from '@kesedar/core/calendar';
import type { CardHabit } from '@kesedar/core/card';
import { DAYS_AHEAD, stretchOf, type Forecast } from '@kesedar/core/forecast';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Assumptions, HabitSwitch, useForecast } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Band, Button, Header, Notice, Screen, Text, type MenuItem } from '~/shared/ui';
import { addRegular, openInHand } from '../../model/routes';
import { BalanceChart } from '../BalanceChart';
import { FirstAnswers } from '../FirstAnswers';
import { FlowRow } from '../FlowRow';
import { Headline } from '../Headline';
import { InHandLine } from '../InHandLine';
import { MonthStrip } from '../MonthStrip';

function MonthAhead({ forecasts }: { forecasts: Record<CardHabit, Forecast> }) {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const [chosenHabit, setHabit] = useState<CardHabit>('full');
  const [month, setMonth] = useState<Month>();
  const hasChoice = forecasts.minimum.interest.all > 0;
  const habit = hasChoice ? chosenHabit : 'full';
  const forecast = forecasts[habit];
  const { today, hand, isStale, months } = forecast;
  const ahead = stretchOf(forecast, today, addDays(today, DAYS_AHEAD));
  const { days, lines } = month
    ? stretchOf(forecast, dayInMonth(month, 1), dayInMonth(month, 31))
    : ahead;
  const menu: MenuItem[] = [
    {
      label: t('regular.list'),
      icon: 'repeat-outline',
      onPress: () => router.navigate('/ahead/regulars'),
    },
    { label: t('inHand.title'), icon: 'wallet-outline', onPress: openInHand },
  ];

  return (
    <Screen
      header={<Header title={t('ahead.title')} menu={menu} />}
      footer={<Button label={t('regular.add')} onPress={addRegular} className="flex-1" />}>
      <View className="gap-3">
        {isStale && (
          <Notice
            icon="wallet-outline"
            title={t('inHand.ask')}
            message={t('inHand.stale', { day: format.nearDay(hand.date, today) })}
            onPress={openInHand}
          />
        )}
        <Headline forecasts={forecasts} habit={habit} />
        <BalanceChart days={days} />
        {hasChoice && <HabitSwitch value={habit} onChange={setHabit} />}
      </View>
      <Band />
      <View className="mb-1 mt-4">
        <MonthStrip months={months} lowestAhead={ahead.lowest} chosen={month} onChoose={setMonth} />
      </View>
      {!month && <InHandLine forecast={forecast} />}
      {lines.map((line, index) => (
        <FlowRow key={index} {...line} />
      ))}
      {lines.length === 0 && (
        <Text tone="muted" className="py-4">
          {t('ahead.nothing')}
        </Text>
      )}
      <Assumptions of="ahead" />
    </Screen>
  );
}

export function MonthAheadView() {
  const full = useForecast('full');
  const minimum = useForecast('minimum');
  return full && minimum ? <MonthAhead forecasts={{ full, minimum }} /> : <FirstAnswers />;
}
