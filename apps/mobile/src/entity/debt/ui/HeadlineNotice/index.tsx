import { SOON_DAYS, type DueHeadline } from '@kesedar/core/debt';
import type { Kurus } from '@kesedar/core/money';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { dotted, Notice } from '~/shared/ui';
import { totalText } from '../../model/sumText';
import { useDueWords } from '../../model/useDueWords';
import { usePayDue } from '../../model/usePayDue';
import { DueNotice, urgencyOf } from '../DueNotice';

/** What to pay next. One payment can be recorded on the spot; several lead to the calendar. */
export function HeadlineNotice({ headline }: { headline: DueHeadline }) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const words = useDueWords();
  const today = useToday();
  const pay = usePayDue();
  const { span, dues, first, total, least, interest, alsoSoon } = headline;
  const brief = (amount: Kurus) => format.kurus(amount, { decimals: 0 });
  const besides = compact([
    interest > 0 && t('due.withInterest', { amount: brief(interest) }),
    alsoSoon > 0 && t('due.alsoSoon', { amount: brief(alsoSoon), days: SOON_DAYS }),
  ]).join('\n');
  if (dues.length === 1)
    return <DueNotice due={first} by="name" lastLine={besides} onPress={() => pay(first)} />;

  const overdue = span === 'overdue';
  const oneDate = dues.every(({ date }) => date === first.date);
  const details = dotted(
    t('due.payments', { count: dues.length }),
    least > 0 && least < total && t('due.least', { amount: brief(least) }),
    oneDate ? format.weekday(first.date) : t('due.firstOn', { day: format.shortDay(first.date) })
  );
  const coming = oneDate ? 'due.coming' : 'due.soon';
  return (
    <Notice
      {...urgencyOf(overdue)}
      title={t(overdue ? 'due.overdue' : coming, {
        amount: totalText(headline, format, { decimals: 0 }),
        when: words.when(first, today),
        days: SOON_DAYS,
      })}
      message={compact([details, besides]).join('\n')}
      onPress={() => router.navigate('/calendar')}
    />
  );
}
