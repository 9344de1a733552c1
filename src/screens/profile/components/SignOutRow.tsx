import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {ListRow} from '../../../components/ListRow';
import {useSignOut} from '../../../hooks/session/useSignOut';

export function SignOutRow() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        title={t('onboarding.account.signOut')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmLabel={t('onboarding.account.signOut')}
          confirmVariant="primary"
          onConfirm={signOut.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
