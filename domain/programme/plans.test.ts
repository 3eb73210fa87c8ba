import { normalizePlanField } from './plans';

it.each([
  ['trigger', '  If I can’t\n sleep ', 'I can’t sleep'],
  ['trigger', 'when the house is empty', 'the house is empty'],
  ['trigger', 'Iftar is over', 'Iftar is over'],
  ['trigger', 'If', ''],
  ['action', 'THEN, call Amina', 'call Amina'],
] as const)('normalises the %s %j to %j', (fieldName, text, expected) => {
  expect(normalizePlanField(fieldName, text)).toBe(expected);
});
