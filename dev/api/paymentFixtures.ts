import type {Schemas} from '../../src/services/http/apiTypes';
import type {Due, Payment, PaymentIntent} from '../../src/services/payments';
import {CLUB_ID} from './accountFixtures';

export function createPaymentIntent(
  overrides: Partial<PaymentIntent> = {},
): PaymentIntent {
  return {
    payment_id: 'payment-1',
    payment_intent_id: 'pi_1',
    client_secret: 'pi_1_secret',
    publishable_key: 'pk_test_1',
    account_id: 'acct_1',
    merchant_name: 'Tennisclub Blau-Weiß',
    amount_cents: 12000,
    currency: 'EUR',
    payment_method_types: ['card', 'sepa_debit'],
    payer_name: 'Anna Keller',
    payer_email: 'anna.keller@example.org',
    ...overrides,
  };
}

/** A succeeded payment. It also serves as a `PaymentSummary`. */
export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    status: 'succeeded',
    failure_reason: null,
    receipt_number: 17,
    receipt_url: `/clubs/${CLUB_ID}/payments/payment-1/receipt`,
    refund_status: null,
    is_reversed: false,
    club_id: CLUB_ID,
    purpose: 'due',
    reference_id: 'due-1',
    description: 'Family plan',
    amount_cents: 12000,
    currency: 'EUR',
    person_id: 'person-anna',
    person_name: 'Anna Keller',
    payer_name: 'Anna Keller',
    period_start: '2027-04-01',
    period_end: '2027-06-30',
    service_start: null,
    paid_at: '2027-04-04T10:00:00+02:00',
    ...overrides,
  };
}

/** An open due. */
export function createDue(overrides: Partial<Due> = {}): Due {
  return {
    id: 'due-1',
    club_id: CLUB_ID,
    membership_id: 'membership-anna',
    person_id: 'person-anna',
    first_name: 'Anna',
    last_name: 'Keller',
    is_dependant: false,
    title: 'Family plan',
    amount_cents: 12000,
    currency: 'EUR',
    due_date: '2027-05-31',
    period_start: '2027-04-01',
    period_end: '2027-06-30',
    status: 'open',
    state: 'open',
    is_outstanding: true,
    is_replacement: false,
    can_pay: true,
    payment_intent_id: null,
    created_at: '2027-04-01T03:00:00+02:00',
    paid_at: null,
    voided_at: null,
    void_reason: null,
    payment: null,
    ...overrides,
  };
}

export function createPaidDue(overrides: Partial<Due> = {}): Due {
  const payment = createPayment();
  return createDue({
    status: 'paid',
    state: 'paid',
    is_outstanding: false,
    can_pay: false,
    paid_at: payment.paid_at,
    payment,
    ...overrides,
  });
}

export function createProcessingDue(
  state: 'settling' | 'debit_submitted',
): Due {
  return createDue({
    status: 'processing',
    state,
    is_outstanding: false,
    can_pay: false,
  });
}

export function createDeclinedDue(): Due {
  return createDue({
    status: 'failed',
    state: 'failed',
    payment: createPayment({
      status: 'failed',
      failure_reason: 'card_declined',
      receipt_number: null,
      receipt_url: null,
    }),
  });
}

export function createDuePage(
  items: Due[],
  overrides: Partial<Schemas['FamilyDuePage']> = {},
): Schemas['FamilyDuePage'] {
  return {
    items,
    next_cursor: null,
    outstanding_cents: 0,
    currency: 'EUR',
    ...overrides,
  };
}
