import { ticksOf } from '../Labels';
import { extremesOf, fitScale, freestCorner, labelLevel } from '../scale';

test.each([
  ['a near reference joins the scale', [10, 12], [8, 8], [4, 12], true],
  ['a far reference does not flatten the line', [100, null, 102], [8, 8, 8], [98, 102], false],
  ['a flat line sits in the middle', [5, 5], [], [4, 6], true],
])('%s', (_, values, reference, domain, referenceFits) => {
  expect(fitScale(values, reference, 0.5)).toEqual({ domain, referenceFits });
});

test('the high and the low are found across gaps, and a flat line has one label', () => {
  expect(extremesOf([3, null, 9, 1, 4]).map(({ index }) => index)).toEqual([2, 3]);
  expect(extremesOf([5, 5])).toHaveLength(1);
});

test('the legend stands where the line is not', () => {
  expect(freestCorner([[1, 1, 2, 9]], [0, 9])).toMatchObject({ side: 'left', above: true });
  expect(freestCorner([[1, 8, 8, 9]], [0, 9])).toMatchObject({ side: 'right', above: false });
});

test('the axis names both ends, repeats no name, and names fewer where they would touch', () => {
  const months = ['Oct', 'Oct', 'Oct', 'Nov', 'Nov', 'Dec', 'Dec'];
  const named = (width) => ticksOf(6, (index) => months[index], width).map(({ index }) => index);
  expect(named(342)).toEqual([0, 6, 4]);
  expect(named(100)).toEqual([0, 6, 3]);
});

test.each([
  [false, 97, 97],
  [false, 80, 100],
  [false, 103, 100],
  [true, 103, 103],
])('a label at 100 (above: %s) with the reference at %i stands at %i', (above, level, stands) => {
  expect(labelLevel({ value: 100, index: 1, above }, [level, level, level], 5)).toBe(stands);
});
