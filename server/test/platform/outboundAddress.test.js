import fc from 'fast-check';
import { createAddressRule } from '../../src/platform/outboundAddress.js';

const judge = createAddressRule([]);

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '127.255.255.254',
  '169.254.10.10',
  '172.16.0.1',
  '172.31.255.255',
  '192.0.0.8',
  '192.168.1.1',
  '198.18.0.1',
  '224.0.0.1',
  '240.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  '::7f00:1',
  '::ffff:10.0.0.1',
  '::ffff:7f00:1',
  '64:ff9b::a00:1',
  '64:ff9b:1::1',
  '2001::1',
  '2001:db8::1',
  '2002:7f00:1::',
  'fd00::1',
  'fe80::1%eth0',
  'fec0::1',
  'ff02::1',
])('%s is private', ip => {
  expect(judge(ip, 'https:')).toBe('private');
  expect(judge(ip, 'http:')).toBe('private');
});

test.each(['11.0.0.1', '172.32.0.1', '2a00::1', '64:ff9b::b00:1'])(
  '%s is reached over https only',
  ip => {
    expect(judge(ip, 'https:')).toBe('allowed');
    expect(judge(ip, 'http:')).toBe('unencrypted');
  },
);

test('an allowed network opens that network alone, over http too', () => {
  const rule = createAddressRule(['10.1.0.0/16', 'fd00:1::/32']);
  expect(rule('10.1.255.255', 'http:')).toBe('allowed');
  expect(rule('::ffff:10.1.0.1', 'http:')).toBe('allowed');
  expect(rule('fd00:1::5', 'https:')).toBe('allowed');
  expect(rule('10.2.0.0', 'https:')).toBe('private');
  expect(rule('fd00:2::5', 'https:')).toBe('private');
  expect(rule('11.0.0.1', 'http:')).toBe('unencrypted');
});

test('writing an IPv4 address as IPv6 never changes the verdict', () => {
  fc.assert(
    fc.property(
      fc.ipV4(),
      fc.constantFrom('::ffff:', '64:ff9b::'),
      (ip, as) => {
        expect(judge(as + ip, 'https:')).toBe(judge(ip, 'https:'));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
