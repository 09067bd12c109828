import type { CalendarDate } from '@/domain/dates';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode, or empty. */
  value: string;
  onChange(value: string): void;
  mode?: 'date' | 'time';
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** Lets the rider remove the value. */
  isOptional?: boolean;
  isInvalid?: boolean;
}
