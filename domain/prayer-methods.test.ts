import { CalculationMethod } from 'adhan';

import { buildMadhhabChanges, getDefaultCalcMethod } from './prayer-methods';
import { CALC_METHODS } from './prayer-settings';

it('offers every preset of adhan, and Jafari', () => {
  const presetNames = Object.keys(CalculationMethod).filter((name) => name !== 'Other');
  expect(new Set(CALC_METHODS)).toEqual(new Set([...presetNames, 'Jafari']));
});

it.each([
  ['sunni', 'GB', 'MuslimWorldLeague'],
  ['sunni', 'CA', 'NorthAmerica'],
  ['sunni', 'SA', 'UmmAlQura'],
  ['sunni', 'PK', 'Karachi'],
  ['sunni', 'IR', 'MuslimWorldLeague'],
  ['sunni', undefined, 'MuslimWorldLeague'],
  ['shia', 'SA', 'Jafari'],
  ['shia', 'IR', 'Tehran'],
] as const)('defaults a %s user in %s to %s', (madhhab, countryCode, expectedMethod) => {
  expect(getDefaultCalcMethod(madhhab, countryCode)).toBe(expectedMethod);
});

it('changes a default method together with the madhhab', () => {
  const changes = buildMadhhabChanges({ madhhab: 'shia', calcMethod: 'Jafari', countryCode: 'PK' }, 'sunni');

  expect(changes).toEqual({ madhhab: 'sunni', calcMethod: 'Karachi' });
});

it('keeps a method that the user chose when the madhhab changes', () => {
  const changes = buildMadhhabChanges({ madhhab: 'sunni', calcMethod: 'Tehran', countryCode: 'GB' }, 'shia');

  expect(changes).toEqual({ madhhab: 'shia' });
});
