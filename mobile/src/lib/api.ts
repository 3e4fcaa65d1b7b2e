import type { AxiosError, AxiosRequestConfig } from 'axios';
import type { LocalFile } from './files';
import { isSecureAddress } from '@pora/core/text/address';
import { DAY_MS } from '@pora/core/time/days';
import axios from 'axios';
import { Platform } from 'react-native';
import { formWith } from './files';
import { endSession } from './session';
import { values } from './storage/values';

/** The web app calls the server that served it, unless it was built for another. */
const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? window.location.origin : '');

export class InsecureServerError extends Error {}

export const api = axios.create({ baseURL: serverUrl, timeout: 15_000 });

function bearer(): string | undefined {
  const session = values.get('session');
  return session && `Bearer ${session.token}`;
}

api.interceptors.request.use((request) => {
  if (!isSecureAddress(serverUrl))
    throw new InsecureServerError(serverUrl);
  request.headers.Authorization = bearer();
  return request;
});

api.interceptors.response.use(undefined, async (error: AxiosError) => {
  const current = bearer();
  if (error.response?.status !== 401 || !error.config || !current)
    throw error;
  if (error.config.headers.Authorization !== current)
    return api.request(error.config);
  await endSession();
  throw error;
});

export async function refreshTokenDaily(): Promise<void> {
  const session = values.get('session');
  if (!session || Math.abs(Date.now() - session.issuedAt) < DAY_MS)
    return;
  const { data } = await api.post<{ token: string }>('/auth/refresh');
  if (values.get('session')?.token === session.token)
    values.set('session', { ...session, token: data.token, issuedAt: Date.now() });
}

export async function upload<Reply>(path: string, file: LocalFile, options: AxiosRequestConfig): Promise<Reply> {
  return (await api.postForm<Reply>(path, await formWith(file), options)).data;
}
