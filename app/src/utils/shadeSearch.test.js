import { parseHexSearch, searchShades } from './shadeSearch';

const SEA_MIST = { code: 'CO-214', name: 'Sea Mist', hex: '#A9C7BF' };
const CAFE_CREME = { code: 'EC-050', name: 'Café Crème', hex: '#D0BBA2' };
const TIDE_POOL = { code: 'CO-215', name: 'Tide Pool', hex: '#7FAAA0' };
const SHADES = [CAFE_CREME, TIDE_POOL, SEA_MIST];

describe('searchShades', () => {
  test.each([
    'CO-214',
    'co 214',
    'co214',
    ' Co – 214 ',
    '214',
    'SEA MIST',
    'sea-mist',
    'mist',
    'Sea Mist CO-214',
    'CO-214, Sea Mist',
  ])('finds Sea Mist by "%s"', (text) => {
    expect(searchShades(SHADES, text)).toEqual([SEA_MIST]);
  });

  test.each(['cafe creme', 'CAFÉ', 'créme'])('finds Café Crème by "%s"', (text) => {
    expect(searchShades(SHADES, text)).toEqual([CAFE_CREME]);
  });

  test('ranks an exact code, an exact name, a prefix and then other matches', () => {
    const infixMatch = { code: 'ECO-21', name: 'Moss' };
    const prefixMatch = { code: 'CO-210', name: 'First Frost' };
    const nameMatch = { code: 'HE-001', name: 'Co 21' };
    const codeMatch = { code: 'CO-21', name: 'Salt Air' };

    const results = searchShades([infixMatch, prefixMatch, nameMatch, codeMatch], 'co 21');

    expect(results).toEqual([codeMatch, nameMatch, prefixMatch, infixMatch]);
  });

  test('returns the same array for blank text', () => {
    expect(searchShades(SHADES, '  ')).toBe(SHADES);
  });

  test.each(['.*', '(', '\\'])('treats "%s" as plain text', (text) => {
    expect(searchShades(SHADES, text)).toEqual([]);
  });

  test.each(['#A9C7BF', 'a9c7bf'])(
    'lists the shades nearest to %s with their closeness',
    (text) => {
      expect(searchShades(SHADES, text)).toEqual([
        { ...SEA_MIST, closeness: 'Exact match' },
        { ...TIDE_POOL, closeness: 'Similar' },
        { ...CAFE_CREME, closeness: 'Not close' },
      ]);
    },
  );

  test.each(['ec1001', 'facade'])('prefers a code or name to the hex value "%s"', (text) => {
    const facade = { code: 'EC-1001', name: 'Façade', hex: '#555555' };

    expect(searchShades([...SHADES, facade], text)).toEqual([facade]);
  });

  test('reads a code with "#" as a hex value', () => {
    const facade = { code: 'EC-1001', name: 'Façade', hex: '#555555' };
    const chilli = { code: 'HE-001', name: 'Chilli', hex: '#EC1001' };

    expect(searchShades([facade, chilli], '#EC1001')[0].name).toBe('Chilli');
  });
});

describe('parseHexSearch', () => {
  test.each([
    ['a9c7bf', '#A9C7BF'],
    [' # a9 c7 bf ', '#A9C7BF'],
    ['#fa0', '#FA0'],
  ])('reads "%s" as %s', (text, expectedHex) => {
    expect(parseHexSearch(text)).toBe(expectedHex);
  });

  test.each(['214', '#', '#a9c7', '#a9c7bf0', '#a9c7bg'])('rejects "%s"', (text) => {
    expect(parseHexSearch(text)).toBeNull();
  });
});
