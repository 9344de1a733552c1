import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {DateTile} from '../../../components/DateTile';
import {RowContent} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';
import {getLastDate, isMultiDay} from '../../../formatters/calendarLayout';
import {useFormatters} from '../../../formatters/useFormatters';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {ClubEvent} from '../../../services/events';
import {EventCapacity} from './EventCapacity';

interface FamilyBadgeProps {
  event: ClubEvent;
  status: 'registered' | 'waitlisted';
}

function FamilyBadge({event, status}: FamilyBadgeProps) {
  const {t} = useTranslation();
  const participants = event.participants.filter(
    participant => participant.status === status,
  );
  const [participant] = participants;

  if (participant === undefined) {
    return null;
  }
  const isOnlySelf = participants.length === 1 && participant.is_self;
  return (
    <Badge
      tone={status === 'registered' ? 'success' : 'warning'}
      label={
        isOnlySelf
          ? t(`club.events.${status}.self`)
          : t(`club.events.${status}.family`, {
              count: participants.length,
              name: participant.first_name,
            })
      }
    />
  );
}

export const EventCard = memo(({event}: {event: ClubEvent}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {formatDate, formatWeekdayTime} = useFormatters();
  const time = isMultiDay(event)
    ? t('club.events.startWithLastDate', {
        start: formatWeekdayTime(event.start),
        date: formatDate(getLastDate(event), 'dayMonth'),
      })
    : formatWeekdayTime(event.start);
  const isFull = event.remaining_capacity === 0;
  const actionLabel = t(
    `club.registration.${isFull ? 'joinWaitlist' : 'register'}.action`,
  );
  const showsAction =
    event.participants.some(participant => participant.can_register) &&
    event.participants.every(participant => participant.status === null);

  const openEvent = () =>
    navigation.navigate('EventDetail', {eventId: event.id});

  return (
    <Card padding="none">
      <Touchable className="px-4 pt-1" onPress={openEvent}>
        <RowContent
          leading={<DateTile date={event.start} />}
          title={event.title}
          subtitle={`${time} · ${event.location}`}
        />
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-x-5 gap-y-3 px-4 pb-4">
        <EventCapacity event={event} tone="secondary" />
        <FamilyBadge event={event} status="registered" />
        <FamilyBadge event={event} status="waitlisted" />
        {showsAction && (
          <Button
            size="small"
            variant={isFull ? 'secondary' : 'primary'}
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${event.title}`}
            disabled={isOffline}
            onPress={openEvent}
          />
        )}
      </View>
    </Card>
  );
});
