import { parsePhoneNumber } from './phone-number';

it.each([
  [' 07700 900123 ', '07700900123'],
  ['+1 (202) 555-0123', '+12025550123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['(020) 7946.0123', '02079460123'],
  ['٠٧٧٠٠٩٠٠١٢٣', '07700900123'],
  ['\u202a+1\u00a0202\u2011555\u20110123\u202c', '+12025550123'],
])('parses %j as %s', (text, expected) => {
  expect(parsePhoneNumber(text)).toBe(expected);
});

it.each(['', '123', 'Maryam', '0770+0900123', '07700900123, 07700900124', '07700900123?body=hi'])(
  'rejects %j',
  (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  },
);
