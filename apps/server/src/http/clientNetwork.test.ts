import { expect, it } from 'vitest';
import { getClientNetwork } from './clientNetwork';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['192.0.2.7:50123', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:DB8:0:5:a:b:c:d', '2001:db8:0:5::/64'],
  ['[2001:db8:0:5::1]:50123', '2001:db8:0:5::/64'],
  ['unknown', 'unknown'],
])('maps %s to %s', (ip, expectedNetwork) => {
  expect(getClientNetwork({ ip })).toBe(expectedNetwork);
});
