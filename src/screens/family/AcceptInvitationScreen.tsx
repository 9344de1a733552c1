import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CodeField} from '../../components/CodeField';
import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {ScreenIntro} from '../../components/ScreenIntro';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/Toast';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useAcceptInvitation} from '../../hooks/family/useInvitations';
import {useCurrentUserQuery} from '../../hooks/session/useCurrentUser';
import type {RootScreenProps} from '../../navigation/types';
import {createInvitationCodeSchema} from '../../validation/profile';

export function AcceptInvitationScreen({
  navigation,
}: RootScreenProps<'AcceptInvitation'>) {
  const {t} = useTranslation();
  const {data: user} = useCurrentUserQuery();
  const acceptInvitation = useAcceptInvitation();
  const form = useForm({
    resolver: zodResolver(createInvitationCodeSchema(t)),
    defaultValues: {code: ''},
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'code',
  });
  const {submitForm, formError} = useFormSubmit(form, acceptInvitation, {
    errorFields: {invalid_invitation: 'code'},
    onSuccess: () => {
      showToast({title: t('profile.acceptance.done')});
      navigation.goBack();
    },
  });

  return (
    <Screen header={<BackHeader />}>
      <FormContainer>
        <ScreenIntro
          title={t('profile.acceptance.title')}
          message={t('profile.acceptance.message')}
        />
        <CodeField
          autoFocus
          label={t('profile.acceptance.code')}
          hint={user && t('profile.acceptance.hint', {email: user.email})}
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
        />
        <SubmitButton
          label={t('profile.acceptance.accept')}
          isLoading={acceptInvitation.isPending}
          error={formError}
          onPress={submitForm}
        />
      </FormContainer>
    </Screen>
  );
}
