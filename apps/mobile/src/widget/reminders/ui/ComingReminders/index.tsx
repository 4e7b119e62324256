import { planReminders, REMINDER_TIME } from '@kesedar/core/reminder';
import { useState } from 'react';
import { DebtTile, sumText, useDebts, useDueWords } from '~/entity/debt';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useNow, useToday } from '~/shared/lib';
import { dotted, Row, Sheet, Tile } from '~/shared/ui';

export function ComingReminders({ leadDays }: { leadDays: number }) {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const words = useDueWords();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const reminders = planReminders(useDebts(), leadDays, useNow());
  const [next] = reminders;
  return (
    <>
      <Row
        chevron={Boolean(next)}
        leading={<Tile icon="calendar-outline" />}
        title={t('coming')}
        subtitle={
          next ? t('next', { day: format.weekday(next.day), time: REMINDER_TIME }) : t('none')
        }
        onPress={next && (() => setOpen(true))}
      />
      <Sheet title={t('coming')} visible={open} onClose={() => setOpen(false)}>
        {reminders.map(({ id, due, day }) => (
          <Row
            key={id}
            leading={<DebtTile of={due} />}
            title={words.name(due)}
            subtitle={dotted(words.what(due), format.shortDay(due.date), sumText(due, format))}
            value={format.nearDay(day, today)}
            note={REMINDER_TIME}
          />
        ))}
      </Sheet>
    </>
  );
}
