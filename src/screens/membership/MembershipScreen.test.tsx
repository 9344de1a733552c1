import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createClub, createMembership} from '../../../dev/api/accountFixtures';
import {createFamilyServer} from '../../../dev/api/familyFixtures';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Membership} from '../../services/memberships';

const MEMBERSHIP_PATH = '/clubs/{club_id}/membership';
const CHANGE_REQUEST_PATH =
  '/clubs/{club_id}/memberships/{membership_id}/change-request';
const TERMINATION_PATH =
  '/clubs/{club_id}/memberships/{membership_id}/termination';
const [ADULT_PLAN] = createClub().plans;

function renderMembership(
  values: Partial<Membership> = {},
  params?: {personId: string},
) {
  const server = createFamilyServer({membership: createMembership(values)});
  for (const path of [CHANGE_REQUEST_PATH, TERMINATION_PATH] as const) {
    server.setResponse('put', path, undefined);
    server.setResponse('delete', path, undefined);
  }
  return renderApp({server, route: {name: 'Membership', params}});
}

test('shows the price and the sections', async () => {
  await renderMembership();

  expect(await screen.findByText('€120.00 a quarter')).toBeOnTheScreen();
  expect(screen.getByText('Tennis')).toBeOnTheScreen();
});

test('Write to the board opens a new e-mail', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderMembership();

  await pressButton(/^Write to the board/);

  expect(openUrl).toHaveBeenCalledWith('mailto:board@example.org');
});

test('Write to the board shows an error without a mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  await renderMembership();

  await pressButton(/^Write to the board/);

  expect(
    await screen.findByText('No app on this phone can open that link.'),
  ).toBeOnTheScreen();
});

test('shows family cover in place of a dependant’s price', async () => {
  await renderMembership({}, {personId: 'person-mia'});

  expect(
    await screen.findByText('Included in your family plan'),
  ).toBeOnTheScreen();
});

test('shows when an approved plan starts', async () => {
  await renderMembership({
    scheduled_change: {plan: ADULT_PLAN, starts_on: '2028-01-01'},
  });

  expect(
    await screen.findByText('New plan from 1 January 2028'),
  ).toBeOnTheScreen();
});

test.each([
  ['membership-anna', undefined],
  ['membership-mia', {personId: 'person-mia'}],
])('requests another plan and section for %s', async (membershipId, params) => {
  const {server, user} = await renderMembership({}, params);
  await pressButton('Request a change');
  await user.press(await screen.findByRole('checkbox', {name: 'Padel'}));
  await user.press(screen.getByRole('radio', {name: /Adult/}));

  await pressButton('Send request');

  await screen.findByText('Request sent to the board');
  expect(server.listRequests('put', CHANGE_REQUEST_PATH)).toMatchObject([
    {
      path: {membership_id: membershipId},
      body: {
        plan_id: 'plan-adult',
        section_ids: ['section-tennis', 'section-padel'],
      },
    },
  ]);
});

test('warns that leaving the family plan ends the dependants’ cover', async () => {
  const {user} = await renderMembership();
  await pressButton('Request a change');

  await user.press(await screen.findByRole('radio', {name: /Adult/}));

  expect(await screen.findByText(/Without the family plan/)).toBeOnTheScreen();
});

test('withdraws an open request', async () => {
  const {server} = await renderMembership({
    change_request: {id: 'request-1', plan: ADULT_PLAN, sections: []},
  });
  server.setResponse('get', MEMBERSHIP_PATH, createMembership());

  await pressButton('Withdraw request');

  await screen.findByText('Request withdrawn');
  expect(server.listRequests('delete', CHANGE_REQUEST_PATH)).toHaveLength(1);
});

test('names the end date and the family before notice is given', async () => {
  await renderMembership({earliest_end_date: '2027-06-30'});

  await pressButton('Give notice');

  expect(await screen.findByText(/end on the same day: Mia/)).toBeOnTheScreen();
  expect(screen.getByText(/ends on 30 June 2027/)).toBeOnTheScreen();
});

test('offers withdrawal after notice is given', async () => {
  const {server} = await renderMembership();
  await pressButton('Give notice');
  server.setResponse(
    'get',
    MEMBERSHIP_PATH,
    createMembership({ends_on: '2027-12-31'}),
  );

  await pressButton('Give notice now');

  expect(
    await screen.findByRole('button', {name: 'Withdraw notice'}),
  ).toBeOnTheScreen();
  expect(server.listRequests('put', TERMINATION_PATH)).toHaveLength(1);
});

test('reports a failed withdrawal of the notice', async () => {
  const {server} = await renderMembership({ends_on: '2027-12-31'});
  server.setError(
    'delete',
    TERMINATION_PATH,
    409,
    'membership_status_conflict',
  );

  await pressButton('Withdraw notice');

  expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
});

test('a suspended member can give notice but not request a change', async () => {
  await renderMembership({status: 'suspended'});

  expect(
    await screen.findByRole('button', {name: 'Give notice'}),
  ).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'Request a change'})).toBeNull();
});

test('the end date of an ended membership is not shown as a notice', async () => {
  await renderMembership({status: 'ended', ends_on: '2027-03-31'});

  expect(await screen.findByText('31 Mar 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Withdraw notice'})).toBeNull();
});
