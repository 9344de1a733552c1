import type {UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {CODE_LENGTH, CodeField} from '../../../components/CodeField';
import {SubmitButton} from '../../../components/SubmitButton';
import {showToast} from '../../../components/Toast';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {useRequestCode} from '../../../hooks/onboarding/useAuthMutations';

interface CodeFormProps<Result> {
  email: string;
  requestCode: ReturnType<typeof useRequestCode>;
  verifyCode: UseMutationResult<Result, Error, string>;
  onVerified: (result: Result) => void;
}

export function CodeForm<Result>({
  email,
  requestCode,
  verifyCode,
  onVerified,
}: CodeFormProps<Result>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  const submitCode = (enteredCode: string) => {
    if (enteredCode.length < CODE_LENGTH) {
      setIsIncomplete(true);
    } else {
      verifyCode.mutate(enteredCode, {onSuccess: onVerified});
    }
  };

  const changeCode = (enteredCode: string) => {
    // Each submission uses up one of the code's few attempts.
    if (verifyCode.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    setIsIncomplete(false);
    verifyCode.reset();
    if (enteredCode.length === CODE_LENGTH) {
      submitCode(enteredCode);
    }
  };

  const resendCode = () => {
    changeCode('');
    requestCode.mutate(email, {
      onSuccess: () =>
        showToast({icon: 'mail', title: t('onboarding.code.resent')}),
    });
  };

  const verifyError = verifyCode.error
    ? getErrorMessage(verifyCode.error)
    : undefined;
  return (
    <>
      <CodeField
        autoFocus
        label={t('onboarding.code.label')}
        hint={t('onboarding.code.hint')}
        error={isIncomplete ? t('onboarding.code.incomplete') : verifyError}
        value={code}
        onChangeText={changeCode}
      />
      <SubmitButton
        label={t('onboarding.continue')}
        isLoading={verifyCode.isPending}
        error={requestCode.error}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="secondary"
        label={t('onboarding.code.resend')}
        isLoading={requestCode.isPending}
        disabled={isOffline}
        onPress={resendCode}
      />
    </>
  );
}
