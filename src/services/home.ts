import {api} from './http/api';
import type {Schemas} from './http/apiTypes';

export type Home = Schemas['HomeResponse'];
export type OutstandingDues = Schemas['OutstandingDues'];

export function getHome(clubId: string): Promise<Home> {
  return api.get('/clubs/{club_id}/home', {path: {club_id: clubId}});
}
