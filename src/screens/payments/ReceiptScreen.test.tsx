import {fireEvent, screen} from '@testing-library/react-native';

import {createInMemoryAdapters} from '../../../dev/adapters/memory/createInMemoryAdapters';
import {createServer} from '../../../dev/api/createServer';
import {
  createDuePage,
  createPaidDue,
  createPayment,
} from '../../../dev/api/paymentFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {DownloadError} from '../../adapters/FileStore';

async function openReceipt(
  payment = createPayment(),
  adapters = createInMemoryAdapters(),
) {
  const server = createServer();
  server.setResponse(
    'get',
    '/clubs/{club_id}/dues',
    createDuePage([createPaidDue({payment})]),
  );
  server.setResponse('get', '/clubs/{club_id}/payments/{payment_id}', payment);
  const app = await renderApp({server, adapters, route: {name: 'Fees'}});
  await pressButton(/Family plan/);
  return app;
}

test('Share passes the PDF under its receipt number', async () => {
  const {adapters} = await openReceipt();

  await pressButton('Share');

  expect(adapters.sharing.sharedFiles).toMatchObject([
    {name: 'Receipt 17.pdf', mimeType: 'application/pdf'},
  ]);
});

test.each([
  [{refund_status: 'succeeded'}, /The full amount was sent back/],
  [{refund_status: 'failed'}, /Write to board@example.org/],
  [{is_reversed: true}, /Your bank took this payment back/],
])('a payment with %j is explained', async (overrides, expected) => {
  await openReceipt(createPayment(overrides));

  expect(await screen.findByText(expected)).toBeVisible();
});

test('Retry repeats a failed download', async () => {
  const adapters = createInMemoryAdapters();
  adapters.fileStore.downloadErrors.push(new DownloadError(500));
  await openReceipt(createPayment(), adapters);

  await pressButton('Retry');

  expect(await screen.findByTestId('pdf-viewer')).toBeVisible();
});

test('a PDF that the viewer cannot draw points to Share', async () => {
  await openReceipt();

  fireEvent(await screen.findByTestId('pdf-viewer'), 'error');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Share it to open it in another app/,
  );
});
