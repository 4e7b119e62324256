import type { Due } from '@kesedar/core/debt';
import type { ForecastLine } from '@kesedar/core/forecast';
import type { Regular } from '@kesedar/core/regular';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { debtPath, useDueWords, usePayDue } from '~/entity/debt';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { dotted, Row } from '~/shared/ui';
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
  const ofDue = (due: Due, expected = 0) => ({
    title: words.name(due),
    subtitle: dotted(
      words.what(due),
      due.date < flow.date && words.when(due, flow.date),
      expected > 0 && t('expected', { amount: lira(expected) })
    ),
    onPress: () => (due.amount > 0 ? pay(due) : router.navigate(debtPath(due))),
  });

  return (
    <Row
      {...(flow.due ? ofDue(flow.due, flow.expected) : ofRegular(flow.regular))}
      leading={<DayTile day={flow.date} />}
      tone={amount === 0 ? 'muted' : 'ink'}
      value={format.kurus(flow.amount, { decimals: 0, signed: true })}
      valueTone={flow.amount > 0 ? 'gain' : undefined}
      note={t(balance < 0 ? 'short' : 'left', { amount: lira(Math.abs(balance)) })}
      noteTone={balance < 0 ? 'loss' : 'muted'}
    />
  );
}
