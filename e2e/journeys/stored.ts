import { SESSION_KIND_HEADER } from '@iep/domain';
import type { Person, World } from './person';

/** The person's first student as the server holds it, read through a sign-in of its own. */
export async function storedRecord({ api }: Pick<World, 'api'>, { email, emailedCode }: Person) {
  const post = async (path, body) => {
    const headers = { 'Content-Type': 'application/json', [SESSION_KIND_HEADER]: 'token' };
    return (await api(path, { method: 'POST', headers, body: JSON.stringify(body) })).json();
  };
  await post('/api/auth/code', { email });
  const { token } = await post('/api/auth/sign-in/code', { email, code: await emailedCode() });
  const get = async (path) => (await api(path, { headers: { Authorization: `Bearer ${token}` } })).json();
  const { students } = await get('/api/caseload');
  return get(`/api/students/${students[0].id}/changes`);
}
