import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DateTile} from '../../../components/DateTile';
import {SectionHeader} from '../../../components/Header';
import {IconCircle} from '../../../components/IconCircle';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {TextLink} from '../../../components/TextLink';
import {useFormatters} from '../../../formatters/useFormatters';
import {useMembership} from '../../../hooks/session/useMembership';
import type {Home} from '../../../services/home';

export function NextEventSection({event}: {event: Home['next_event']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status} = useMembership();

  if (!event && status !== 'active') {
    return null;
  }
  const openEvents = () =>
    navigation.navigate('Tabs', {screen: 'Club', params: {view: 'events'}});

  return (
    <View className="gap-1">
      <SectionHeader
        title={t('home.nextEvent.title')}
        action={
          <TextLink label={t('home.nextEvent.seeAll')} onPress={openEvents} />
        }
      />
      <ListGroup>
        {event ? (
          <EventRow event={event} />
        ) : (
          <ListRow
            leading={<IconCircle icon="calendar" />}
            title={t('home.nextEvent.emptyTitle')}
            subtitle={t('home.nextEvent.emptyMessage')}
          />
        )}
      </ListGroup>
    </View>
  );
}

function EventRow({event}: {event: NonNullable<Home['next_event']>}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();

  const detail =
    event.remaining_capacity === null
      ? event.location
      : t('club.events.remaining', {count: event.remaining_capacity});

  return (
    <ListRow
      leading={<DateTile date={event.start} />}
      title={event.title}
      subtitle={[formatTime(event.start), detail].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
    />
  );
}
