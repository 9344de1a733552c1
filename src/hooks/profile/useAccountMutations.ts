import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useAdapters} from '../../adapters/AdaptersContext';
import {getDeviceDate} from '../../formatters/calendarDates';
import {deleteAccount, getAccountExport} from '../../services/account';
import {changePassword} from '../../services/auth';
import {endSession} from '../../services/http/session';
import type {PersonalDataValues} from '../../validation/profile';
import {useRefreshMemberships} from '../membership/useRefreshMemberships';
import {useUserId} from '../session/useClubScope';
import {
  createCurrentUserQuery,
  useUpdateCurrentUser,
} from '../session/useCurrentUser';

export function useSavePersonalData() {
  const updateUser = useUpdateCurrentUser();

  return useMutation({
    mutationFn: (values: PersonalDataValues) =>
      updateUser.mutateAsync({
        ...values,
        phone: values.phone || null,
        street: values.street || null,
        postcode: values.postcode || null,
        town: values.town || null,
      }),
    onSuccess: useRefreshMemberships(),
  });
}

export function useChangePassword() {
  const queryClient = useQueryClient();
  const {queryKey} = createCurrentUserQuery(useUserId());

  return useMutation({
    mutationFn: (values: {current_password: string; new_password: string}) =>
      changePassword(values),
    onSuccess: () => {
      void queryClient.invalidateQueries({queryKey});
    },
  });
}

export function useExportData() {
  const {fileStore, sharing} = useAdapters();

  return useMutation({
    mutationFn: async () => {
      const file = await fileStore.writeTextFile(
        `pennant-${getDeviceDate()}.json`,
        'application/json',
        JSON.stringify(await getAccountExport(), null, 2),
      );
      await sharing.shareFile(file);
    },
  });
}

/** `onDeleted` runs although the sign-out unmounts the caller. */
export function useDeleteAccount(onDeleted: () => void) {
  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await endSession();
    },
    onSuccess: onDeleted,
  });
}
