import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
} from '../../../components/Skeleton';

export function PostSkeleton() {
  return (
    <Skeleton>
      <Card padding="none">
        <SkeletonBlock className="h-44" />
        <View className="gap-3 p-4">
          <SkeletonBlock className="h-4 w-1/3 rounded-full" />
          <SkeletonBlock className="h-4 w-4/5 rounded-full" />
        </View>
      </Card>
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );
}
