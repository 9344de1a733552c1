import {View} from 'react-native';

import {ClubCrest} from '../../../components/ClubCrest';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useClubQuery} from '../../../hooks/session/useClub';

export function ClubHeading() {
  const {data: club, isPending} = useClubQuery();

  if (isPending) {
    return (
      <Skeleton className="items-center pb-2">
        <SkeletonBlock className="h-[88px] w-[76px] rounded-3xl" />
        <SkeletonBlock className="h-7 w-3/4 rounded-full" />
        <SkeletonBlock className="h-4 w-1/4 rounded-full" />
      </Skeleton>
    );
  }
  if (club === undefined) {
    return null;
  }
  return (
    <View className="items-center gap-1.5 pb-2">
      <ClubCrest name={club.name} logoUrl={club.logo_url} size={88} />
      <Text
        role="heading"
        variant="title"
        className="max-w-full pt-2 text-center">
        {club.name}
      </Text>
      <Text tone="secondary">{club.city}</Text>
    </View>
  );
}
