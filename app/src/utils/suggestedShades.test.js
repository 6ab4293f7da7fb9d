import { suggestShades } from './suggestedShades';

const GREEN = { hex: '#A8C6BE', hasFormula: true };
const ORANGE = { hex: '#C57B5B', hasFormula: true };

test('suggests each nearest shade once, in palette order', () => {
  expect(suggestShades([ORANGE, GREEN])).toEqual([GREEN, ORANGE]);
});

test('omits a shade without a formula', () => {
  expect(suggestShades([{ ...GREEN, hasFormula: false }, ORANGE])).toEqual([ORANGE]);
});

test('suggests nothing from an empty catalogue', () => {
  expect(suggestShades([])).toEqual([]);
});
