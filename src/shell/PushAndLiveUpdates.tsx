import {useLiveUpdates} from '../hooks/live/useLiveUpdates';
import {usePushMessages} from '../hooks/notifications/usePushMessages';
import {useReminderSync} from '../hooks/notifications/useReminderSync';
import {useOpenPendingLink} from '../navigation/useOpenPendingLink';
import {useSessionStore} from '../store/sessionStore';
import {usePushBannerQueue} from './usePushBanner';

function UserSubscriptions() {
  useLiveUpdates();
  usePushMessages();
  usePushBannerQueue();
  useReminderSync();
  return null;
}

/** Everything that reaches the app from outside: links, push messages and live updates. */
export function PushAndLiveUpdates() {
  const userId = useSessionStore(state => state.session?.userId);
  useOpenPendingLink();

  return userId === undefined ? null : <UserSubscriptions key={userId} />;
}
