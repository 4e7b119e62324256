import type { Due } from '@kesedar/core/debt';
import type { ForecastLine } from '@kesedar/core/forecast';
import { LIRA } from '@kesedar/core/market';
import type { Regular } from '@kesedar/core/regular';
import { router } from 'expo-router';
import { debtPath, sumText, useDueWords, usePayDue } from '~/entity/debt';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { dotted, Row, Text, Touchable } from '~/shared/ui';
import { useOccurrenceMenu } from '../../model/useOccurrenceMenu';
import { DayTile } from '../DayTile';

export function FlowRow({ flow, balance }: ForecastLine) {
  const { t } = useTranslation('planning', { keyPrefix: 'line' });
  const format = useFormat();
  const lira = useRoundLira();
  const words = useDueWords();
  const pay = usePayDue();
  const openMenu = useOccurrenceMenu();
  const amount = Math.abs(flow.amount);

  function ofRegular(regular: Regular) {
    const usual = regular.monthOfYear ? 'yearly' : 'monthly';
    return {
      title: regular.name,
      subtitle: t(amount === regular.amount ? usual : amount === 0 ? 'skipped' : 'changed'),
      onPress: () => openMenu({ regular, date: flow.date, amount }),
    };
  }
  const ofDue = (due: Due, interest = 0) => ({
    title: words.name(due),
    subtitle: dotted(
      words.what(due),
      due.unit !== LIRA.id && sumText(due, format),
      due.date < flow.date && words.when(due, flow.date),
      interest > 0 && t('withInterest', { amount: lira(interest) })
    ),
    onPress: () => (due.amount > 0 ? pay(due) : router.navigate(debtPath(due))),
  });

  return (
    <>
      <Row
        {...(flow.due ? ofDue(flow.due, flow.billedInterest) : ofRegular(flow.regular))}
        leading={<DayTile day={flow.date} />}
        tone={amount === 0 ? 'muted' : 'ink'}
        value={format.kurus(flow.amount, { decimals: 0, signed: true })}
        valueTone={flow.amount > 0 ? 'gain' : undefined}
        note={t(balance < 0 ? 'short' : 'left', { amount: lira(Math.abs(balance)) })}
        noteTone={balance < 0 ? 'loss' : 'muted'}
      />
      {flow.due &&
        flow.bills?.map((bill) => (
          <Touchable
            key={bill.regular.id + bill.date}
            onPress={() => openMenu(bill)}
            className="mb-1 ml-14 min-h-11 flex-row items-center gap-2 rounded-xl bg-surface px-3 py-1">
            <Text size="caption" tone="muted" className="flex-1">
              {dotted(bill.regular.name, t(bill.amount > 0 ? 'expected' : 'skipped'))}
            </Text>
            <Text figure size="caption" weight="semibold">
              {lira(bill.amount)}
            </Text>
          </Touchable>
        ))}
    </>
  );
}
