import type {Dependant, EndingPreview} from '../../src/services/family';
import type {Membership} from '../../src/services/memberships';
import {createMembership} from './accountFixtures';
import {createServer} from './createServer';
import type {InMemoryServer} from './InMemoryServer';

export function createDependant(
  overrides: Partial<Dependant> = {},
  membershipOverrides: Partial<Membership> = {},
): Dependant {
  return {
    id: 'person-mia',
    first_name: 'Mia',
    last_name: 'Keller',
    date_of_birth: '2015-06-02',
    relation: 'child',
    membership: createMembership({
      id: 'membership-mia',
      person_id: 'person-mia',
      first_name: 'Mia',
      number: '00413',
      ...membershipOverrides,
    }),
    can_be_invited: false,
    invitation: null,
    ...overrides,
  };
}

/** One booking that is refunded, one past its cutoff, a registration and an unpaid due. */
export function createEndingPreview(): EndingPreview {
  const booking = {
    resource_name: 'Padel 1',
    person_first_name: 'Mia',
    start: '2027-05-15T16:00:00+02:00',
  };
  return {
    bookings: [
      {...booking, booking_id: 'booking-1', paid_cents: 800, refund_cents: 0},
      {
        ...booking,
        booking_id: 'booking-2',
        paid_cents: 1200,
        refund_cents: 1200,
      },
    ],
    registration_count: 1,
    unpaid_cents: 4500,
  };
}

export function createFamilyServer({
  membership = createMembership(),
  dependants = [createDependant()],
} = {}): InMemoryServer {
  const server = createServer();
  server.setResponse('get', '/clubs/{club_id}/membership', membership);
  server.setResponse('get', '/clubs/{club_id}/dependants', {items: dependants});
  return server;
}
