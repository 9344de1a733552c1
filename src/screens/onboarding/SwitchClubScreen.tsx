import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ErrorState} from '../../components/ErrorState';
import {BackHeader, SectionLabel} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useErrorMessage} from '../../hooks/app/useErrorMessage';
import {useOwnClubsQuery} from '../../hooks/onboarding/useOwnClubsQuery';
import {useClubId} from '../../hooks/session/useClubScope';
import type {RootScreenProps} from '../../navigation/types';
import {selectClub} from '../../store/clubStore';
import {ClubCard} from './components/ClubCard';
import {ClubSearchList} from './components/ClubSearchList';

function OwnClubs({onSelect}: {onSelect: (clubId: string) => void}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const selectedClubId = useClubId();
  const {data: clubs, error, refetch} = useOwnClubsQuery();

  if (clubs === undefined) {
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <SkeletonList count={2} />
    );
  }
  return (
    <View className="gap-3.5">
      {clubs.length > 0 && (
        <SectionLabel title={t('onboarding.switchClub.ownClubs')} />
      )}
      {clubs.map(club => (
        <ClubCard
          key={club.id}
          club={club}
          subtitle={
            club.id === selectedClubId
              ? t('onboarding.switchClub.current', {city: club.city})
              : club.city
          }
          onSelect={onSelect}
        />
      ))}
      <Text tone="secondary">{t('onboarding.switchClub.hint')}</Text>
    </View>
  );
}

export function SwitchClubScreen({navigation}: RootScreenProps<'SwitchClub'>) {
  const {t} = useTranslation();
  const selectedClubId = useClubId();

  const switchClub = (clubId: string) => {
    if (clubId === selectedClubId) {
      navigation.goBack();
    } else {
      selectClub(clubId);
    }
  };

  return (
    <Screen header={<BackHeader title={t('onboarding.switchClub.title')} />}>
      <ClubSearchList
        idleContent={<OwnClubs onSelect={switchClub} />}
        onSelect={switchClub}
      />
    </Screen>
  );
}
