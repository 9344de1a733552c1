import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice';
import type {BookablePerson} from '../../../services/bookings';

interface BookingLimitNoticeProps {
  person: BookablePerson;
  /** Called before My bookings opens. */
  onNavigate: () => void;
}

export function BookingLimitNotice({
  person,
  onNavigate,
}: BookingLimitNoticeProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = person.active_booking_count;

  const openMyBookings = () => {
    onNavigate();
    navigation.navigate('MyBookings');
  };

  return (
    <Notice
      tone="error"
      title={t('bookings.limit.title')}
      message={
        person.is_self
          ? t('bookings.limit.self', {count})
          : t('bookings.limit.dependant', {count, name: person.first_name})
      }
      action={{label: t('bookings.mine.title'), onPress: openMyBookings}}
    />
  );
}
