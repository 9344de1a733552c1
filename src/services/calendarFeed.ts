import {api} from './http/api';
import {resolveApiUrl} from './http/httpClient';

const FEED_PATH = '/clubs/{club_id}/calendar-feed';

/** Null while calendar sync is off. */
export async function getCalendarFeedUrl(
  clubId: string,
): Promise<string | null> {
  const feed = await api.get(FEED_PATH, {path: {club_id: clubId}});
  return feed.feed_url && resolveApiUrl(feed.feed_url);
}

/** Keeps an existing URL. */
export async function createCalendarFeedUrl(clubId: string): Promise<string> {
  const feed = await api.put(FEED_PATH, {path: {club_id: clubId}});
  if (feed.feed_url === null) {
    throw new Error(`PUT ${FEED_PATH} returned feed_url=null`);
  }
  return resolveApiUrl(feed.feed_url);
}

export function revokeCalendarFeedUrl(clubId: string): Promise<void> {
  return api.delete(FEED_PATH, {path: {club_id: clubId}});
}

export async function renewCalendarFeedUrl(clubId: string): Promise<void> {
  await revokeCalendarFeedUrl(clubId);
  await createCalendarFeedUrl(clubId);
}
