import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {Notice} from '../../../components/Notice';
import {SkeletonList} from '../../../components/Skeleton';
import {formatFullName} from '../../../formatters/names';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useRemoveDependant} from '../../../hooks/family/useDependants';
import {useRemovalPreviewQuery} from '../../../hooks/profile/usePreviewQueries';
import {useClub} from '../../../hooks/session/useClub';
import type {Dependant} from '../../../services/family';
import {EndingSummary} from '../../profile/components/EndingSummary';

interface RemovalSheetProps {
  dependant: Dependant;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemovalSheet({
  dependant,
  onRemoved,
  onClose,
}: RemovalSheetProps) {
  const {t} = useTranslation();
  const {currency} = useClub();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const previewQuery = useRemovalPreviewQuery(dependant.id);
  const {mutate: removeDependant, isPending, error} = useRemoveDependant();

  return (
    <ConfirmationSheet
      title={t('profile.removal.title', {name: dependant.first_name})}
      confirmLabel={t('profile.removal.confirm')}
      isLoading={isPending}
      disabled={isOffline || previewQuery.data === undefined}
      error={error}
      onConfirm={() => removeDependant(dependant.id, {onSuccess: onRemoved})}
      onClose={onClose}>
      {previewQuery.data && (
        <EndingSummary
          preview={previewQuery.data}
          memberNames={[formatFullName(dependant)]}
          currency={currency}
          dueOutcome="kept"
        />
      )}
      {previewQuery.isPending && <SkeletonList count={1} />}
      {previewQuery.isLoadingError && (
        <Notice
          tone="error"
          message={getErrorMessage(previewQuery.error)}
          action={{label: t('components.retry'), onPress: previewQuery.refetch}}
        />
      )}
    </ConfirmationSheet>
  );
}
