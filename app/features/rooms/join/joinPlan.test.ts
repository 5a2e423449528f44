import { planJoin } from './joinPlan';

const OWN_URL = 'https://example.com';
const OTHER_URL = 'https://lab.example.com';
const SIGNED_IN = {
  linkedServerUrl: null,
  accountServerUrl: OWN_URL,
  isSessionExpired: false,
  server: { defaultUrl: OWN_URL, allowsCleartext: false },
};

test.each([null, OWN_URL, 'https://EXAMPLE.com:443/'])(
  'a code for the server %s goes to the account’s server',
  (linkedServerUrl) => {
    expect(planJoin({ ...SIGNED_IN, linkedServerUrl })).toEqual({ step: 'join' });
  },
);

test.each([OWN_URL, null])(
  'another server needs consent when the account’s server is %s',
  (accountServerUrl) => {
    expect(planJoin({ ...SIGNED_IN, accountServerUrl, linkedServerUrl: OTHER_URL })).toEqual({
      step: 'signIn',
      serverUrl: OTHER_URL,
      isForeignServer: true,
    });
  },
);

test('the build’s own server needs only a sign-in', () => {
  expect(planJoin({ ...SIGNED_IN, accountServerUrl: null, linkedServerUrl: OWN_URL })).toEqual({
    step: 'signIn',
    serverUrl: OWN_URL,
    isForeignServer: false,
  });
});

test('an expired session signs in again', () => {
  expect(planJoin({ ...SIGNED_IN, isSessionExpired: true })).toMatchObject({
    step: 'signIn',
    serverUrl: OWN_URL,
  });
});

test.each([
  ['http://example.com', 'insecure'],
  ['https://example.com@lab.example.com', 'invalid'],
  ['file:///example', 'invalid'],
])('the server %s is refused as %s', (linkedServerUrl, problem) => {
  expect(planJoin({ ...SIGNED_IN, linkedServerUrl })).toEqual({ step: 'refuse', problem });
});
