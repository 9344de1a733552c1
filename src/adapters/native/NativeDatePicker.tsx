import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';

import type {DatePickerProps} from '../DatePicker';

// Local noon exists on every day; midnight does not, where summer time starts at 00:00.
function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

function formatCalendarDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}

function buildPickerOptions({value, maximumDate}: DatePickerProps) {
  return {
    value: parseCalendarDate(value),
    maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
  };
}

function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      mode="date"
      display="spinner"
      locale={props.locale}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(formatCalendarDate(date))}
      style={styles.picker}
    />
  );
}

// The library's component reopens the dialog, and resets its date, whenever a callback prop changes.
function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      mode: 'date',
      startOnYearSelection: true,
      onValueChange: (_event, date) => {
        props.onChange(formatCalendarDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export const NativeDatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
