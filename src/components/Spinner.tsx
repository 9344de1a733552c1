import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';

export function Spinner() {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View className="items-center p-4">
      <ActivityIndicator
        aria-label={t('components.loading')}
        color={colors.secondary}
      />
    </View>
  );
}
