import { estimateCardInterest, type CardLedger } from '@kesedar/core/card';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cardRoutes, type CardProps } from '~/entity/card';
import { useFormat } from '~/shared/format';
import { Panel, Text } from '~/shared/ui';
import { STATUS_TONES } from '../../model/tones';
import { Balance } from '../Balance';

function useWording(ledger: CardLedger) {
  const { t } = useTranslation('cards', { keyPrefix: 'due' });
  const format = useFormat();
  const { status, minimumLeft, carriedOver, closedStatement, openStatement } = ledger;
  const { dueDate, payBy, paid, minimumIsEstimate } = closedStatement;
  if (status === 'clear') {
    return {
      headline: t(closedStatement.amount > 0 && paid > 0 ? 'paid' : 'nothing'),
      detail: t('nextCut', { day: format.shortDay(openStatement.cutDate) }),
      notes: [],
    };
  }
  const text = t(paid > 0 ? 'minimumLeft' : 'minimum', { amount: format.kurus(minimumLeft) });
  const minimum = minimumIsEstimate ? t('estimated', { text }) : text;
  const interest = status !== 'due' && estimateCardInterest(ledger, 0);
  return {
    headline: t(status, { day: format.weekday(status === 'due' ? dueDate : payBy) }),
    detail: minimumLeft === 0 && paid > 0 ? t('minimumPaid') : minimum,
    notes: compact([
      status === 'due' && payBy > dueDate && t('payBy', { day: format.weekday(payBy) }),
      carriedOver > 0 && t('carriedOver', { amount: format.kurus(carriedOver) }),
      interest && t('interest', { amount: format.kurus(interest.total) }),
    ]),
  };
}

export function ClosedStatement({ ledger }: CardProps) {
  const { headline, detail, notes } = useWording(ledger);
  const { card, status, closedStatement } = ledger;
  const tone = STATUS_TONES[status];
  return (
    <Panel
      tone={tone}
      onPress={() => cardRoutes(card.id).statement(closedStatement.month)}
      className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Balance ledger={ledger} name="closed" />
        <View className="min-w-[50%] flex-1 gap-0.5">
          <Text weight="semibold" tone={tone} className="text-right">
            {headline}
          </Text>
          <Text figure size="caption" tone={tone} className="text-right">
            {detail}
          </Text>
        </View>
      </View>
      {notes.map((note) => (
        <Text key={note} size="caption" className="mt-1">
          {note}
        </Text>
      ))}
    </Panel>
  );
}
