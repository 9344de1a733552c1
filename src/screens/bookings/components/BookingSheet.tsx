import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useCreateBooking} from '../../../hooks/bookings/useBookingMutations';
import {useBookablePersonsQuery} from '../../../hooks/bookings/useBookingQueries';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useClub} from '../../../hooks/session/useClub';
import {useMembership} from '../../../hooks/session/useMembership';
import type {
  BookablePerson,
  Booking,
  ResourceAvailability,
  SlotReference,
} from '../../../services/bookings';
import {
  findSlot,
  listAlternativeSlots,
  type ResourceSlot,
  toSlotReference,
} from '../slots';
import {useBookingText} from '../useBookingText';
import {BookingLimitNotice} from './BookingLimitNotice';
import {CancellationTerms} from './CancellationTerms';
import {MissingSlotSheet} from './MissingSlotSheet';
import {PlayerOptions} from './PlayerOptions';
import {SlotHeading} from './SlotHeading';
import {UnavailableSlot} from './UnavailableSlot';

function PriceRow({priceCents}: {priceCents: number}) {
  const {t} = useTranslation();
  const {formatPrice} = useBookingText();

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between">
      <Text variant="article" tone="secondary">
        {t('bookings.details.price')}
      </Text>
      <Text variant={priceCents > 0 ? 'title' : 'heading'}>
        {formatPrice(priceCents)}
      </Text>
    </View>
  );
}

interface BookingSheetProps {
  items: ResourceAvailability[] | undefined;
  /** Null while the sheet is closed. */
  selection: SlotReference | null;
  onSelect: (selection: SlotReference | null) => void;
}

interface OpenBookingSheetProps extends Pick<BookingSheetProps, 'onSelect'> {
  items: ResourceAvailability[];
  target: ResourceSlot;
  persons: BookablePerson[];
}

function OpenBookingSheet({
  items,
  target,
  persons,
  onSelect,
}: OpenBookingSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const club = useClub();
  const {mutate: createBooking, isPending, error} = useCreateBooking();
  const [personId, setPersonId] = useState(useMembership().person_id);
  // Every attempt sends the same id, so a retry after a lost response finds its booking.
  const [requestId] = useState(() => createUuid());

  const {resource, slot} = target;
  const person = persons.find(candidate => candidate.person_id === personId);
  const hasPrice = resource.price_cents > 0;
  const isUnpayable = hasPrice && !club.accepts_payments;
  // The member's own booking raises the count before its response arrives.
  const isAtLimit = person?.can_book === false && !isPending;
  const closeSheet = () => onSelect(null);

  const showResult = (booking: Booking) => {
    closeSheet();
    navigation.navigate('BookingResult', {
      bookingId: booking.id,
      initialAction: booking.can_pay ? 'pay' : undefined,
    });
  };

  const confirmBooking = () =>
    createBooking(
      {
        ...toSlotReference(target),
        person_id: personId,
        expected_price_cents: resource.price_cents,
        request_id: requestId,
      },
      {onSuccess: showResult},
    );

  return (
    <Sheet
      title={t('bookings.confirm.title')}
      header={<SlotHeading {...target} />}
      isLocked={isPending}
      onClose={closeSheet}>
      {slot.is_bookable || isPending ? (
        <>
          <PlayerOptions personId={personId} onChange={setPersonId} />
          <PriceRow priceCents={resource.price_cents} />
          {slot.is_bookable && <CancellationTerms {...target} />}
          {isUnpayable && (
            <Notice
              tone="warning"
              message={t('apiErrors.payments_not_enabled')}
            />
          )}
          {isAtLimit && (
            <BookingLimitNotice person={person} onNavigate={closeSheet} />
          )}
          {error && !isAtLimit && (
            <Notice tone="error" message={getErrorMessage(error)} />
          )}
          <Button
            variant={hasPrice ? 'accent' : 'primary'}
            label={
              hasPrice
                ? t('bookings.confirm.pay')
                : t('bookings.confirm.action')
            }
            isLoading={isPending}
            disabled={isOffline || isUnpayable || !person?.can_book}
            onPress={confirmBooking}
          />
        </>
      ) : (
        <UnavailableSlot
          slot={slot}
          alternatives={listAlternativeSlots(items, target)}
          onSelect={onSelect}
        />
      )}
    </Sheet>
  );
}

/** The confirm sheet. It reads the slot from `items`, so it follows every refetch. */
export function BookingSheet({items, selection, onSelect}: BookingSheetProps) {
  // Loaded while the sheet is closed, so that it opens at its full height.
  const persons = useBookablePersonsQuery().data?.items ?? [];

  if (!items || !selection) {
    return null;
  }
  const target = findSlot(items, selection);
  if (!target) {
    return <MissingSlotSheet onClose={() => onSelect(null)} />;
  }
  return (
    <OpenBookingSheet
      key={`${target.resource.id}/${target.slot.start}`}
      items={items}
      target={target}
      persons={persons}
      onSelect={onSelect}
    />
  );
}
