import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {useBookingQuery} from '../../hooks/bookings/useBookingQueries';
import {useMembership} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import {PaymentAdjustmentNotice} from '../payments/components/PaymentAdjustmentNotice';
import {getBookingPhase, isUpcoming} from './bookingState';
import {BookingActions} from './components/BookingActions';
import {BookingDetails} from './components/BookingDetails';
import {BookingHero} from './components/BookingHero';
import {BookingStatusNotice} from './components/BookingStatusNotice';
import {RebookingCard} from './components/RebookingCard';
import {ShareBookingButton} from './components/ShareBookingButton';

export function BookingDetailScreen({route}: RootScreenProps<'BookingDetail'>) {
  const {t} = useTranslation();
  const membership = useMembership();
  const query = useBookingQuery(route.params.bookingId);
  const booking = query.data;

  if (!booking) {
    return (
      <Screen>
        <BackHeader title={t('bookings.details.title')} />
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const phase = getBookingPhase(booking);
  const canBookAgain = !isUpcoming(booking) && membership.status === 'active';

  return (
    <Screen>
      <BackHeader
        title={t('bookings.details.title')}
        action={
          phase === 'confirmed' && <ShareBookingButton booking={booking} />
        }
      />
      <ScrollContainer onRefresh={query.refetch}>
        <BookingHero booking={booking} />
        <BookingStatusNotice booking={booking} />
        <PaymentAdjustmentNotice payment={booking.payment} />
        <BookingDetails booking={booking} />
        {canBookAgain && <RebookingCard booking={booking} />}
        <BookingActions booking={booking} />
      </ScrollContainer>
    </Screen>
  );
}
