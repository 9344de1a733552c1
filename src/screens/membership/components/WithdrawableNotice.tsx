import type {UseMutationResult} from '@tanstack/react-query';
import type {ComponentProps} from 'react';

import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/Toast';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';

interface WithdrawableNoticeProps extends Omit<
  ComponentProps<typeof Notice>,
  'action'
> {
  withdrawal: UseMutationResult<void, Error, void>;
  withdrawLabel: string;
  withdrawnMessage: string;
}

/** Shows an open request, notice or invitation with the button that takes it back. */
export function WithdrawableNotice({
  withdrawal,
  withdrawLabel,
  withdrawnMessage,
  ...noticeProps
}: WithdrawableNoticeProps) {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  // Success unmounts this component, and `mutate` would then skip its callbacks.
  const startWithdrawal = () =>
    withdrawal.mutateAsync().then(
      () => showToast({title: withdrawnMessage}),
      error => showToast({tone: 'error', title: getErrorMessage(error)}),
    );

  return (
    <Notice
      {...noticeProps}
      action={{
        label: withdrawLabel,
        isLoading: withdrawal.isPending,
        disabled: isOffline,
        onPress: startWithdrawal,
      }}
    />
  );
}
