import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {VirtualList} from '../../../components/VirtualList';
import {getPaginationProps} from '../../../hooks/app/pagination';
import {useUpcomingEventsQuery} from '../../../hooks/events/useEvents';
import {useMembership} from '../../../hooks/session/useMembership';
import {RestrictionNotice} from '../../membership/components/RestrictionNotice';
import {ClubRestriction} from './ClubRestriction';
import {EventCard} from './EventCard';

export function EventList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status} = useMembership();
  const events = useUpcomingEventsQuery();

  if (events.data === undefined) {
    return <QueryFallback query={events} />;
  }

  if (status !== 'active' && events.data.length === 0) {
    return <ClubRestriction />;
  }

  const openCalendar = () =>
    navigation.navigate('Tabs', {screen: 'Club', params: {view: 'calendar'}});

  return (
    <VirtualList
      data={events.data}
      keyExtractor={event => event.id}
      renderItem={({item}) => <EventCard event={item} />}
      onRefresh={events.refetch}
      {...getPaginationProps(events)}
      ListHeaderComponent={
        <RestrictionNotice className="pb-3.5" area="events" />
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar"
          title={t('club.events.empty.title')}
          message={t('club.events.empty.message')}
          action={{
            label: t('club.events.empty.openCalendar'),
            variant: 'secondary',
            onPress: openCalendar,
          }}
        />
      }
    />
  );
}
