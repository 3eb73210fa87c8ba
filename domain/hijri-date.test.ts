import { getHijriDate, isInRamadan } from './hijri-date';
import { addLocalDays } from './local-date';

it('agrees with the Umm al-Qura calendar of ICU in every month of the table', () => {
  const formatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  for (let localDate = '2013-11-04'; localDate < '2077-11-17'; localDate = addLocalDays(localDate, 17)) {
    const [month, day, year] = formatter.format(new Date(localDate)).split(/\D+/).map(Number);
    expect(getHijriDate(localDate)).toEqual({ year, month, day });
  }
});

it('dates Ramadan 1448 from 8 February to 8 March 2027', () => {
  expect(['2027-02-07', '2027-02-08', '2027-03-08', '2027-03-09'].map(isInRamadan)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it.each(['1970-01-01', '2077-11-17'])('returns null for %s, which is outside the table', (localDate) => {
  expect(getHijriDate(localDate)).toBeNull();
});
