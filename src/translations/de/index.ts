import type {en} from '../en';
import type {Translation} from '../types';
import {bookings} from './bookings';
import {calendarSync} from './calendarSync';
import {club} from './club';
import {common} from './common';
import {components} from './components';
import {formats} from './formats';
import {home} from './home';
import {news} from './news';
import {notifications} from './notifications';
import {onboarding} from './onboarding';
import {payments} from './payments';
import {profile} from './profile';

export const de: Translation<typeof en> = {
  bookings,
  calendarSync,
  club,
  common,
  components,
  formats,
  home,
  news,
  notifications,
  onboarding,
  payments,
  profile,
  apiErrors: {
    ...bookings.apiErrors,
    ...club.apiErrors,
    ...common.apiErrors,
    ...onboarding.apiErrors,
    ...payments.apiErrors,
    ...profile.apiErrors,
  },
};
