import {useLiveUpdates} from '../hooks/live/useLiveUpdates';
import {usePushMessages} from '../hooks/notifications/usePushMessages';
import {useReminderSync} from '../hooks/notifications/useReminderSync';
import {useIncomingLinks} from '../navigation/useIncomingLinks';
import {useSessionStore} from '../store/sessionStore';
import {PushBanner} from './PushBanner';

function UserSubscriptions() {
  useLiveUpdates();
  usePushMessages();
  useReminderSync();
  return null;
}

/** Everything that reaches the app from outside: links, push messages and live updates. */
export function PushAndLiveUpdates() {
  const userId = useSessionStore(state => state.session?.userId);
  const openTarget = useIncomingLinks();

  if (userId === undefined) {
    return null;
  }
  return (
    <>
      <UserSubscriptions key={userId} />
      <PushBanner onOpen={openTarget} />
    </>
  );
}
