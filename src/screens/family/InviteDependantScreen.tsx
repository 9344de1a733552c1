import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormExit} from '../../components/FormExit';
import {FormTextField} from '../../components/FormFields';
import {BackHeader} from '../../components/Header';
import {emailInputProps} from '../../components/inputProps';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {Text} from '../../components/Text';
import {useFormatters} from '../../formatters/useFormatters';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {
  useRevokeInvitation,
  useSendInvitation,
} from '../../hooks/family/useInvitations';
import type {RootScreenProps} from '../../navigation/types';
import type {Dependant} from '../../services/family';
import {createInvitationSchema} from '../../validation/profile';
import {WithdrawableNotice} from '../membership/components/WithdrawableNotice';
import {DependantLoader} from './components/DependantLoader';

function InvitationForm({dependant}: {dependant: Dependant}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {first_name: name, invitation} = dependant;
  const sendInvitation = useSendInvitation(dependant.id);
  const revokeInvitation = useRevokeInvitation(dependant.id);
  const form = useForm({
    resolver: zodResolver(createInvitationSchema(t)),
    defaultValues: {email: invitation?.email ?? ''},
  });
  const {submitForm, formError} = useFormSubmit(form, sendInvitation, {
    errorFields: {invitation_to_own_email: 'email', validation_failed: 'email'},
  });

  return (
    <>
      <Text variant="article" tone="secondary">
        {t('profile.invitation.intro', {name})}
      </Text>
      <ListGroup>
        <ListRow
          icon="membershipCard"
          title={t('profile.invitation.keepsHistory')}
        />
        <ListRow
          icon="eyeSlash"
          title={t('profile.invitation.endsAccess', {name})}
        />
        {dependant.membership.plan.family && (
          <ListRow
            icon="wallet"
            title={t('profile.invitation.endsCover', {name})}
          />
        )}
      </ListGroup>
      {invitation && (
        <WithdrawableNotice
          icon="mail"
          title={t('profile.invitation.sentTo', {email: invitation.email})}
          message={t('profile.invitation.validUntil', {
            date: formatDateTime(invitation.expires_at),
          })}
          withdrawal={revokeInvitation}
          withdrawLabel={t('profile.invitation.withdraw')}
          withdrawnMessage={t('profile.invitation.withdrawn')}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('profile.invitation.email', {name})}
        {...emailInputProps}
        // Autofill would offer the manager's own login.
        autoComplete="off"
        textContentType="none"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={
          invitation
            ? t('onboarding.code.resend')
            : t('profile.invitation.send')
        }
        isLoading={sendInvitation.isPending}
        error={formError}
        onPress={submitForm}
      />
      <FormExit
        isDirty={form.formState.isDirty}
        isSaved={sendInvitation.isSuccess}
        savedMessage={t('profile.invitation.sent')}
      />
    </>
  );
}

export function InviteDependantScreen({
  route,
}: RootScreenProps<'InviteDependant'>) {
  const {t} = useTranslation();

  return (
    <Screen header={<BackHeader title={t('profile.invitation.title')} />}>
      <DependantLoader personId={route.params.personId}>
        {dependant => (
          <FormContainer>
            <InvitationForm dependant={dependant} />
          </FormContainer>
        )}
      </DependantLoader>
    </Screen>
  );
}
