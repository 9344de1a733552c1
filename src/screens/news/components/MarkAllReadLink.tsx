import {useTranslation} from 'react-i18next';

import {TextLink} from '../../../components/TextLink';
import {showToast} from '../../../components/Toast';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useMarkAllPostsRead} from '../../../hooks/news/useMarkRead';
import {useUnreadCount} from '../../../hooks/news/useUnreadCount';

export function MarkAllReadLink() {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const unreadCount = useUnreadCount();
  const {mutate, isPending} = useMarkAllPostsRead();

  if (unreadCount === 0) {
    return null;
  }

  const markAllRead = () =>
    mutate(undefined, {
      onSuccess: () => showToast({title: t('news.allRead'), tone: 'success'}),
      onError: error =>
        showToast({title: getErrorMessage(error), tone: 'error'}),
    });

  return (
    <TextLink
      label={t('news.markAllRead')}
      disabled={isOffline || isPending}
      onPress={markAllRead}
    />
  );
}
