import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type Due = Schemas['FamilyDueResponse'];
export type Payment = Schemas['PaymentResponse'];
export type PaymentSummary = Schemas['PaymentSummary'];
export type PaymentIntent = Schemas['PaymentSheetResponse'];

/** The first page holds every unpaid due; `cursor` pages through the settled ones. */
export function listDues(clubId: string, cursor: string | null) {
  return api.get('/clubs/{club_id}/dues', {
    path: {club_id: clubId},
    query: {cursor},
  });
}

export function getDue(clubId: string, dueId: string): Promise<Due> {
  return api.get('/clubs/{club_id}/dues/{due_id}', {
    path: {club_id: clubId, due_id: dueId},
  });
}

export function startDuePayment(
  clubId: string,
  dueId: string,
): Promise<PaymentIntent> {
  return api.post('/clubs/{club_id}/dues/{due_id}/payment', {
    path: {club_id: clubId, due_id: dueId},
  });
}

/** Makes the server read the due's intent from the payment provider. */
export function refreshDuePayment(clubId: string, dueId: string): Promise<Due> {
  return api.post('/clubs/{club_id}/dues/{due_id}/payment/refresh', {
    path: {club_id: clubId, due_id: dueId},
  });
}

export function listBookingPayments(clubId: string, cursor: string | null) {
  return api.get('/clubs/{club_id}/payments', {
    path: {club_id: clubId},
    query: {purpose: 'booking', cursor},
  });
}

export function getPayment(
  clubId: string,
  paymentId: string,
): Promise<Payment> {
  return api.get('/clubs/{club_id}/payments/{payment_id}', {
    path: {club_id: clubId, payment_id: paymentId},
  });
}
