import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

function postJson(path: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(`${server.url}${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
}

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.inbox.setRefusing(false));
afterAll(() => server.close());

test.each(['en', 'zh'])('a code that is mailed in %s signs the user in', async (language) => {
  const email = `student-${language}@example.com`;
  await postJson('/auth/code', { email, language });

  const response = await postJson('/auth/verify', { email, code: await server.readCode(email) });

  expect(await response.json()).toMatchObject({ user: { email } });
});

test('a refusal by the mail server is reported', async () => {
  server.inbox.setRefusing(true);

  const response = await postJson('/auth/code', { email: 'student@example.com' });

  expect(response.status).toBe(502);
  expect(await response.json()).toMatchObject({ code: 'mail_failed' });
});
