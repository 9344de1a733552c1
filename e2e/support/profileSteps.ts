import type {Page} from '@playwright/test';

import {type Account, connectApi, type SampleClub} from './devApi';

/** Opens the Profile tab, then presses each button in turn. */
export async function openProfile(
  page: Page,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await page.getByRole('tab', {name: 'Profile'}).click();
  for (const name of buttonNames) {
    await page.getByRole('button', {name}).click();
  }
}

export async function getMembership(club: SampleClub, account: Account) {
  const api = await connectApi(account);
  return api.get('/clubs/{club_id}/membership', {
    path: {club_id: club.club_id},
  });
}

export async function endMembership(
  club: SampleClub,
  account: Account,
): Promise<void> {
  const {id} = await getMembership(club, account);
  const adminApi = await connectApi(club.accounts.admin);
  await adminApi.post('/clubs/{club_id}/admin/members/{membership_id}/end', {
    path: {club_id: club.club_id, membership_id: id},
  });
}

/** Adds Nora Lindner to the member's family, approved with the number 00777. */
export async function createAdultDependant(club: SampleClub): Promise<void> {
  const memberApi = await connectApi(club.accounts.member);
  const adminApi = await connectApi(club.accounts.admin);
  const {membership} = await memberApi.post('/clubs/{club_id}/dependants', {
    path: {club_id: club.club_id},
    body: {
      first_name: 'Nora',
      last_name: 'Lindner',
      date_of_birth: '2006-03-01',
      relation: 'child',
    },
  });
  await adminApi.post(
    '/clubs/{club_id}/admin/applications/{membership_id}/approve',
    {
      path: {club_id: club.club_id, membership_id: membership.id},
      body: {number: '00777'},
    },
  );
}
