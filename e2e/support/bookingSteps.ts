import type {Locator, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {addDays, getTodayInTimeZone} from '../../src/formatters/calendarDates';
import {type Account, connectApi, type SampleClub} from './devApi';

/**
 * In the sample club, 08:00, 12:00, 16:00 and 20:00 are free on every court,
 * and another member has booked 17:00.
 */
interface SlotAddress {
  resourceName: string;
  date: string;
  time: string;
}

export function getClubDate(dayOffset: number): string {
  return addDays(getTodayInTimeZone('Europe/Berlin'), dayOffset);
}

export async function selectDate(page: Page, date: string): Promise<void> {
  const dayAndMonth = new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  await page.getByRole('radio', {name: new RegExp(` ${dayAndMonth}$`)}).click();
}

export async function openBookingsTab(
  page: Page,
  date?: string,
): Promise<void> {
  await page.getByRole('tab', {name: 'Bookings'}).click();
  if (date !== undefined) {
    await selectDate(page, date);
  }
}

export function openTomorrowsAvailability(page: Page): Promise<void> {
  return openBookingsTab(page, getClubDate(1));
}

export async function openDayGrid(
  page: Page,
  resourceName: string,
  date: string,
): Promise<void> {
  await openBookingsTab(page, date);
  await page
    .getByRole('button', {name: new RegExp(`^${resourceName},`)})
    .click();
  await page.getByRole('heading', {name: 'Evening'}).waitFor();
}

export async function openMyBookings(page: Page): Promise<void> {
  await openBookingsTab(page);
  await page.getByRole('button', {name: 'My bookings', exact: true}).click();
}

export async function openConfirmSheet(
  page: Page,
  {resourceName, date, time}: SlotAddress,
): Promise<void> {
  await openBookingsTab(page, date);
  await page
    .getByRole('button', {name: `Book ${resourceName} at ${time}`})
    .click();
  await page.getByRole('radio', {name: 'You'}).waitFor();
}

export function getSheetButton(page: Page, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', {name, exact: true});
}

/** Books a slot for `account` through the API. Returns a function that cancels it. */
export async function createBooking(
  club: SampleClub,
  account: Account,
  {resourceName, date, time}: SlotAddress,
) {
  const api = await connectApi(account);
  const path = {club_id: club.club_id};
  const membership = await api.get('/clubs/{club_id}/membership', {path});
  const {items} = await api.get('/clubs/{club_id}/availability', {
    path,
    query: {date},
  });
  const day = items.find(item => item.resource.name === resourceName);
  const slot = day?.slots.find(({start}) => start.includes(`T${time}`));
  if (!day || !slot) {
    throw new Error(
      `resourceName=${resourceName} has no slot at date=${date} time=${time}`,
    );
  }

  const booking = await api.post('/clubs/{club_id}/bookings', {
    path,
    body: {
      resource_id: day.resource.id,
      start: slot.start,
      person_id: membership.person_id,
      expected_price_cents: day.resource.price_cents,
      request_id: randomUUID(),
    },
  });
  return () =>
    api.post('/clubs/{club_id}/bookings/{booking_id}/cancel', {
      path: {...path, booking_id: booking.id},
    });
}

/** Adds a court that never closes, and returns its slot that starts in about an hour. */
export async function createImminentSlot(
  club: SampleClub,
): Promise<SlotAddress> {
  const api = await connectApi(club.accounts.admin);
  const resource = await api.post('/clubs/{club_id}/admin/resources', {
    path: {club_id: club.club_id},
    body: {
      name: 'Indoor court',
      slot_minutes: 30,
      open_from: '00:00',
      open_to: '00:00',
      price_cents: 0,
      blocked: false,
    },
  });
  const days = await Promise.all(
    [getClubDate(0), getClubDate(1)].map(date =>
      api.get('/clubs/{club_id}/availability', {
        path: {club_id: club.club_id},
        query: {date},
      }),
    ),
  );
  const [, slot] = days
    .flatMap(day => day.items)
    .filter(item => item.resource.id === resource.id)
    .flatMap(item => item.slots.filter(({is_bookable}) => is_bookable));
  return {
    resourceName: resource.name,
    date: slot.start.slice(0, 10),
    time: slot.start.slice(11),
  };
}
