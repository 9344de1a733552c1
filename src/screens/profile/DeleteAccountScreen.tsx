import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {ConfirmationSheet} from '../../components/ConfirmationSheet';
import {BackHeader, SectionLabel} from '../../components/Header';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {useIsOffline} from '../../hooks/connection/useIsOffline';
import {useDeleteAccount} from '../../hooks/profile/useAccountMutations';
import {useDeletionPreviewQuery} from '../../hooks/profile/usePreviewQueries';
import type {ClubDeletionPreview} from '../../services/account';
import {EndingSummary} from './components/EndingSummary';
import {ExportRow} from './components/ExportRow';

function ClubPreview({preview}: {preview: ClubDeletionPreview}) {
  const {t} = useTranslation();

  return (
    <>
      <SectionLabel title={preview.club_name} />
      {preview.is_last_admin && (
        <Notice tone="warning" message={t('profile.deletion.lastAdmin')} />
      )}
      <EndingSummary
        preview={preview}
        memberNames={preview.member_names}
        currency={preview.currency}
        dueOutcome="voided">
        <ListRow
          icon="receipt"
          title={t('profile.deletion.receipts')}
          subtitle={t('profile.deletion.receiptsHint')}
        />
      </EndingSummary>
    </>
  );
}

function DeleteButton() {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccount(() =>
    showToast({title: t('profile.deletion.done')}),
  );

  return (
    <>
      <Button
        variant="destructive"
        label={t('profile.deletion.start')}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('profile.deletion.confirmTitle')}
          message={t('profile.deletion.confirmMessage')}
          confirmLabel={t('profile.deletion.confirm')}
          cancelLabel={t('profile.deletion.keep')}
          isLoading={deleteAccount.isPending}
          disabled={isOffline}
          error={deleteAccount.error}
          onConfirm={deleteAccount.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const previewQuery = useDeletionPreviewQuery();

  return (
    <Screen
      header={<BackHeader title={t('onboarding.account.deleteAccount')} />}>
      {previewQuery.data ? (
        <ScrollContainer>
          <Text variant="article" tone="secondary">
            {t('profile.deletion.intro')}
          </Text>
          {previewQuery.data.map(preview => (
            <ClubPreview key={preview.club_id} preview={preview} />
          ))}
          <ListGroup>
            <ExportRow subtitle={t('profile.deletion.exportHint')} />
          </ListGroup>
          <DeleteButton />
        </ScrollContainer>
      ) : (
        <QueryFallback query={previewQuery} />
      )}
    </Screen>
  );
}
