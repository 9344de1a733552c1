import {useTranslation} from 'react-i18next';

import {Icon} from './Icon';
import {Input} from './TextField';
import {Touchable} from './Touchable';

interface SearchFieldProps {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  maxLength?: number;
}

export function SearchField({
  label,
  placeholder = label,
  ...inputProps
}: SearchFieldProps) {
  const {t} = useTranslation();

  return (
    <Input
      role="searchbox"
      aria-label={label}
      icon="search"
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        inputProps.value !== '' && (
          <Touchable
            aria-label={t('components.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
            className="h-12 w-12 items-center justify-center">
            <Icon
              name="closeCircle"
              variant="Bold"
              size={20}
              tone="secondary"
            />
          </Touchable>
        )
      }
      {...inputProps}
    />
  );
}
