import { formatPairingAddress, parsePairingAddress } from './pairingAddress';

describe('parsePairingAddress', () => {
  it.each(['http://192.168.1.20:8000', 'https://lab.example.com/viscope'])(
    'reads back an address on %s',
    (serverUrl) => {
      const address = { serverUrl, pairingToken: 'Ab3-_x' };

      expect(parsePairingAddress(` ${formatPairingAddress(address)}\n`)).toEqual(address);
    },
  );

  it.each(['', 'https://example.com', 'ftp://example.com/#pair=abc', 'https://example.com/#pair='])(
    'refuses "%s"',
    (text) => {
      expect(parsePairingAddress(text)).toBeNull();
    },
  );
});
