import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

const MIN_TILE_WIDTH = 130;

interface ShortcutTileProps {
  icon: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function ShortcutTile({
  icon,
  title,
  subtitle,
  onPress,
}: ShortcutTileProps) {
  // With large text the tiles wrap into one column.
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View className="shrink grow" style={{flexBasis: minWidth}}>
      <Card onPress={onPress} className="grow gap-2">
        {icon}
        <View>
          <Text variant="subheading">{title}</Text>
          <Text tone="secondary">{subtitle}</Text>
        </View>
      </Card>
    </View>
  );
}
