import { getServerHost, normalizeServerUrl } from './serverAddress';

test.each([
  ['nocturn.acme.test', 'https://nocturn.acme.test'],
  ['  HTTPS://Nocturn.Acme.test/ \n', 'https://nocturn.acme.test'],
  ['nocturn.acme.test:8443', 'https://nocturn.acme.test:8443'],
  ['acme.test/nocturn/', 'https://acme.test/nocturn'],
  ['https://acme.test/links/invitation/abc?x=1', 'https://acme.test'],
])('normalizes %j', (text, expectedUrl) => {
  expect(normalizeServerUrl(text, false)).toBe(expectedUrl);
});

test.each(['', 'two words', 'ftp://acme.test', 'ada@acme.test', 'https://'])('rejects %j', (text) => {
  expect(() => normalizeServerUrl(text, false)).toThrow('Enter an address such as');
});

test('rejects HTTP in a release build', () => {
  expect(() => normalizeServerUrl('http://acme.test', false)).toThrow('must start with https://');
});

test('accepts HTTP in a development build', () => {
  expect(normalizeServerUrl('http://acme.test:8080', true)).toBe('http://acme.test:8080');
});

test('names the real host of a disguised address', () => {
  expect(getServerHost('https://acme.test@other.test/')).toBe('other.test');
});
