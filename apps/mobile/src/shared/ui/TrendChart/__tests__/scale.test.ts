import { fitScale } from '../scale';

test.each([
  ['a near reference joins the scale', [10, 12], [8, 8], [4, 12], true],
  ['a far reference does not flatten the line', [100, null, 102], [8, 8, 8], [98, 102], false],
  ['a flat line sits in the middle', [5, 5], [], [4, 6], true],
])('%s', (_, values, reference, domain, referenceFits) => {
  expect(fitScale(values, reference, 0.5)).toEqual({ domain, referenceFits });
});
