import { normalizeDigits } from './digits';

describe('normalizeDigits', () => {
  test.each([
    ['Devanagari', '४०९'],
    ['Gujarati', '૪૦૯'],
    ['Malayalam', '൪൦൯'],
  ])('converts %s digits to ASCII', (script, text) => {
    expect(normalizeDigits(text)).toBe('409');
  });

  test('keeps letters and ASCII digits', () => {
    expect(normalizeDigits('12 लिटर')).toBe('12 लिटर');
  });
});
