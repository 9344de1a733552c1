import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {BackHeader} from '../../components/Header';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {QueryFallback} from '../../components/QueryFallback';
import {ResultLayout} from '../../components/ResultLayout';
import {Screen} from '../../components/Screen';
import {Spinner} from '../../components/Spinner';
import {useErrorMessage} from '../../hooks/app/useErrorMessage';
import {useBookingQuery} from '../../hooks/bookings/useBookingQueries';
import {usePayBooking} from '../../hooks/bookings/usePayBooking';
import {useNotificationPermission} from '../../hooks/notifications/useNotificationPermission';
import {usePushPrefs} from '../../hooks/notifications/usePushPrefs';
import type {RootScreenProps} from '../../navigation/types';
import type {Booking} from '../../services/bookings';
import type {Tone} from '../../theme/tones';
import {ReminderPermissionCard} from '../notifications/components/ReminderPermissionCard';
import {PaymentAdjustmentNotice} from '../payments/components/PaymentAdjustmentNotice';
import {formatFailureReason} from '../payments/paymentText';
import {type BookingOutcome, getBookingOutcome} from './bookingState';
import {BookingSummary} from './components/BookingDetails';
import {HoldActions} from './components/HoldActions';
import {HoldTimer} from './components/HoldTimer';

const outcomeStyles: Record<BookingOutcome, {tone: Tone; icon: IconName}> = {
  confirmed: {tone: 'success', icon: 'checkCircle'},
  held: {tone: 'warning', icon: 'timer'},
  settling: {tone: 'info', icon: 'timer'},
  failed: {tone: 'error', icon: 'closeCircle'},
  expired: {tone: 'warning', icon: 'calendarRemove'},
  cancelled: {tone: 'info', icon: 'calendarRemove'},
};

function useOutcomeText() {
  const {t} = useTranslation();
  const {permission} = useNotificationPermission();
  const areRemindersOn = usePushPrefs()?.bookings && permission === 'granted';

  return (booking: Booking, outcome: BookingOutcome) => {
    if (outcome !== 'confirmed') {
      return {
        title: t(`bookings.result.${outcome}.title`),
        message: t(`bookings.result.${outcome}.message`, {
          reason: formatFailureReason(booking.payment, t),
        }),
      };
    }
    return {
      title: booking.is_self
        ? t('bookings.result.confirmed.title')
        : t('bookings.result.confirmed.dependantTitle', {
            name: booking.person_first_name,
          }),
      message:
        booking.remind_at && areRemindersOn
          ? t('bookings.result.confirmed.reminder')
          : t('bookings.result.confirmed.message'),
    };
  };
}

export function BookingResultScreen({
  navigation,
  route,
}: RootScreenProps<'BookingResult'>) {
  const {bookingId, initialAction} = route.params;
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getOutcomeText = useOutcomeText();
  const query = useBookingQuery(bookingId);
  const {mutate: payBooking, ...payment} = usePayBooking(bookingId);
  const booking = query.data;

  useEffect(() => {
    if (initialAction === 'pay') {
      navigation.setParams({initialAction: undefined});
      payBooking();
    }
  }, [navigation, initialAction, payBooking]);

  if (!booking) {
    return (
      <Screen header={<BackHeader />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const outcome = getBookingOutcome(booking, payment.data);
  const receiptPaymentId = booking.payment?.receipt_url && booking.payment.id;
  const isUnpaid = outcome === 'held' || outcome === 'failed';

  return (
    <ResultLayout
      {...outcomeStyles[outcome]}
      {...getOutcomeText(booking, outcome)}
      actions={
        isUnpaid ? (
          <>
            <HoldActions
              booking={booking}
              size="large"
              isPaying={payment.isPending}
              onPay={payBooking}
            />
            <Button
              variant="text"
              size="small"
              label={t('payments.later')}
              disabled={payment.isPending}
              onPress={navigation.goBack}
            />
          </>
        ) : (
          <>
            <Button label={t('payments.done')} onPress={navigation.goBack} />
            {receiptPaymentId ? (
              <Button
                variant="text"
                size="small"
                label={t('payments.viewReceipt')}
                onPress={() =>
                  navigation.navigate('Receipt', {paymentId: receiptPaymentId})
                }
              />
            ) : null}
          </>
        )
      }>
      {isUnpaid && payment.error && (
        <Notice tone="error" message={getErrorMessage(payment.error)} />
      )}
      {isUnpaid && booking.hold_expires_at !== null && (
        <HoldTimer expiresAt={booking.hold_expires_at} />
      )}
      <PaymentAdjustmentNotice payment={booking.payment} />
      <BookingSummary booking={booking} />
      {outcome === 'settling' && <Spinner />}
      {outcome === 'confirmed' && booking.remind_at !== null && (
        <ReminderPermissionCard />
      )}
    </ResultLayout>
  );
}
