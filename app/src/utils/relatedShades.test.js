import { buildCoordinatedScheme, findSimilarShades } from './relatedShades';

const SEA_MIST = { id: 'sea-mist', hex: '#A9C7BF', hasFormula: true };
const SAGE = { id: 'sage', hex: '#829E96', hasFormula: true };
const PALE_GREEN = { id: 'pale-green', hex: '#E0EEEA', hasFormula: true };
const PALE_PINK = { id: 'pale-pink', hex: '#F6E7E8', hasFormula: true };
const WHITE = { id: 'white', hex: '#F8FAF9', hasFormula: true };
const SHADES = [SEA_MIST, SAGE, PALE_PINK, PALE_GREEN, WHITE];

describe('findSimilarShades', () => {
  const nearTwin = { id: 'near-twin', hex: '#A9C7BE', hasFormula: false };

  test('starts with the nearest other shade', () => {
    expect(findSimilarShades([...SHADES, nearTwin], SEA_MIST)[0].shade).toBe(nearTwin);
  });

  test('offers only shades with a formula for a shade without one', () => {
    const matches = findSimilarShades([nearTwin, SAGE], { ...SEA_MIST, hasFormula: false });

    expect(matches.map(({ shade }) => shade)).toEqual([SAGE]);
  });
});

describe('buildCoordinatedScheme', () => {
  test('gives mid-tone walls a pale trim of their hue and a near-white ceiling', () => {
    expect(buildCoordinatedScheme(SHADES, SEA_MIST)).toEqual({
      walls: SEA_MIST,
      trim: PALE_GREEN,
      ceiling: WHITE,
    });
  });

  test('gives pale walls a deeper trim', () => {
    expect(buildCoordinatedScheme(SHADES, PALE_GREEN).trim).toBe(SAGE);
  });

  test('builds a scheme for walls without a hue', () => {
    const black = { id: 'black', hex: '#000000', hasFormula: true };

    expect(buildCoordinatedScheme(SHADES, black).ceiling).toBe(WHITE);
  });

  test('uses only shades with a formula', () => {
    const shades = [{ ...PALE_GREEN, hasFormula: false }, PALE_PINK, WHITE];

    expect(buildCoordinatedScheme(shades, SEA_MIST).trim).toBe(PALE_PINK);
  });

  test('returns null without two other shades', () => {
    expect(buildCoordinatedScheme([SEA_MIST, WHITE], SEA_MIST)).toBeNull();
  });
});
