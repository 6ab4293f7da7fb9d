import { createNumberFormatters } from '../format';
import { createTinLabel } from './tinLabel';

const RECIPE = {
  shadeCode: 'CO-214',
  shadeName: 'Sea Mist',
  shadeHex: '#A9C7BF',
  productName: 'Interior Emulsion',
  baseName: 'Pastel base',
  volumeMl: 4000,
  lines: [{ colorantCode: 'PG', colorantName: 'Phthalo green', mlPerPack: '48.00' }],
};

function createLabel(overrides) {
  const { formatMl } = createNumberFormatters();
  return createTinLabel({
    recipe: RECIPE,
    jobLabel: 'Mrs Rao',
    firmName: 'Lakeview Paints',
    printedAt: new Date(2026, 2, 12),
    formatMl,
    ...overrides,
  });
}

function getFontSize({ html }) {
  return Number(html.match(/body { font-size: ([\d.]+)pt/)[1]);
}

describe('createTinLabel', () => {
  test.each([
    'Sea Mist',
    'CO-214',
    'Interior Emulsion',
    'Pastel base',
    '4\u00a0L',
    'PG',
    '48.00 ml',
    'Mrs Rao',
    '12 Mar 2026',
    'Lakeview Paints',
  ])('shows %s', (text) => {
    expect(createLabel().html).toContain(`>${text}<`);
  });

  test('omits the job row without a job', () => {
    expect(createLabel({ jobLabel: '' }).html).not.toContain('>Job<');
  });

  test('keeps markup in names as text', () => {
    const markup = '<img src=x>';
    const recipe = { ...RECIPE, shadeName: markup, productName: markup };

    expect(createLabel({ recipe, jobLabel: markup, firmName: markup }).html).not.toContain('<img');
  });

  test('uses smaller type for a long job', () => {
    const longLabel = createLabel({ jobLabel: 'a'.repeat(200) });

    expect(getFontSize(longLabel)).toBeLessThan(getFontSize(createLabel()));
  });

  test('has a page of 4 × 6 inches', () => {
    expect(createLabel()).toMatchObject({ width: 4 * 72, height: 6 * 72 });
  });
});
