import {fireEvent, screen} from '@testing-library/react-native';

import {createMembership} from '../../../dev/api/accountFixtures';
import {createFamilyServer} from '../../../dev/api/familyFixtures';
import {renderApp} from '../../../dev/testing/renderApp';

const PAGE_WIDTH = 390;

async function renderCards(
  params?: {personId: string},
  server = createFamilyServer(),
) {
  const app = await renderApp({
    server,
    route: {name: 'MembershipCard', params},
  });
  fireEvent(screen.getByTestId('card-pager'), 'layout', {
    nativeEvent: {layout: {width: PAGE_WIDTH}},
  });
  return app;
}

function findCode(number: string) {
  return screen.findByRole('img', {
    name: `QR code of membership number ${number}`,
  });
}

test('opens on the account holder’s card', async () => {
  await renderCards();

  expect(await findCode('00412')).toBeOnTheScreen();
});

test('opens on the card of the given dependant', async () => {
  await renderCards({personId: 'person-mia'});

  expect(await findCode('00413')).toBeOnTheScreen();
});

test('a swipe selects the next family member', async () => {
  await renderCards();
  const chip = await screen.findByRole('radio', {name: 'Mia'});

  fireEvent.scroll(screen.getByTestId('card-pager'), {
    nativeEvent: {contentOffset: {x: PAGE_WIDTH}},
  });

  expect(chip).toBeChecked();
});

test('a name chip shows that card', async () => {
  const {user} = await renderCards();

  await user.press(await screen.findByRole('radio', {name: 'Mia'}));

  expect(await findCode('00413')).toBeOnTheScreen();
});

test('an application has no QR code', async () => {
  const membership = createMembership({status: 'pending', number: null});
  await renderCards(
    undefined,
    createFamilyServer({membership, dependants: []}),
  );

  expect(
    await screen.findByText(/come with the board’s approval/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});
