import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {useAdapters} from '../adapters/AdaptersContext';
import {getDeviceDate} from '../formatters/calendarDates';
import {LocaleContext, useFormatters} from '../formatters/useFormatters';
import {useTheme} from '../theme/ThemeProvider';
import {Field, InputFrame, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or an empty string while no date is chosen. */
  value: string;
  onChange: (date: string) => void;
  maximumDate?: string;
  /** Where the picker starts while `value` is empty. Defaults to today. */
  initialDate?: string;
}

export function DateField({
  value,
  onChange,
  maximumDate,
  initialDate = getDeviceDate(),
  ...fieldProps
}: DateFieldProps) {
  const {t} = useTranslation();
  const {DatePicker} = useAdapters();
  const {colorScheme} = useTheme();
  const locale = useContext(LocaleContext);
  const {formatDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const displayText = value
    ? formatDate(value, 'long')
    : t('components.chooseDate');

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}>
        <InputFrame isFocused={isOpen} isInvalid={Boolean(fieldProps.error)}>
          <View className="flex-1 flex-row items-center gap-3 px-3.5 py-2">
            <Icon name="calendar" size={20} tone="secondary" />
            <Text
              variant="article"
              tone={value ? 'primary' : 'secondary'}
              className="flex-1">
              {displayText}
            </Text>
          </View>
        </InputFrame>
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value || initialDate}
          maximumDate={maximumDate}
          locale={locale}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
