import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipRow} from '../../../components/ChipRow';
import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {VirtualList} from '../../../components/VirtualList';
import {
  useAvailabilityQuery,
  useBookableSections,
  useDefaultBookingDate,
  useBookingDates,
} from '../../../hooks/bookings/useAvailability';
import type {SlotReference} from '../../../services/bookings';
import {ResourceListSkeleton} from './AvailabilitySkeletons';
import {BookingSheet} from './BookingSheet';
import {DayStrip} from './DayStrip';
import {HoldList} from './HoldList';
import {ResourceCard} from './ResourceCard';

export function AvailabilityOverview() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dates = useBookingDates();
  const defaultDate = useDefaultBookingDate();
  const sections = useBookableSections();
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenSectionId, setChosenSectionId] = useState<string | null>(null);
  const [selection, setSelection] = useState<SlotReference | null>(null);

  // The tab stays mounted for days, so an earlier choice may no longer be offered.
  const date = dates.find(candidate => candidate === chosenDate) ?? defaultDate;
  const sectionId = sections.find(({id}) => id === chosenSectionId)?.id ?? null;
  const availability = useAvailabilityQuery(date);
  const items = availability.data;

  const openResource = useCallback(
    (resourceId: string) =>
      navigation.navigate('ResourceDay', {resourceId, date}),
    [navigation, date],
  );

  return (
    <>
      <DayStrip value={date} onChange={setChosenDate} />
      {sections.length > 1 && (
        <ChipRow
          accessibilityLabel={t('bookings.section')}
          options={[
            {value: null, label: t('bookings.allSections')},
            ...sections.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={sectionId}
          onChange={setChosenSectionId}
        />
      )}
      {items ? (
        <VirtualList
          data={items.filter(
            ({resource}) =>
              sectionId === null || resource.section_id === sectionId,
          )}
          keyExtractor={item => item.resource.id}
          renderItem={({item}) => (
            <ResourceCard
              availability={item}
              onOpen={openResource}
              onSelectSlot={setSelection}
            />
          )}
          onRefresh={availability.refetch}
          ListHeaderComponent={HoldList}
          ListEmptyComponent={
            <EmptyState
              icon="calendarAdd"
              title={t('bookings.noResources.title')}
              message={t('bookings.noResources.message')}
            />
          }
        />
      ) : (
        <QueryFallback
          query={availability}
          skeleton={<ResourceListSkeleton />}
        />
      )}
      <BookingSheet
        items={items}
        selection={selection}
        onSelect={setSelection}
      />
    </>
  );
}
