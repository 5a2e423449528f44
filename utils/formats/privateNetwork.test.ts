import { isSafeForAccountToken, isSafeForPairingToken } from './privateNetwork';

const ENCRYPTED_OR_LOOPBACK_URLS = [
  'https://viscope.example.com/workstation/',
  'http://localhost:8083/',
  'http://127.0.0.1:8000',
  'http://[::1]:8000',
];
const PRIVATE_URLS = [
  'http://10.1.2.3',
  'http://192.168.1.20:8000/workstation/',
  'http://172.31.0.2',
  'http://[fd12::1]:8000',
  'http://lab-pc',
  'http://lab-pc.local',
];
const PUBLIC_URLS = [
  'http://viscope.example.com/workstation/',
  'http://203.0.113.7',
  'http://172.32.0.1',
  'http://192.168.1.20.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost@example.com',
  'http://[2001:db8::1]',
];

describe('an account token', () => {
  it.each(ENCRYPTED_OR_LOOPBACK_URLS)('may be sent to %s', (url) => {
    expect(isSafeForAccountToken(url)).toBe(true);
  });

  it.each([...PRIVATE_URLS, ...PUBLIC_URLS])('may not be sent to %s', (url) => {
    expect(isSafeForAccountToken(url)).toBe(false);
  });
});

describe('a pairing token', () => {
  it.each([...ENCRYPTED_OR_LOOPBACK_URLS, ...PRIVATE_URLS])('may be sent to %s', (url) => {
    expect(isSafeForPairingToken(url)).toBe(true);
  });

  it.each(PUBLIC_URLS)('may not be sent to %s', (url) => {
    expect(isSafeForPairingToken(url)).toBe(false);
  });
});
