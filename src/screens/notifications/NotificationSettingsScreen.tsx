import {useTranslation} from 'react-i18next';

import type {PushPrefs} from '../../adapters/PushChannel';
import {BackHeader, SectionLabel} from '../../components/Header';
import type {IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {SkeletonList} from '../../components/Skeleton';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useErrorMessage} from '../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../hooks/connection/useIsOffline';
import {useNotificationPermission} from '../../hooks/notifications/useNotificationPermission';
import {
  usePushPrefs,
  useUpdatePushPrefs,
} from '../../hooks/notifications/usePushPrefs';
import {PermissionCard} from './components/PermissionCard';

const PREFERENCES: Array<{name: keyof PushPrefs; icon: IconName}> = [
  {name: 'bookings', icon: 'calendarTick'},
  {name: 'events', icon: 'people'},
  {name: 'news', icon: 'news'},
];

function PreferenceSwitches() {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const savedPrefs = usePushPrefs();
  const update = useUpdatePushPrefs();
  const prefs = update.isPending ? update.variables : savedPrefs;

  if (prefs === undefined) {
    return <SkeletonList count={1} />;
  }
  return (
    <>
      <ListGroup>
        {PREFERENCES.map(({name, icon}) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`notifications.prefs.${name}.title`)}
            subtitle={t(`notifications.prefs.${name}.subtitle`)}
            value={prefs[name]}
            disabled={isOffline}
            onValueChange={value => update.mutate({...prefs, [name]: value})}
          />
        ))}
      </ListGroup>
      {update.isError && (
        <Notice tone="error" message={getErrorMessage(update.error)} />
      )}
    </>
  );
}

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {
    permission,
    canScheduleExactly,
    requestPermission,
    openSystemSettings,
    openAlarmSettings,
  } = useNotificationPermission();

  return (
    <Screen header={<BackHeader title={t('notifications.title')} />}>
      <ScrollContainer>
        {permission === 'undetermined' && (
          <PermissionCard
            icon="bellRinging"
            title={t('notifications.request.title')}
            message={t('notifications.request.message')}
            action={{
              label: t('notifications.request.action'),
              onPress: requestPermission,
            }}
          />
        )}
        {permission === 'denied' && (
          <PermissionCard
            icon="bell"
            tone="warning"
            title={t('notifications.denied.title')}
            message={t('notifications.denied.message')}
            action={{
              label: t('notifications.openSettings'),
              onPress: openSystemSettings,
            }}
          />
        )}
        {permission === 'granted' && !canScheduleExactly && (
          <PermissionCard
            icon="timer"
            tone="warning"
            title={t('notifications.exactAlarms.title')}
            message={t('notifications.exactAlarms.message')}
            action={{
              label: t('notifications.openSettings'),
              onPress: openAlarmSettings,
            }}
          />
        )}
        <SectionLabel title={t('notifications.prefsLabel')} />
        <PreferenceSwitches />
        <Text variant="caption" tone="secondary" className="px-1">
          {t('notifications.prefsHint')}
        </Text>
        {permission === 'granted' && (
          <ListGroup>
            <ListRow
              icon="mobile"
              title={t('notifications.systemSettings')}
              onPress={openSystemSettings}
            />
          </ListGroup>
        )}
      </ScrollContainer>
    </Screen>
  );
}
