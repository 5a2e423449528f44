import { getServerSettings } from './serverSettings';

test("a development build defaults to port 8000 on Metro's host, over plain HTTP", () => {
  expect(getServerSettings(undefined, '192.168.1.20:8081')).toEqual({
    defaultUrl: 'http://192.168.1.20:8000',
    allowsCleartext: true,
  });
});

test('a release build uses its configured server and refuses plain HTTP', () => {
  expect(getServerSettings('https://lab.example.com', undefined)).toEqual({
    defaultUrl: 'https://lab.example.com',
    allowsCleartext: false,
  });
});

test('a release build without a configured server offers none', () => {
  expect(getServerSettings('', undefined).defaultUrl).toBeNull();
});
