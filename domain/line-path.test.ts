import { buildLinePath } from './line-path';

it('joins adjacent points with a curve', () => {
  expect(
    buildLinePath([
      { x: 0, y: 4 },
      { x: 2, y: 8 },
    ]),
  ).toBe('M0 4C1 4 1 8 2 8');
});

it('draws nothing across a null point', () => {
  expect(buildLinePath([{ x: 2, y: 8 }, null, { x: 6, y: 1 }])).toBe('M2 8M6 1');
});
