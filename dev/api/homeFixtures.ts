import type {Home, OutstandingDues} from '../../src/services/home';
import {createDue} from './paymentFixtures';

export function createHome(overrides: Partial<Home> = {}): Home {
  return {
    next_booking: null,
    outstanding_dues: null,
    unread_count: 0,
    next_event: null,
    rebooking_suggestion: null,
    ...overrides,
  };
}

export function createOutstandingDues(
  overrides: Partial<OutstandingDues> = {},
): OutstandingDues {
  return {
    total_cents: 12000,
    currency: 'EUR',
    count: 1,
    can_pay: true,
    earliest_due: createDue(),
    ...overrides,
  };
}
