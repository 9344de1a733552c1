import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_BAR_FONT_SCALE} from '../theme/metrics';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface OfflineBannerProps {
  title: string;
  detail?: string;
  onRetry: () => void;
}

export function OfflineBanner({title, detail, onRetry}: OfflineBannerProps) {
  const {t} = useTranslation();

  return (
    <View
      role="status"
      aria-live="polite"
      className="mx-5 mb-1.5 mt-2 flex-row items-center gap-2 rounded-2xl bg-inverse pl-4">
      <Icon name="offline" size={20} tone="onInverse" />
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        tone="onInverse"
        className="flex-1 py-2">
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          weight="medium"
          tone="onInverse">
          {title}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
      <Touchable
        onPress={() => onRetry()}
        className="min-h-11 justify-center pl-2 pr-4">
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          weight="semibold"
          tone="onInverse">
          {t('components.retry')}
        </Text>
      </Touchable>
    </View>
  );
}
