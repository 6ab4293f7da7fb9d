import { formatHex } from 'culori/fn';
import { convertHexToOklch } from './colorSpaces';
import { buildDeckMosaic } from './deckMosaic';

/** The distinct hues of the mosaic's middle row, to the nearest 10°. */
function listHues(previewHexes) {
  const [, middleRow] = buildDeckMosaic(previewHexes);
  return [...new Set(middleRow.map((hex) => Math.round(convertHexToOklch(hex).h / 10) * 10))];
}

function createHex(hue) {
  return formatHex({ mode: 'oklch', l: 0.7, c: 0.1, h: hue });
}

describe('buildDeckMosaic', () => {
  test('fills 3 rows of 9 from a single shade', () => {
    expect(buildDeckMosaic(['#a9c7bf'])).toEqual(Array(3).fill(Array(9).fill('#a9c7bf')));
  });

  test('orders rows from light to dark', () => {
    const rows = buildDeckMosaic(['#222222', '#eeeeee', '#888888']);

    expect(rows.map(([firstHex]) => firstHex)).toEqual(['#eeeeee', '#888888', '#222222']);
  });

  test('orders columns by hue', () => {
    expect(listHues([260, 20, 140].map(createHex))).toEqual([20, 140, 260]);
  });

  test('keeps a range of hues across 0° in one piece', () => {
    expect(listHues([10, 30, 340].map(createHex))).toEqual([340, 10, 30]);
  });

  test('takes no hue from a grey', () => {
    expect(listHues(['#ffffff', createHex(140), '#000000'])).toEqual([140]);
  });

  test('has no rows for an empty deck', () => {
    expect(buildDeckMosaic([])).toEqual([]);
  });
});
