import { expectedStatement, type CardLedger } from '@kesedar/core/card';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { cardRoutes, useCardFormat, type CardProps } from '~/entity/card';
import { useTranslation } from '~/shared/i18n';
import { useTextScale } from '~/shared/theme';
import { Panel, Text } from '~/shared/ui';
import { STATUS_TONES } from '../../model/tones';
import { Balance } from '../Balance';

function useWording(ledger: CardLedger) {
  const { t } = useTranslation('cards', { keyPrefix: 'due' });
  const format = useCardFormat(ledger);
  const { carriedOver, closedStatement, openStatement } = ledger;
  const [first, next] = ledger.toPay;
  if (!first) {
    return {
      headline: t(closedStatement.amount > 0 && closedStatement.paid > 0 ? 'paid' : 'nothing'),
      detail: t('nextCut', { day: format.shortDay(openStatement.cutDate) }),
      notes: [],
    };
  }
  const { status, statement, left, minimumLeft } = first;
  const { dueDate, payBy, minimumIsEstimate } = statement;
  const isPartlyPaid = minimumLeft < statement.minimum;
  const text = t(isPartlyPaid ? 'minimumLeft' : 'minimum', { amount: format.kurus(minimumLeft) });
  const minimum = minimumIsEstimate ? t('estimated', { text }) : text;
  const { accruing } = expectedStatement(ledger);
  return {
    headline: t(status, { day: format.weekday(dueDate) }),
    detail: minimumLeft === 0 && isPartlyPaid ? t('minimumPaid') : minimum,
    notes: compact([
      status === 'due' && payBy > dueDate && t('payBy', { day: format.weekday(payBy) }),
      next
        ? t('earlier', {
            amount: format.kurus(left),
            day: format.weekday(next.statement.dueDate),
            minimum: format.kurus(next.minimumLeft),
          })
        : carriedOver > 0 && t('carriedOver', { amount: format.kurus(carriedOver) }),
      accruing &&
        t('interest', { amount: format.kurus(accruing.total), day: format.day(accruing.from) }),
    ]),
  };
}

export function ClosedStatement({ ledger }: CardProps) {
  const { headline, detail, notes } = useWording(ledger);
  const { status, closedStatement } = ledger;
  const tone = STATUS_TONES[status];
  const { cramped } = useTextScale();
  const side = cramped ? 'text-left' : 'text-right';
  return (
    <Panel
      tone={tone}
      onPress={() => cardRoutes(ledger).statement(closedStatement.month)}
      className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Balance ledger={ledger} name="closed" />
        <View className={clsx('flex-1 gap-0.5', cramped ? 'min-w-full' : 'min-w-[50%]')}>
          <Text weight="semibold" tone={tone} className={side}>
            {headline}
          </Text>
          <Text figure size="caption" tone={tone} className={side}>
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
