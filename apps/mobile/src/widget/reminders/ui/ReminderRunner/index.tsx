import { debtsOf } from '@kesedar/core/debt';
import { planReminders, type Reminder } from '@kesedar/core/reminder';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { debtPath, sumText, useDueWords, type DueWords } from '~/entity/debt';
import { useBook, useSetting } from '~/shared/db';
import { useFormat, type Format } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import {
  askPermission,
  notifier,
  permissionQuery,
  type ReminderRequest,
} from '~/shared/notifications';
import { dotted, showToast } from '~/shared/ui';

const requestFor = (
  { id, due, day, at }: Reminder,
  words: DueWords,
  format: Format
): ReminderRequest => ({
  id,
  at,
  path: debtPath(due),
  title: words.reminder(due, day),
  body: dotted(words.what(due), !format.hidden && sumText(due, format), format.weekday(due.date)),
});

const sayFailed = () => showToast(i18n.t('reminders:failed'), { icon: 'alert-circle' });

/** Keeps the phone's reminders in step with the records, however those change. */
export function ReminderRunner() {
  // The screen shows a change first.
  const book = useDeferredValue(useBook());
  const today = useToday();
  const debts = useMemo(() => debtsOf(book, today), [book, today]);
  const leadDays = useSetting('reminderLeadDays');
  const words = useDueWords();
  const format = useFormat();
  const { data: permission, dataUpdatedAt: lastInFront } = useQuery(permissionQuery);

  useEffect(() => {
    if (!permission) return;
    const plan = permission.status === 'granted' ? planReminders(debts, leadDays, Date.now()) : [];
    notifier
      ?.reconcile(plan.map((reminder) => requestFor(reminder, words, format)))
      .catch(sayFailed);
  }, [debts, leadDays, words, format, permission, lastInFront]);

  const hasDebts = debts.count > 0 || debts.dues.length > 0;
  const hadDebts = useRef(hasDebts);
  useEffect(() => {
    if (hasDebts && !hadDebts.current) askPermission().catch(sayFailed);
    hadDebts.current = hasDebts;
  }, [hasDebts]);

  useEffect(() => notifier?.onTap((path) => router.navigate(path)), []);

  return null;
}
