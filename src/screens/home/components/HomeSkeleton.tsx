import {View} from 'react-native';

import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '../../../components/Skeleton';

export function HomeSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-48 rounded-3xl" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-32 flex-1 rounded-3xl" />
        <SkeletonBlock className="h-32 flex-1 rounded-3xl" />
      </View>
      <SkeletonCard />
    </Skeleton>
  );
}
