import { parseNetworkAddress } from './networkAddress';

describe('parseNetworkAddress', () => {
  it.each([
    [' 192.168.1.20 ', 'http://192.168.1.20:8000'],
    ['lab-pc.local:9000', 'http://lab-pc.local:9000'],
    ['https://lab.example.com/', 'https://lab.example.com'],
    ['', null],
    ['lab pc', null],
    ['ftp://lab-pc', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseNetworkAddress(text, 'http://localhost:8000')).toBe(expected);
  });
});
