import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {Skeleton, SkeletonBlock, SkeletonCard} from '../../components/Skeleton';
import {useErrorMessage} from '../../hooks/app/useErrorMessage';
import {useClubQuery} from '../../hooks/session/useClub';
import {useMembershipQuery} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import {AccountActions} from './components/AccountActions';

/** Shown while neither the server nor the cache has supplied the club and the membership. */
export function LoadingScreen({navigation}: RootScreenProps<'Loading'>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const club = useClubQuery();
  const membership = useMembershipQuery();
  const error = club.error ?? membership.error;

  if (error === null || club.isFetching) {
    return (
      <Screen>
        <ScrollContainer>
          <Skeleton className="pt-2">
            <SkeletonBlock className="h-11 w-2/3 rounded-full" />
            <SkeletonBlock className="h-44 rounded-3xl" />
            <SkeletonCard />
            <SkeletonCard />
          </Skeleton>
        </ScrollContainer>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollContainer>
        <ErrorState
          message={getErrorMessage(error)}
          onRetry={() => Promise.all([club.refetch(), membership.refetch()])}
        />
        <Button
          variant="secondary"
          label={t('onboarding.switchClub.title')}
          onPress={() => navigation.navigate('SwitchClub')}
        />
        <AccountActions />
      </ScrollContainer>
    </Screen>
  );
}
