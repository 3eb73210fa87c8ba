import { getCityTable } from '@/data/cities';
import encodedCities from '@/data/cities.generated.json';

import { findNearestCity, formatCityLabel, searchCities } from './city-search';

const table = getCityTable();

it.each([
  ['Birmingham', 'Birmingham, UK'],
  ['\ufeff  BIRMINGHAM ,  united kingdom ', 'Birmingham, UK'],
  ['birmingham al', 'Birmingham, Alabama, US'],
  ['lon', 'London, UK'],
  ['London, Ontario', 'London, Ontario, Canada'],
  ['dearborn', 'Dearborn, Michigan, US'],
  ['mississauga', 'Mississauga, Ontario, Canada'],
  ['new york', 'New York City, New York, US'],
  ['washington dc', 'Washington, DC, US'],
  ['saint louis missouri', 'St. Louis, Missouri, US'],
  ['tromso', 'Tromsø, Norway'],
  ['Tromsø', 'Tromsø, Norway'],
  ['sao paulo', 'São Paulo, Brazil'],
  ['lodz', 'Łódź, Poland'],
  ["ta'if", 'Ta’if, Saudi Arabia'],
  ['Makkah', 'Makkah, Saudi Arabia'],
  ['Mecca', 'Makkah, Saudi Arabia'],
  ['مكه', 'Makkah, Saudi Arabia'],
  ['madinah', 'Madinah, Saudi Arabia'],
  ['najaf', 'Najaf, Iraq'],
  ['کَربلاء', 'Karbala, Iraq'],
  ['al quds', 'Al-Quds (Jerusalem), Palestine'],
])('ranks first for %j the city %s', (query, expectedLabel) => {
  expect(searchCities(table, query).map(formatCityLabel)[0]).toBe(expectedLabel);
});

it.each(['', '  ', '.*', '🕌', 'zzzzzz', 'london pakistan'])('finds no city for %j', (query) => {
  expect(searchCities(table, query)).toEqual([]);
});

it('finds no city for a pasted paragraph', () => {
  expect(searchCities(table, 'some long text '.repeat(10_000))).toEqual([]);
});

it("returns a city's position and time zone", () => {
  expect(searchCities(table, 'Dearborn')[0]).toMatchObject({
    lat: 42.32,
    lng: -83.18,
    tz: 'America/Detroit',
  });
});

it('distinguishes cities with the same name and region by a large city nearby', () => {
  const matches = searchCities(table, 'Aurangabad India');
  expect(matches.length).toBeGreaterThan(1);
  expect(new Set(matches.map(({ nearbyCityName }) => nearbyCityName)).size).toBe(matches.length);
});

it('names a position after its city, not its district', () => {
  expect(findNearestCity(table, { lat: 51.536, lng: -0.103 }).name).toBe('London');
});

it('finds the nearest city across the antimeridian', () => {
  expect(findNearestCity(table, { lat: -16.8, lng: -179.9 }).countryCode).toBe('FJ');
});

it('has a valid time zone for every city', () => {
  const timeZones = new Set(table.searchKeys.map((_, cityIndex) => table.getCity(cityIndex).tz));
  expect(() => timeZones.forEach((timeZone) => new Intl.DateTimeFormat('en', { timeZone }))).not.toThrow();
});

it('keeps the large columns in ASCII, which halves their size in Hermes bytecode', () => {
  const { searchKeys, names, numbers } = encodedCities;
  expect((searchKeys + names + numbers).match(/[^\n -~]/)).toBeNull();
});
