import { classifyBirthYear, parseBirthYear } from './age-gate';

it.each(['1995', ' 1995 ', '١٩٩٥', '۱۹۹۵'])('reads %j as 1995', (text) => {
  expect(parseBirthYear(text, 2027)).toBe(1995);
});

it.each(['', '95', '1899', '2028', '19 95', '2e03', '1995.0'])('refuses %j as a birth year', (text) => {
  expect(parseBirthYear(text, 2027)).toBeNull();
});

it.each([
  [2008, 'adult'],
  [2009, 'dependsOnBirthday'],
  [2010, 'minor'],
])('classifies %d as %s in 2027', (birthYear, expected) => {
  expect(classifyBirthYear(birthYear, 2027)).toBe(expected);
});
