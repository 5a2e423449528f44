import { getProfileKey } from './profileKey';
import { parseServerUrl } from './serverUrl';

it.each([
  ['viscope.example.com', 'https://viscope.example.com'],
  [' HTTPS://Viscope.Example.com:443/ ', 'https://viscope.example.com'],
  ['example.com:8443/viscope/?x=1', 'https://example.com:8443/viscope'],
])('normalises "%s"', (text, url) => {
  expect(parseServerUrl(text, false)).toEqual({ url });
});

it.each(['', 'two words', 'ftp://example.com', 'https://school.example.com@example.org'])(
  'refuses "%s"',
  (text) => {
    expect(parseServerUrl(text, true)).toEqual({ problem: 'invalid' });
  },
);

it('allows plain HTTP only in a build that permits cleartext', () => {
  expect(parseServerUrl('http://example.com', false)).toEqual({ problem: 'insecure' });
  expect(parseServerUrl('http://example.com', true)).toEqual({ url: 'http://example.com' });
});

it('gives similar server addresses distinct profile keys that are valid path segments', () => {
  const serverUrls = ['https://example.com/a', 'https://example.com_a', 'https://example.com_2f_a'];

  const keys = serverUrls.map((serverUrl) => getProfileKey({ serverUrl, userId: 'user' }));

  expect(new Set(keys).size).toBe(serverUrls.length);
  expect(keys.join('')).toMatch(/^[\w.-]+$/);
});
