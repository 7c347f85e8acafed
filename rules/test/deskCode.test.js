import fc from 'fast-check';
import { readDeskCode, refuseDeskCode } from '../src/index.js';

const code = {
  tenantId: '0d9c5e0c-6f0b-4b54-9a43-0c4f6a1d2b01',
  deskBookingId: '7b1f3a52-2c8e-4d0a-8f65-93d1c7e4a602',
  nonce: 'kY3v-Qm_8sT1xWc0aB9dEg',
  expiry: '2027-01-08T09:01:00.000Z',
};
const seeded = { seed: 7, numRuns: 500 };

describe('reading a scanned text', () => {
  test('keeps the four fields and drops a smuggled tap time', () => {
    const text = JSON.stringify({ ...code, at: '2027-01-08T09:00:30Z' });
    expect(readDeskCode(text)).toEqual(code);
  });

  test.each([
    ['nothing', ''],
    ['a link', 'https://meet.example/abc'],
    ['a Wi-Fi code', 'WIFI:S:Guest;T:WPA;P:secret;;'],
    ['null', 'null'],
    ['a list', JSON.stringify([code])],
    ['month 13', JSON.stringify({ ...code, expiry: '2027-13-08T09:01:00Z' })],
    ['no offset', JSON.stringify({ ...code, expiry: '2027-01-08T09:01:00' })],
    ['deep nesting', '['.repeat(100_000)],
    ['padding', JSON.stringify({ ...code, padding: 'x'.repeat(1000) })],
  ])('%s is not a desk code', (_, text) => {
    expect(readDeskCode(text)).toBeNull();
  });

  test('generated text, and a code with a field replaced or cut short, is none', () => {
    const whole = JSON.stringify(code);
    const damaged = fc
      .tuple(fc.constantFrom(...Object.keys(code)), fc.jsonValue())
      .filter(
        ([field, value]) => field !== 'nonce' || typeof value !== 'string',
      )
      .map(([field, value]) => JSON.stringify({ ...code, [field]: value }));
    const cut = fc.nat(whole.length - 1).map(end => whole.slice(0, end));
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.json(), damaged, cut),
        text => expect(readDeskCode(text)).toBeNull(),
      ),
      seeded,
    );
  });
});

describe('refusing a code', () => {
  const expiry = Date.parse(code.expiry);
  const { tenantId } = code;

  test('it holds until its expiry and no longer', () => {
    expect(refuseDeskCode(code, { tenantId, at: expiry - 1 })).toBeNull();
    expect(refuseDeskCode(code, { tenantId, at: expiry })).toBe('code_expired');
  });

  test('another tenant is named before the expiry, since renewing would not help', () => {
    expect(
      refuseDeskCode(code, { tenantId: code.deskBookingId, at: expiry }),
    ).toBe('wrong_office');
  });
});
