import { createJoinLink, parseJoinCode, parseJoinLink } from './joinLink';

test.each(['K7M4QX', 'k7m4qx', ' k7m-4qx ', 'K7M 4QX', 'Ｋ７Ｍ４ＱＸ'])('"%s" is the code K7M4QX', (text) => {
  expect(parseJoinCode(text)).toBe('K7M4QX');
});

test.each(['', 'K7M4Q', 'K7M4QXA', 'K7M4Q!'])('"%s" is no code', (text) => {
  expect(parseJoinCode(text)).toBeNull();
});

test('a link inside an invitation gives its code and server', () => {
  const serverUrl = 'https://example.com:8443/lab&co';
  const invitation = `Join Bench 1:\n${createJoinLink('K7M4QX', serverUrl)} Thanks`;
  expect(parseJoinLink(invitation)).toEqual({ code: 'K7M4QX', serverUrl });
});

test.each([
  'K7M4QX',
  'https://example.com/join?code=K7M4QX',
  'viscope://join?code=1',
  'viscope://runs?code=K7M4QX',
])('"%s" is no join link', (text) => {
  expect(parseJoinLink(text)).toBeNull();
});
