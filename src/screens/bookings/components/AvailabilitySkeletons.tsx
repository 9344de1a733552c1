import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';

const GROUP_KEYS = ['first', 'second', 'third'];

function BlockRow({count, className}: {count: number; className: string}) {
  return (
    <View className="flex-row gap-2">
      {Array.from({length: count}, (_, index) => (
        <SkeletonBlock key={index} className={className} />
      ))}
    </View>
  );
}

export function ResourceListSkeleton() {
  return (
    <Skeleton>
      {GROUP_KEYS.map(key => (
        <Card key={key} className="gap-3.5">
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          <BlockRow count={14} className="mb-3 h-4 flex-1 rounded-[5px]" />
          <BlockRow count={4} className="h-[38px] flex-1 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function DayGridSkeleton() {
  return (
    <Skeleton>
      {GROUP_KEYS.map(key => (
        <View key={key} className="gap-2">
          <SkeletonBlock className="my-1 h-4 w-1/3 rounded-full" />
          <BlockRow count={3} className="h-15 flex-1 rounded-2xl" />
          <BlockRow count={3} className="h-15 flex-1 rounded-2xl" />
        </View>
      ))}
    </Skeleton>
  );
}
