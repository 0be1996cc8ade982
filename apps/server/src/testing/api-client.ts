import { randomUUID } from 'node:crypto';
import { SESSION_KIND_HEADER } from '@iep/domain';

type HeaderValues = Record<string, string>;

export function apiClient(url: string, usualHeaders: HeaderValues = {}) {
  async function request(method: string, path: string, body?: unknown, headers?: HeaderValues) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...usualHeaders,
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const reply = text ? JSON.parse(text) : undefined;
    const { status } = response;
    /** "200", or for a refusal "400 invalid firstName". */
    const outcome = [status, reply?.error?.code, reply?.error?.field].filter(Boolean).join(' ');
    return { outcome, headers: response.headers, body: reply };
  }
  return {
    request,
    get: (path: string, headers?: HeaderValues) => request('GET', path, undefined, headers),
    put: (path: string, body: unknown, headers?: HeaderValues) => request('PUT', path, body, headers),
    post: (path: string, body: unknown, headers?: HeaderValues) => request('POST', path, body, headers),
    delete: (path: string, headers?: HeaderValues) => request('DELETE', path, undefined, headers),
  };
}

export const AS_TOKEN = { [SESSION_KIND_HEADER]: 'token' };

export const anEmail = () => `${randomUUID()}@school.example`;

export const withToken = (url: string, token: string) => apiClient(url, { Authorization: `Bearer ${token}` });

/** Signs in as a phone does. */
export async function redeemCode(url: string, email: string, code: string) {
  const { body } = await apiClient(url).post('/auth/sign-in/code', { email, code }, AS_TOKEN);
  return { ...withToken(url, body.token), id: body.account.id as string, email, token: body.token as string };
}

export type Person = Awaited<ReturnType<typeof redeemCode>>;

export async function signIn(
  server: { url: string; codeFor(email: string): Promise<string> },
  email = anEmail(),
) {
  await apiClient(server.url).post('/auth/code', { email });
  return redeemCode(server.url, email, await server.codeFor(email));
}
