import {View} from 'react-native';

import {Text} from './Text';

export function ScreenIntro({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View className="gap-2 pb-2 pt-3">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text variant="article" tone="secondary">
        {message}
      </Text>
    </View>
  );
}
