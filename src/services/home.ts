import {api} from './api';
import type {Schemas} from './apiTypes';

export type Home = Schemas['HomeResponse'];
export type OutstandingDues = Schemas['OutstandingDues'];

export function getHome(clubId: string): Promise<Home> {
  return api.get('/clubs/{club_id}/home', {path: {club_id: clubId}});
}
