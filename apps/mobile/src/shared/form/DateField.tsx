import type { Day } from '@kesedar/core/calendar';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format';
import { useToday } from '../lib';
import { Icon, Text } from '../ui';
import { DayPicker } from './DayPicker';
import { fieldBoxClass, FieldFrame, type FieldProps } from './FieldFrame';
import { useField } from './useField';

interface DateFieldProps extends FieldProps {
  max?: Day;
  onEdit?: (day: Day) => void;
}

export function DateField({ name, max, onEdit, ...frame }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { value, error, change } = useField(name, onEdit);
  const day = value ? format.day(value) : t('choose');
  return (
    <FieldFrame {...frame} error={error}>
      <DayPicker
        label={frame.label}
        value={value}
        max={max}
        onChange={change}
        className={fieldBoxClass(error)}>
        <Text size="row" tone={value ? 'ink' : 'muted'} className="flex-1">
          {value === today ? t('todayIs', { day }) : day}
        </Text>
        <Icon name="calendar-outline" size={20} tone="muted" />
      </DayPicker>
    </FieldFrame>
  );
}
