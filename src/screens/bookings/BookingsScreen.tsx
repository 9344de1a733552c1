import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Button} from '../../components/Button';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useMembership} from '../../hooks/session/useMembership';
import {AvailabilityOverview} from './components/AvailabilityOverview';
import {BookingRestriction} from './components/BookingRestriction';

// Below this width, in units of the text size, the labelled button no longer fits beside the title.
const MIN_LABELLED_WIDTH = 350;

function MyBookingsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const label = t('bookings.mine.title');
  const openMyBookings = () => navigation.navigate('MyBookings');

  if (width / fontScale < MIN_LABELLED_WIDTH) {
    return <IconButton icon="ticket" label={label} onPress={openMyBookings} />;
  }
  return (
    <Button
      variant="surface"
      size="small"
      icon="ticket"
      label={label}
      onPress={openMyBookings}
    />
  );
}

export function BookingsScreen() {
  const {t} = useTranslation();
  const {status} = useMembership();

  return (
    <Screen
      header={
        <TabHeader
          title={t('bookings.title')}
          action={status !== 'pending' && <MyBookingsButton />}
        />
      }>
      {status === 'active' ? <AvailabilityOverview /> : <BookingRestriction />}
    </Screen>
  );
}
