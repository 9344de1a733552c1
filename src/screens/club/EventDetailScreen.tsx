import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ArticleText} from '../../components/ArticleText';
import {HeroCard} from '../../components/Card';
import {BackHeader, SectionLabel} from '../../components/Header';
import {Icon, type IconName} from '../../components/Icon';
import {ListGroup} from '../../components/ListGroup';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {SectionBadge} from '../../components/SectionBadge';
import {Text} from '../../components/Text';
import {
  isUnavailableError,
  UnavailableState,
} from '../../components/UnavailableState';
import {useFormatters} from '../../formatters/useFormatters';
import {useEventQuery} from '../../hooks/events/useEvents';
import type {RootScreenProps} from '../../navigation/types';
import type {ClubEvent} from '../../services/events';
import {EventCapacity} from './components/EventCapacity';
import {ParticipantRow} from './components/ParticipantRow';

function IconLine({icon, text}: {icon: IconName; text: string}) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={20} />
      <Text variant="label" className="min-w-0 flex-1">
        {text}
      </Text>
    </View>
  );
}

function EventSummary({event}: {event: ClubEvent}) {
  const {formatDateTimeRange} = useFormatters();

  return (
    <HeroCard className="gap-4">
      <View className="items-start gap-2">
        <SectionBadge sectionName={event.section_name} />
        <Text role="heading" variant="title" className="max-w-full">
          {event.title}
        </Text>
      </View>
      <View className="gap-2">
        <IconLine
          icon="clock"
          text={formatDateTimeRange(event.start, event.end)}
        />
        <IconLine icon="location" text={event.location} />
      </View>
      {event.kind === 'event' && <EventCapacity event={event} tone="primary" />}
    </HeroCard>
  );
}

function Registration({event}: {event: ClubEvent}) {
  const {t} = useTranslation();

  return (
    <>
      <SectionLabel title={t('club.registration.title')} />
      <ListGroup>
        {event.participants.map(participant => (
          <ParticipantRow
            key={participant.person_id}
            event={event}
            participant={participant}
          />
        ))}
      </ListGroup>
      {event.is_registration_open && event.remaining_capacity === 0 && (
        <Notice
          icon="bellRinging"
          title={t('club.registration.waitlistCount', {
            count: event.waitlist_count,
          })}
          message={t('club.registration.waitlistHint')}
        />
      )}
    </>
  );
}

function EventContent({query}: {query: ReturnType<typeof useEventQuery>}) {
  const {t} = useTranslation();
  const event = query.data;

  if (isUnavailableError(query.error)) {
    return <UnavailableState message={t('club.events.unavailable')} />;
  }
  if (event === undefined) {
    return <QueryFallback query={query} />;
  }

  const showsRegistration = event.participants.some(
    participant => participant.can_register || participant.status !== null,
  );

  return (
    <ScrollContainer onRefresh={query.refetch}>
      <EventSummary event={event} />
      {showsRegistration && <Registration event={event} />}
      {event.description !== '' && (
        <>
          <SectionLabel title={t('club.events.about')} />
          <ArticleText text={event.description} />
        </>
      )}
    </ScrollContainer>
  );
}

export function EventDetailScreen({route}: RootScreenProps<'EventDetail'>) {
  const {t} = useTranslation();
  const eventQuery = useEventQuery(route.params.eventId);

  return (
    <Screen
      header={
        <BackHeader
          title={t(`club.kinds.${eventQuery.data?.kind ?? 'event'}`)}
        />
      }>
      <EventContent query={eventQuery} />
    </Screen>
  );
}
