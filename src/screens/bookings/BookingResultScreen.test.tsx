import {screen} from '@testing-library/react-native';

import {
  createAvailability,
  createBooking,
  createBookingServer,
  createCancelledBooking,
  createFreeSlot,
  createHold,
  NOW,
  PADEL_COURT,
  setBooking,
} from '../../../dev/api/bookingFixtures';
import {
  createPayment,
  createPaymentIntent,
} from '../../../dev/api/paymentFixtures';
import {setCurrentTime} from '../../../dev/testing/clock';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {ApiError} from '../../services/ApiError';

const PAYMENT_PATH = '/clubs/{club_id}/bookings/{booking_id}/payment';

beforeAll(() => setCurrentTime(NOW));

async function selectPaidSlot(sheetResult) {
  const server = createBookingServer([
    createAvailability([createFreeSlot(16)], PADEL_COURT),
  ]);
  server.setHandler('post', '/clubs/{club_id}/bookings', () =>
    setBooking(server, createHold()),
  );
  server.setResponse(
    'post',
    PAYMENT_PATH,
    createPaymentIntent({amount_cents: 1200}),
  );
  const app = await renderApp({server, route: {name: 'Bookings'}});
  app.adapters.paymentSheet.result = sheetResult;
  await pressButton('Book Padel 1 at 16:00');
  return app;
}

test('presents the payment sheet once for a new hold', async () => {
  const {adapters} = await selectPaidSlot('success');

  await pressButton('Confirm and pay');

  await screen.findByText('Processing your payment');
  expect(adapters.paymentSheet.requests).toMatchObject([{amountCents: 1200}]);
});

test('polls until the server confirms the paid booking', async () => {
  const {server} = await selectPaidSlot('success');
  await pressButton('Confirm and pay');
  await screen.findByText('Processing your payment');

  setBooking(
    server,
    createBooking({price_cents: 1200, payment: createPayment()}),
  );

  expect(await screen.findByText('You’re booked in')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'View receipt'})).toBeEnabled();
});

test('keeps the hold with its countdown when the sheet is closed', async () => {
  await selectPaidSlot('cancelled');

  await pressButton('Confirm and pay');

  await screen.findByRole('button', {name: 'Pay €12.00', disabled: false});
  expect(screen.getByRole('timer')).toHaveTextContent(
    /^Time left to pay\d+:\d\d$/,
  );
});

test('offers another attempt after a failed payment', async () => {
  const {adapters} = await selectPaidSlot('failed');
  await pressButton('Confirm and pay');
  await screen.findByText('Payment failed');
  adapters.paymentSheet.result = 'success';

  await pressButton('Pay €12.00');

  expect(await screen.findByText('Processing your payment')).toBeOnTheScreen();
});

test('keeps the hold when the provider is unavailable', async () => {
  const {server} = await selectPaidSlot('success');
  server.setError('post', PAYMENT_PATH, 503, 'payment_provider_unavailable');

  await pressButton('Confirm and pay');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /you haven’t been charged/,
  );
  expect(screen.getByRole('button', {name: 'Pay €12.00'})).toBeEnabled();
});

test('shows that the hold has expired', async () => {
  const {server} = await selectPaidSlot('success');
  server.setHandler('post', PAYMENT_PATH, () => {
    setBooking(server, createCancelledBooking({status: 'expired'}));
    throw new ApiError(409, 'hold_expired');
  });

  await pressButton('Confirm and pay');

  expect(await screen.findByText('Time ran out')).toBeOnTheScreen();
});
