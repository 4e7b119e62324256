import { localDay, type Day } from '@kesedar/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../format';
import { useTranslation } from '../../i18n';
import { useToday } from '../../lib';
import { useIsDark, usePalette } from '../../theme';
import { Button, Sheet, Touchable } from '../../ui';
import type { DayPickerProps } from './props';

// Noon exists on every day, whatever the clocks do that night.
const noonOf = (day: Day) => dayjs(day).hour(12).toDate();

export function DayPicker({ label, value, max, onChange, className, children }: DayPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const day = value || today;
  const picker = {
    mode: 'date',
    value: noonOf(day),
    maximumDate: max === undefined ? undefined : dayjs(max).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  } as const;

  const show = () =>
    process.env.EXPO_OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, firstDayOfWeek: 1 })
      : setOpen(true);

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={value && format.day(value)}
        onPress={show}
        className={className}>
        {children}
      </Touchable>
      <Sheet title={label} visible={open} onClose={() => setOpen(false)}>
        <View className="-mx-6 mb-3 items-center">
          <DateTimePicker
            {...picker}
            display="inline"
            locale={format.language}
            accentColor={usePalette().gain}
            themeVariant={useIsDark() ? 'dark' : 'light'}
          />
        </View>
        <Button
          label={t('done')}
          onPress={() => {
            if (!value) onChange(day);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
