import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionHeader} from '../../../components/Header';
import {IconCircle} from '../../../components/IconCircle';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useCurrentUserQuery} from '../../../hooks/session/useCurrentUser';
import {useMembership} from '../../../hooks/session/useMembership';

const completedIcon = <IconCircle icon="checkCircle" tone="success" />;

export function ApplicationProgress() {
  const {t} = useTranslation();
  const {plan, sections} = useMembership();
  const {data: user} = useCurrentUserQuery();

  return (
    <View className="gap-3 pt-2">
      <SectionHeader title={t('home.application.title')} />
      <ListGroup>
        <ListRow
          leading={completedIcon}
          title={t('home.application.sent')}
          subtitle={[plan, ...sections].map(({name}) => name).join(' · ')}
        />
        {user?.is_email_verified && (
          <ListRow
            leading={completedIcon}
            title={t('home.application.addressConfirmed')}
            subtitle={user.email}
            isSubtitleSingleLine
          />
        )}
        <ListRow
          leading={<IconCircle icon="timer" />}
          title={t('home.application.decision')}
          subtitle={t('home.application.decisionHint')}
        />
      </ListGroup>
    </View>
  );
}
