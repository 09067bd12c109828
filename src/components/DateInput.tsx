import DateTimePicker, { type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { toCalendarDate, toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';

import { Button } from './Button';
import type { DateInputProps } from './DateInput.types';
import { IconButton } from './IconButton';
import { SelectInput } from './SelectInput';
import { Sheet } from './Sheet';
import { Row } from './Stack';

const DEFAULT_TIME = '09:00';

/** Keeps its first props, because a new callback resets the open dialog to `value`. */
function AndroidPickerDialog(props: AndroidNativeProps): ReactElement {
  const [initialProps] = useState(props);
  return <DateTimePicker {...initialProps} />;
}

/** Opens the platform's picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DateInput({
  label,
  value,
  onChange,
  mode = 'date',
  minDate,
  maxDate,
  isOptional,
  isInvalid,
}: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  // The picker is open while it has a value.
  const [pickerValue, setPickerValue] = useState<Date | null>(null);

  const isTime = mode === 'time';
  // Noon is the same date for the picker and for Date, even if their time zones differ by hours.
  const instant = toLocalDate(
    isTime ? `${today}T${value || DEFAULT_TIME}` : `${value || today}T12:00`,
  );
  const text = value === today ? t('common.today') : formatDate(instant, isTime ? 'time' : 'full');
  const closePicker = (): void => setPickerValue(null);

  function selectValue(selection: Date): void {
    closePicker();
    onChange(isTime ? lightFormat(selection, 'HH:mm') : toCalendarDate(selection));
  }

  // The picker throws if the bounds cross, as with a reading dated in a later time zone.
  const earliestDate = minDate && maxDate && minDate > maxDate ? maxDate : minDate;
  const minimumDate = earliestDate ? toLocalDate(earliestDate) : undefined;
  const maximumDate = maxDate ? toLocalDate(`${maxDate}T23:59:59`) : undefined;
  const pickerProps = { mode, minimumDate, maximumDate, testID: 'date-picker' };

  function openPicker(): void {
    // iOS moves a value into the bounds without an event, so Done would return the hidden value.
    setPickerValue(clamp(instant, { start: minimumDate ?? minTime, end: maximumDate ?? maxTime }));
  }

  return (
    <Row gap="xs">
      <View style={styles.input}>
        <SelectInput
          label={label}
          text={value && text}
          placeholder={isOptional ? t('common.optional') : undefined}
          icon={isTime ? 'schedule' : 'event'}
          isInvalid={isInvalid}
          onPress={openPicker}
        />
      </View>
      {isOptional && value !== '' && (
        <IconButton
          icon="close"
          tone="neutral"
          label={t('common.clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
      {pickerValue && Platform.OS === 'android' && (
        <AndroidPickerDialog
          {...pickerProps}
          value={pickerValue}
          onValueChange={(_event, selection) => selectValue(selection)}
          onDismiss={closePicker}
        />
      )}
      {pickerValue && Platform.OS === 'ios' && (
        <Sheet
          title={label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={() => selectValue(pickerValue)} />}
        >
          <DateTimePicker
            {...pickerProps}
            value={pickerValue}
            display={isTime ? 'spinner' : 'inline'}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, selection) => setPickerValue(selection)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 }, calendar: { alignSelf: 'center' } });
