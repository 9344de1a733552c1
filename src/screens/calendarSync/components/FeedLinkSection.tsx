import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {SectionLabel} from '../../../components/Header';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {
  type FeedAction,
  useCalendarFeedAction,
} from '../../../hooks/calendarSync/useCalendarFeed';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';

function FeedActionSheet({
  action,
  onClose,
}: {
  action: FeedAction;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {mutate, isPending, error} = useCalendarFeedAction(action, () => {
    showToast({title: t(`calendarSync.${action}.success`)});
    onClose();
  });

  return (
    <ConfirmationSheet
      title={t(`calendarSync.${action}.title`)}
      message={t(`calendarSync.${action}.message`)}
      confirmLabel={t(`calendarSync.${action}.confirm`)}
      isLoading={isPending}
      disabled={isOffline}
      error={error}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}

export function FeedLinkSection({feedUrl}: {feedUrl: string}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [action, setAction] = useState<FeedAction | null>(null);

  return (
    <>
      <SectionLabel title={t('calendarSync.linkLabel')} />
      <ListGroup>
        <View className="gap-2.5 py-3">
          <View className="rounded-2xl bg-muted p-3">
            <Text variant="caption" selectable>
              {feedUrl}
            </Text>
          </View>
          <Text variant="caption" tone="secondary">
            {t('calendarSync.linkWarning')}
          </Text>
        </View>
        <ListRow
          icon="refresh"
          title={t('calendarSync.renew.label')}
          disabled={isOffline}
          onPress={() => setAction('renew')}
        />
        <ListRow
          icon="calendarRemove"
          tone="error"
          title={t('calendarSync.revoke.label')}
          disabled={isOffline}
          onPress={() => setAction('revoke')}
        />
      </ListGroup>
      {action && (
        <FeedActionSheet action={action} onClose={() => setAction(null)} />
      )}
    </>
  );
}
