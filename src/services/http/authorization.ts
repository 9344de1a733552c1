import type {AxiosRequestConfig} from 'axios';

import type {Session} from '../../store/sessionStore';
import {ApiError} from '../ApiError';
import type {ResponseBody} from './apiTypes';
import {sendRequest} from './httpClient';
import {endSession, getSession, saveSession} from './session';

type SessionResponse = ResponseBody<'post', '/auth/refresh'>;

let pendingRefresh: Promise<void> | null = null;

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function getAccessToken(): string | null {
  return getSession()?.accessToken ?? null;
}

export function startSession(response: SessionResponse): Promise<void> {
  return saveSession({
    userId: response.user_id,
    accessToken: response.access_token,
    refreshToken: response.refresh_token,
  });
}

async function rotateTokens(session: Session): Promise<void> {
  const response = await sendRequest<SessionResponse>({
    method: 'post',
    url: '/auth/refresh',
    data: {refresh_token: session.refreshToken},
  }).catch(error => (isUnauthorized(error) ? null : Promise.reject(error)));

  // The user may have signed out, or in again, while the request was in flight.
  if (getSession() === session) {
    await (response === null ? endSession() : startSession(response));
  }
}

/**
 * Concurrent callers share one request. Resolves with null, signed out, if the
 * API rejects the refresh token. Any other failure rejects and keeps the session.
 */
export async function refreshAccessToken(): Promise<string | null> {
  const session = getSession();
  if (session !== null) {
    pendingRefresh ??= rotateTokens(session).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }
  return getAccessToken();
}

function requireSession(userId: string): Session {
  const session = getSession();
  if (session?.userId !== userId) {
    throw new ApiError(401, 'session_ended');
  }
  return session;
}

function addBearerToken(
  config: AxiosRequestConfig,
  {accessToken}: Session,
): AxiosRequestConfig {
  return {...config, headers: {Authorization: `Bearer ${accessToken}`}};
}

/** A 401 triggers one refresh and one repeat. */
async function sendWithRefresh<Body>(
  config: AxiosRequestConfig,
  session: Session,
): Promise<Body> {
  try {
    return await sendRequest(addBearerToken(config, session));
  } catch (error) {
    if (!isUnauthorized(error)) {
      throw error;
    }
    // A parallel request may have finished the refresh already.
    if (getSession() === session) {
      await refreshAccessToken();
    }
    return sendRequest(addBearerToken(config, requireSession(session.userId)));
  }
}

/** Sends the access token, if there is one. */
export async function sendAuthorizedRequest<Body>(
  config: AxiosRequestConfig,
): Promise<Body> {
  const session = getSession();
  if (session === null) {
    return sendRequest(config);
  }
  const body = await sendWithRefresh<Body>(config, session);
  // After a sign-out, the caller would store the user's data or tokens again.
  requireSession(session.userId);
  return body;
}
