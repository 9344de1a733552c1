import {useTranslation} from 'react-i18next';

import {useAdapters} from '../../../adapters/AdaptersContext';
import {IconButton} from '../../../components/IconButton';
import {showToast} from '../../../components/Toast';
import {useFormatters} from '../../../formatters/useFormatters';
import {useClub} from '../../../hooks/session/useClub';
import type {Booking} from '../../../services/bookings';

export function ShareBookingButton({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const {formatDateTimeRange} = useFormatters();
  const club = useClub();

  const shareBooking = () => {
    const text = t('bookings.share.text', {
      resource: booking.resource_name,
      club: club.name,
      time: formatDateTimeRange(booking.start, booking.end),
    });
    sharing
      .shareText(text)
      .catch(() =>
        showToast({tone: 'error', title: t('common.errors.unknown')}),
      );
  };

  return (
    <IconButton
      icon="share"
      label={t('bookings.share.action')}
      onPress={shareBooking}
    />
  );
}
