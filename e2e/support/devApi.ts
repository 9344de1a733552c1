import {expect} from '@playwright/test';
import axios, {type AxiosRequestConfig} from 'axios';

import {createApi} from '../../src/services/http/createApi';
import {API_URL} from './environment';

export interface Account {
  email: string;
  password: string;
}

export interface SampleClub {
  club_id: string;
  name: string;
  accounts: Record<
    'member' | 'second_member' | 'pending' | 'suspended' | 'admin',
    Account
  >;
}

interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

/** For the `/dev` routes and for uploads, which the typed client does not cover. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
): Promise<Body> {
  const {status, data} = await axios.request({
    ...config,
    baseURL: API_URL,
    proxy: false,
    validateStatus: null,
    // The server closes idle connections, which would race with their reuse.
    headers: {Connection: 'close', ...config.headers},
  });
  if (status >= 400) {
    throw new Error(
      `${config.method} ${config.url} failed with status=${status}: ${JSON.stringify(data)}`,
    );
  }
  return data;
}

const publicApi = createApi(sendRequest);

export function createSession(account: Account) {
  return publicApi.post('/auth/login', {body: account});
}

/** The app's typed API client, signed in as `account`. */
export async function connectApi(account: Account) {
  const session = await createSession(account);
  const headers = {Authorization: `Bearer ${session.access_token}`};
  return createApi(config => sendRequest({...config, headers}));
}

/** A fully seeded copy of the main club, with accounts of its own. */
export function createSampleClub(name?: string): Promise<SampleClub> {
  return sendRequest({method: 'post', url: '/dev/sample-clubs', data: {name}});
}

/** Newest first. */
export async function listMail(recipient: string): Promise<Mail[]> {
  const {items} = await sendRequest<{items: Mail[]}>({
    url: '/dev/mail',
    params: {recipient},
  });
  return items;
}

/** Returns the six-digit code of the newest mail that has one. */
export async function waitForMailCode(recipient: string): Promise<string> {
  const findCode = async () => {
    const bodies = (await listMail(recipient)).map(mail => mail.body);
    return bodies.join('\n').match(/\b\d{6}\b/)?.[0] ?? '';
  };
  await expect.poll(findCode).not.toBe('');
  return findCode();
}
