import {useCallback, useEffect, useState} from 'react';

import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useAvailabilityQuery} from '../../hooks/bookings/useAvailability';
import {useMembership} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import type {Slot, SlotReference} from '../../services/bookings';
import {BookingRestriction} from './components/BookingRestriction';
import {BookingSheet} from './components/BookingSheet';
import {DayGrid} from './components/DayGrid';
import {DayStrip} from './components/DayStrip';

function ResourceDay({navigation, route}: RootScreenProps<'ResourceDay'>) {
  const {resourceId, date, start} = route.params;
  const availability = useAvailabilityQuery(date);
  const [selection, setSelection] = useState<SlotReference | null>(null);
  const items = availability.data;
  const resource = items?.find(
    item => item.resource.id === resourceId,
  )?.resource;

  useEffect(() => {
    // A slot alert leads here, and the cache still has that slot as booked.
    if (start && availability.isFetchedAfterMount) {
      setSelection({resource_id: resourceId, start});
      navigation.setParams({start: undefined});
    }
  }, [navigation, resourceId, start, availability.isFetchedAfterMount]);

  const selectSlot = useCallback(
    (slot: Slot) => setSelection({resource_id: resourceId, start: slot.start}),
    [resourceId],
  );

  return (
    <Screen header={<BackHeader title={resource?.name} />}>
      <DayStrip
        value={date}
        onChange={nextDate => navigation.setParams({date: nextDate})}
      />
      <DayGrid
        availability={availability}
        resourceId={resourceId}
        onSelectFreeSlot={selectSlot}
      />
      <BookingSheet
        items={items}
        selection={selection}
        onSelect={setSelection}
      />
    </Screen>
  );
}

export function ResourceDayScreen(props: RootScreenProps<'ResourceDay'>) {
  const {status} = useMembership();

  if (status !== 'active') {
    return (
      <Screen header={<BackHeader />}>
        <BookingRestriction />
      </Screen>
    );
  }
  return <ResourceDay {...props} />;
}
