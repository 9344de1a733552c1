import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_BAR_FONT_SCALE} from '../theme/metrics';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

/** The large title of a tab's root screen. */
export function TabHeader({title, action}: HeaderProps) {
  return (
    <View className="mb-3.5 mt-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 px-5">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

interface BackHeaderProps extends Partial<HeaderProps> {
  /** Defaults to the navigator's goBack. */
  onBack?: () => void;
}

export function BackHeader({title, action, onBack}: BackHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="mb-3.5 mt-2 flex-row items-center gap-3 px-5">
      <IconButton
        icon="chevronLeft"
        label={t('components.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
}

/** A prominent heading within a screen, with an optional TextLink. */
export function SectionHeader({title, action}: HeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

/** The quiet label above a group of cards or rows. */
export function SectionLabel({title}: {title: string}) {
  return (
    <Text role="heading" variant="label" tone="secondary" className="pt-1">
      {title}
    </Text>
  );
}
