import { isSafeForTokens } from './privateNetwork';

test.each([
  'https://viscope.example.com/workstation/',
  'http://localhost:8083/',
  'http://127.0.0.1:8000',
  'http://192.168.1.20:8000/workstation/',
  'http://172.31.0.2',
  'http://[fd12::1]:8000',
  'http://lab-pc.local',
])('allows tokens to %s', (url) => {
  expect(isSafeForTokens(url)).toBe(true);
});

test.each([
  'http://viscope.example.com/workstation/',
  'http://203.0.113.7',
  'http://172.32.0.1',
  'http://192.168.1.20.example.com',
  'http://localhost@example.com',
  'http://[2001:db8::1]',
])('refuses tokens to %s', (url) => {
  expect(isSafeForTokens(url)).toBe(false);
});
