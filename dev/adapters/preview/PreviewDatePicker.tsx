import {formatISO} from 'date-fns/formatISO';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {min} from 'date-fns/min';
import {parseISO} from 'date-fns/parseISO';
import {setDate} from 'date-fns/setDate';
import {setMonth} from 'date-fns/setMonth';
import {setYear} from 'date-fns/setYear';
import {View} from 'react-native';

import type {DatePickerProps} from '../../../src/adapters/DatePicker';
import {palettes} from '../../../src/theme/colors';

const YEAR_COUNT = 120;
const SELECT_STYLE = {
  flex: 'auto',
  minWidth: 0,
  height: 48,
  padding: '0 8px',
  border: 0,
  borderRadius: 16,
  font: '14px Poppins-Medium',
};

interface Option {
  value: number;
  label: string | number;
}

function createOptions(
  count: number,
  createOption: (index: number) => Option,
): Option[] {
  return Array.from({length: count}, (_item, index) => createOption(index));
}

export function PreviewDatePicker({
  value,
  maximumDate,
  locale,
  colorScheme,
  onChange,
}: DatePickerProps) {
  const date = parseISO(value);
  const latestDate = maximumDate ? parseISO(maximumDate) : new Date();
  const monthFormat = new Intl.DateTimeFormat(locale, {month: 'long'});
  const fieldNames = new Intl.DisplayNames(locale, {type: 'dateTimeField'});

  const fields = [
    {
      name: 'day',
      value: date.getDate(),
      applyValue: setDate,
      options: createOptions(getDaysInMonth(date), index => ({
        value: index + 1,
        label: index + 1,
      })),
    },
    {
      name: 'month',
      value: date.getMonth(),
      applyValue: setMonth,
      options: createOptions(12, index => ({
        value: index,
        label: monthFormat.format(new Date(2000, index)),
      })),
    },
    {
      name: 'year',
      value: date.getFullYear(),
      applyValue: setYear,
      options: createOptions(YEAR_COUNT, index => {
        const year = latestDate.getFullYear() - index;
        return {value: year, label: year};
      }),
    },
  ];

  function pickDate(pickedDate: Date): void {
    onChange(
      formatISO(min([pickedDate, latestDate]), {representation: 'date'}),
    );
  }

  return (
    <View className="flex-row gap-2 pt-2">
      {fields.map(field => (
        <select
          key={field.name}
          aria-label={fieldNames.of(field.name)}
          data-testid={`date-picker-${field.name}`}
          value={field.value}
          onChange={event =>
            pickDate(field.applyValue(date, Number(event.target.value)))
          }
          style={{
            ...SELECT_STYLE,
            colorScheme,
            color: palettes[colorScheme].primary,
            backgroundColor: palettes[colorScheme].muted,
          }}>
          {field.options.map(option => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      ))}
    </View>
  );
}
