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

/** Resolves with the applied action: joining the waitlist registers if a place is free. */
export function useChangeRegistration(eventId: string, personId: string) {
  const clubId = useClubId();
  const invalidateTopics = useInvalidateTopics();

  return useMutation({
    mutationFn: async (
      action: RegistrationAction,
    ): Promise<RegistrationAction> => {
      const event = await requests[action](clubId, eventId, personId);
      const isRegistered = event?.participants.some(
        ({person_id: id, status}) => id === personId && status === 'registered',
      );
      return isRegistered ? 'register' : action;
    },
    // A refusal such as event_full also means that the displayed counts are stale.
    onSettled: () => invalidateTopics('events', 'home'),
  });
}
