import {api} from './http/api';
import type {ResponseBody} from './http/apiTypes';
import {resolveApiUrl} from './http/httpClient';

export type Club = ResponseBody<'get', '/clubs/{club_id}'>;
export type ClubSummary = ResponseBody<'get', '/clubs'>['items'][number];

export async function searchClubs(query: string): Promise<ClubSummary[]> {
  const {items} = await api.get('/clubs', {query: {query}});
  return items.map(resolveLogoUrl);
}

export async function listOwnClubs() {
  const {items} = await api.get('/me/clubs');
  return items.map(resolveLogoUrl);
}

export async function getClub(clubId: string): Promise<Club> {
  return resolveLogoUrl(
    await api.get('/clubs/{club_id}', {path: {club_id: clubId}}),
  );
}

function resolveLogoUrl<AnyClub extends {logo_url: string | null}>(
  club: AnyClub,
): AnyClub {
  return {...club, logo_url: club.logo_url && resolveApiUrl(club.logo_url)};
}
