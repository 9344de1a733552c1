import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {BookingParamList} from './bookingRoutes';
import type {ContentParamList} from './contentRoutes';
import type {NotificationParamList} from './notificationRoutes';
import type {OnboardingParamList} from './onboardingRoutes';
import type {PaymentParamList} from './paymentRoutes';
import type {ProfileParamList} from './profileRoutes';

export type TabParamList = {
  Home: undefined;
  Bookings: undefined;
  News: undefined;
  Club: {view?: 'events' | 'calendar' | 'documents'} | undefined;
  Profile: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BookingParamList &
  ContentParamList &
  NotificationParamList &
  OnboardingParamList &
  PaymentParamList &
  ProfileParamList;

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

// Types useNavigation() everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
