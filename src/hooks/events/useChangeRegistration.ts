import {useMutation} from '@tanstack/react-query';

import {
  joinWaitlist,
  registerPerson,
  unregisterPerson,
} from '../../services/events';
import {useClubId} from '../session/useClubScope';
import {useInvalidateTopics} from '../session/useInvalidateTopics';

const requests = {
  register: registerPerson,
  joinWaitlist,
  unregister: unregisterPerson,
  leaveWaitlist: unregisterPerson,
};

export type RegistrationAction = keyof typeof requests;

export function useChangeRegistration(eventId: string, personId: string) {
  const clubId = useClubId();
  const invalidateTopics = useInvalidateTopics();

  return useMutation({
    mutationFn: async (action: RegistrationAction) => {
      await requests[action](clubId, eventId, personId);
    },
    // A refusal such as event_full also means that the displayed counts are stale.
    onSettled: () => invalidateTopics('events', 'home'),
  });
}
