import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ApiError} from '../services/ApiError';
import {EmptyState} from './EmptyState';
import {ScrollContainer} from './ScrollContainer';

/** True if the item was deleted or the member may no longer see it. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && [403, 404].includes(error.status);
}

export function UnavailableState({message}: {message: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContainer>
      <EmptyState
        icon="eyeSlash"
        tone="neutral"
        title={t('club.unavailable.title')}
        message={message}
        action={{
          label: t('club.unavailable.goBack'),
          onPress: navigation.goBack,
        }}
      />
    </ScrollContainer>
  );
}
