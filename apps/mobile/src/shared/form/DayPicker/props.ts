import type { Day } from '@kesedar/core/calendar';
import type { ReactNode } from 'react';

export interface DayPickerProps {
  label: string;
  value: Day;
  max?: Day;
  onChange: (day: Day) => void;
  className: string;
  children: ReactNode;
}
