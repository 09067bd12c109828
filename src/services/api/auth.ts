import type { AxiosInstance } from 'axios';

import type { Schemas, User } from '@/types/records';

import { toApiResult, type ApiResult } from './result';

export type Session = Schemas['Session'];

/** A session, or the address that must confirm an emailed code first. */
export type GoogleSignInResponse = Session | Schemas['SignInCodeRequest'];

export function requestSignInCode(client: AxiosInstance, email: string): Promise<ApiResult<void>> {
  return toApiResult(client.post('/auth/code', { email }));
}

export function verifySignInCode(
  client: AxiosInstance,
  verification: Schemas['SignInCodeVerification'],
): Promise<ApiResult<Session>> {
  return toApiResult(client.post('/auth/verify', verification));
}

export function signInWithGoogle(
  client: AxiosInstance,
  request: Schemas['GoogleSignInRequest'],
): Promise<ApiResult<GoogleSignInResponse>> {
  return toApiResult(client.post('/auth/google', request));
}

export function deleteSession(client: AxiosInstance): Promise<ApiResult<void>> {
  return toApiResult(client.delete('/auth/session'));
}

export function getUser(client: AxiosInstance): Promise<ApiResult<User>> {
  return toApiResult(client.get('/me'));
}

export function updateTimeZone(client: AxiosInstance, timeZone: string): Promise<ApiResult<User>> {
  return toApiResult(client.patch('/me', { timeZone }));
}

export function deleteUser(client: AxiosInstance): Promise<ApiResult<void>> {
  return toApiResult(client.delete('/me'));
}
