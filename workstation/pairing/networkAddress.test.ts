import { parseNetworkAddress } from './networkAddress';

const SERVER_URL = 'http://localhost:8000';

describe('parseNetworkAddress', () => {
  it.each([
    [' 192.168.1.20 ', 'http://192.168.1.20:8000'],
    ['Lab-PC.local:9000', 'http://lab-pc.local:9000'],
    ['https://lab.example.com/', 'https://lab.example.com'],
  ])('reads "%s" as %s', (text, url) => {
    expect(parseNetworkAddress(text, SERVER_URL)).toEqual({ url });
  });

  it.each([
    ['', 'invalid'],
    ['lab pc', 'invalid'],
    ['ftp://lab-pc', 'invalid'],
    ['192.168.1', 'invalid'],
    ['localhost', 'loopback'],
    ['203.0.113.7', 'insecure'],
  ])('refuses "%s" as %s', (text, problem) => {
    expect(parseNetworkAddress(text, SERVER_URL)).toEqual({ problem });
  });
});
