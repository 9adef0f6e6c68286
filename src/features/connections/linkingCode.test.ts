import { formatLinkingCode } from './linkingCode';

test.each([
  ['wdj', 'WDJ'],
  ['wdjbm', 'WDJB-M'],
  ['WDJB-', 'WDJB'],
  [' wdjb – mjht\n', 'WDJB-MJHT'],
  ['WDJB-MJHTX', 'WDJB-MJHT'],
])('formats %j as %j', (text, expected) => {
  expect(formatLinkingCode(text)).toBe(expected);
});
