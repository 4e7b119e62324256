import { dueKey } from '@kesedar/core/debt';
import { planReminders, type Reminder } from '@kesedar/core/reminder';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { debtPath, useDebts, useDueWords, type DueWords } from '~/entity/debt';
import { useSetting } from '~/shared/db';
import { useFormat, type Format } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import {
  askPermission,
  notifier,
  permissionQuery,
  type ReminderRequest,
} from '~/shared/notifications';
import { dotted, showToast } from '~/shared/ui';

const requestFor = (
  { due, day, at }: Reminder,
  words: DueWords,
  format: Format
): ReminderRequest => ({
  id: dueKey(due),
  at,
  path: debtPath(due),
  title: i18n.t(`reminders:ring.${due.kind === 'overdraft' ? 'statement' : 'payment'}`, {
    name: words.name(due),
    when: words.when(due.date, day),
  }),
  body: dotted(
    words.what(due),
    !format.hidden && format.kurus(due.amount),
    format.weekday(due.date)
  ),
});

const sayFailed = () => showToast(i18n.t('reminders:failed'), { icon: 'alert-circle' });

/** Keeps the phone's reminders in step with the records, however those change. */
export function ReminderRunner() {
  const debts = useDebts();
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

  const hasDebts = debts.count > 0;
  const hadDebts = useRef(hasDebts);
  useEffect(() => {
    if (hasDebts && !hadDebts.current) askPermission().catch(sayFailed);
    hadDebts.current = hasDebts;
  }, [hasDebts]);

  useEffect(() => notifier?.onTap((path) => router.navigate(path)), []);

  return null;
}
