import {api} from './http/api';
import type {Schemas} from './http/apiTypes';
import {refreshAccessToken, startSession} from './http/authorization';
import {getSession} from './http/session';

export async function signInWithPassword(
  body: Schemas['LoginRequest'],
): Promise<void> {
  await startSession(await api.post('/auth/login', {body}));
}

export async function registerWithPassword(
  body: Schemas['RegisterRequest'],
): Promise<void> {
  await startSession(await api.post('/auth/register', {body}));
}

export async function registerWithCode(
  body: Schemas['CodeRegisterRequest'],
): Promise<void> {
  await startSession(await api.post('/auth/code/register', {body}));
}

export function requestCode(body: Schemas['CodeRequest']): Promise<void> {
  return api.post('/auth/code/request', {body});
}

export function verifyCode(body: Schemas['CodeVerifyRequest']) {
  return api.post('/auth/code/verify', {body});
}

export function confirmEmail(code: string): Promise<Schemas['UserResponse']> {
  return api.post('/me/email/confirm', {body: {code}});
}

/** The server revokes every earlier token, so the session continues with the returned ones. */
export async function changePassword(
  body: Schemas['PasswordChangeRequest'],
): Promise<void> {
  // A refresh during the change would be refused and sign out; a new access token needs none.
  await refreshAccessToken();
  await startSession(await api.put('/me/password', {body}));
}

/** Ends the session on the server, and with it the device's push registration. */
export async function revokeSession(): Promise<void> {
  const session = getSession();
  if (session !== null) {
    await api.post('/auth/logout', {
      body: {refresh_token: session.refreshToken},
    });
  }
}
