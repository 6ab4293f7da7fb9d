import { getContrastingColor } from './contrast';

test.each([
  ['#A9C7BF', 'black'],
  ['#C47A5A', 'black'],
  ['#34486B', 'textInverse'],
])('text on %s is %s', (hex, expected) => {
  expect(getContrastingColor(hex)).toBe(expected);
});
