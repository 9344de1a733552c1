import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '../../../components/Notice';
import {useMembership} from '../../../hooks/session/useMembership';

interface RestrictionNoticeProps {
  area: 'news' | 'events' | 'documents';
  className?: string;
}

/** Tells a pending or suspended member why a list is incomplete. */
export function RestrictionNotice({area, className}: RestrictionNoticeProps) {
  const {t} = useTranslation();
  const {status} = useMembership();

  if (status !== 'pending' && status !== 'suspended') {
    return null;
  }
  return (
    <View className={className}>
      <Notice
        tone={status === 'pending' ? 'info' : 'warning'}
        icon={status === 'pending' ? 'timer' : 'pauseCircle'}
        title={t(`club.restriction.${status}`)}
        message={t(`club.restriction.${area}`)}
      />
    </View>
  );
}
