import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {RootScreenProps} from '../../navigation/types';
import {AlertList} from './components/AlertList';
import {BookingList} from './components/BookingList';

const SEGMENTS = ['upcoming', 'past', 'alerts'] as const;

export function MyBookingsScreen({navigation}: RootScreenProps<'MyBookings'>) {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('upcoming');

  const emptyAction = {
    label: t('bookings.findCourt'),
    onPress: () => navigation.popTo('Tabs', {screen: 'Bookings'}),
  };

  return (
    <Screen header={<BackHeader title={t('bookings.mine.title')} />}>
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`bookings.mine.${value}.label`),
        }))}
        value={segment}
        onChange={setSegment}
        className="mx-5 mb-3.5"
      />
      {segment === 'alerts' ? (
        <AlertList emptyAction={emptyAction} />
      ) : (
        <BookingList key={segment} period={segment} emptyAction={emptyAction} />
      )}
    </Screen>
  );
}
