import {useTranslation} from 'react-i18next';

import {formatFullName} from '../../formatters/names';
import {useFormatters} from '../../formatters/useFormatters';
import {useClub} from '../../hooks/session/useClub';
import type {BookablePerson, Booking} from '../../services/bookings';

export function useBookingText() {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {currency} = useClub();

  return {
    formatPrice: (priceCents: number): string =>
      priceCents === 0
        ? t('bookings.noCharge')
        : formatAmount(priceCents, currency),
    formatPerson: (person: BookablePerson): string =>
      person.is_self ? t('bookings.you') : person.first_name,
    formatPlayer: (booking: Booking): string =>
      booking.is_self ? t('bookings.you') : booking.person_first_name,
  };
}

export function formatPlayerFullName(booking: Booking): string {
  return formatFullName({
    first_name: booking.person_first_name,
    last_name: booking.person_last_name,
  });
}
