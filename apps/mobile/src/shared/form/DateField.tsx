import type { Day } from '@kesedar/core/calendar';
import clsx from 'clsx';
import { View } from 'react-native';
import { useFormat } from '../format';
import { useTranslation } from '../i18n';
import { useToday } from '../lib';
import { Icon, IconButton, Text } from '../ui';
import { DayPicker } from './DayPicker';
import { fieldBoxClass, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

interface DateFieldProps extends FieldProps {
  max?: Day;
  /** What no date means. A field that has one can be emptied again. */
  placeholder?: string;
  /** Stands in for today's date. */
  todayAs?: string;
  onEdit?: (day: Day) => void;
}

export function DateField({ name, max, placeholder, todayAs, onEdit, ...frame }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { value, error, change } = useField(name, onEdit);
  const day = value ? format.day(value) : (placeholder ?? t('choose'));
  return (
    <FieldFrame {...frame} error={error}>
      <View className="flex-row items-center">
        <DayPicker
          label={frame.label}
          value={value}
          max={max}
          onChange={change}
          className={clsx(fieldBoxClass(error), 'flex-1')}>
          <Text size="row" tone={value ? 'ink' : 'muted'} className="flex-1">
            {value === today ? (todayAs ?? t('todayIs', { day })) : day}
          </Text>
          <Icon name="calendar-outline" size={20} tone="muted" />
        </DayPicker>
        {placeholder !== undefined && value !== '' && (
          <IconButton
            icon="close-circle-outline"
            tone="muted"
            label={t('clear')}
            onPress={() => change('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}
