import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {IconCircle} from '../../components/IconCircle';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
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

export function BookingDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BookingDetail'>) {
  const {t} = useTranslation();
  const membership = useMembership();
  const query = useBookingQuery(route.params.bookingId);
  const booking = query.data;

  if (!booking) {
    return (
      <Screen header={<BackHeader title={t('bookings.details.title')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const {payment} = booking;
  const phase = getBookingPhase(booking);
  const canBookAgain = !isUpcoming(booking) && membership.status === 'active';

  return (
    <Screen
      header={
        <BackHeader
          title={t('bookings.details.title')}
          action={
            phase === 'confirmed' && <ShareBookingButton booking={booking} />
          }
        />
      }>
      <ScrollContainer onRefresh={query.refetch}>
        <BookingHero booking={booking} />
        <BookingStatusNotice booking={booking} />
        <PaymentAdjustmentNotice payment={payment} />
        <BookingDetails booking={booking} />
        {payment?.receipt_url ? (
          <ListGroup>
            <ListRow
              leading={<IconCircle icon="receipt" tone="success" />}
              title={t('payments.viewReceipt')}
              onPress={() =>
                navigation.navigate('Receipt', {paymentId: payment.id})
              }
            />
          </ListGroup>
        ) : null}
        {canBookAgain && <RebookingCard booking={booking} />}
        <BookingActions booking={booking} />
      </ScrollContainer>
    </Screen>
  );
}
