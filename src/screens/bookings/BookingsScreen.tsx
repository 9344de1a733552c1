import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {TabHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useMembership} from '../../hooks/session/useMembership';
import {AvailabilityOverview} from './components/AvailabilityOverview';
import {BookingRestriction} from './components/BookingRestriction';

export function BookingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status} = useMembership();

  return (
    <Screen>
      <TabHeader
        title={t('bookings.title')}
        action={
          status !== 'pending' && (
            <Button
              variant="surface"
              size="small"
              icon="ticket"
              label={t('bookings.mine.title')}
              onPress={() => navigation.navigate('MyBookings')}
            />
          )
        }
      />
      {status === 'active' ? <AvailabilityOverview /> : <BookingRestriction />}
    </Screen>
  );
}
