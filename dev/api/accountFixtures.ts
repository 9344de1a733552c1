import type {CurrentUser} from '../../src/services/account';
import type {Club} from '../../src/services/clubs';
import type {Schemas} from '../../src/services/http/apiTypes';
import type {Membership} from '../../src/services/memberships';
import type {Session} from '../../src/store/sessionStore';

export const CLUB_ID = 'club-1';
const USER_ID = 'user-1';

export const SESSION: Session = {
  userId: USER_ID,
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
};

export const NEW_TOKENS: Schemas['SessionResponse'] = {
  user_id: USER_ID,
  access_token: 'access-2',
  refresh_token: 'refresh-2',
};

export function createClub(overrides: Partial<Club> = {}): Club {
  return {
    id: CLUB_ID,
    name: 'Tennisclub Blau-Weiß',
    city: 'Münster',
    logo_url: null,
    active: true,
    currency: 'EUR',
    time_zone: 'Europe/Berlin',
    booking_window_days: 7,
    cancel_cutoff_hours: 2,
    max_active_bookings: 2,
    contact_email: 'board@example.org',
    postal_address: null,
    accepts_payments: true,
    sections: [
      {id: 'section-tennis', name: 'Tennis'},
      {id: 'section-padel', name: 'Padel'},
    ],
    plans: [
      {
        id: 'plan-adult',
        name: 'Adult',
        amount_cents: 2500,
        interval: 'monthly',
        family: false,
        is_default: true,
      },
      {
        id: 'plan-family',
        name: 'Family',
        amount_cents: 12000,
        interval: 'quarterly',
        family: true,
        is_default: false,
      },
    ],
    ...overrides,
  };
}

export function createUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: USER_ID,
    email: 'anna.keller@example.org',
    is_email_verified: true,
    has_password: true,
    first_name: 'Anna',
    last_name: 'Keller',
    date_of_birth: '1986-04-12',
    phone: null,
    street: null,
    postcode: null,
    town: null,
    locale: 'en',
    ...overrides,
  };
}

export function createMembership(
  overrides: Partial<Membership> = {},
): Membership {
  const {plans, sections} = createClub();
  return {
    id: 'membership-anna',
    person_id: 'person-anna',
    first_name: 'Anna',
    last_name: 'Keller',
    status: 'active',
    role: 'member',
    number: '00412',
    valid_until: '2027-12-31',
    plan: plans[1],
    sections: [sections[0]],
    change_request: null,
    scheduled_change: null,
    earliest_end_date: '2027-12-31',
    ends_on: null,
    ...overrides,
  };
}
