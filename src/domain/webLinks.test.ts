import { completeWebUrl, getWebHost } from './webLinks';

test.each([
  ['parts.example/chain?size=520', 'https://parts.example/chain?size=520'],
  [' HTTP://parts.example ', 'http://parts.example'],
  ['parts.example:8443/a', 'https://parts.example:8443/a'],
])('completes %j to %s', (text, expected) => {
  expect(completeWebUrl(text)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  'ftp://parts.example',
  'mailto:sales@parts.example',
  'https://parts.example@other.example',
  'chain kit',
])('does not take %j as a web address', (text) => {
  expect(getWebHost(completeWebUrl(text))).toBeNull();
});

test('names a link by its host', () => {
  expect(getWebHost('https://www.Parts.example/chain')).toBe('parts.example');
});
