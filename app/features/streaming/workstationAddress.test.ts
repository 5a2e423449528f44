import { parseWorkstationAddress } from './workstationAddress';

function parseServer(serverUrl: string) {
  return parseWorkstationAddress(`${serverUrl}/#pair=token`);
}

test.each([
  'http://10.1.2.3:8000',
  'http://172.16.0.1',
  'http://172.31.255.1',
  'http://192.168.1.20:8000',
  'http://127.0.0.1:8000',
  'http://localhost:8000',
  'http://lab-pc',
  'http://lab-pc.local:8000',
  'http://[fd12::1]:8000',
  'https://viscope.example.com/api',
])('accepts %s', (serverUrl) => {
  expect(parseServer(serverUrl)).toEqual({ serverUrl, pairingToken: 'token' });
});

test.each([
  'http://viscope.example.com',
  'http://172.32.0.1',
  'http://203.0.113.7',
  'http://3405803783',
  'http://10.1.2.3.example.com',
  'http://lab.local.example.com',
  'http://[2001:db8::1]',
  'http://[fd::1]',
])('refuses plain HTTP to the public host %s', (serverUrl) => {
  expect(parseServer(serverUrl)).toEqual({ problem: 'insecure' });
});

test.each(['', 'http://192.168.1.20:8000', 'ftp://lab-pc/#pair=token', 'http://10.0.0.1:99999/#pair=token'])(
  'refuses "%s" as invalid',
  (text) => {
    expect(parseWorkstationAddress(text)).toEqual({ problem: 'invalid' });
  },
);
