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

describe('createTinLabel', () => {
  test.each([
    'Sea Mist',
    'CO-214',
    'Interior Emulsion',
    'Pastel base',
    '4 L',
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

  test('has a page of 4 × 6 inches', () => {
    expect(createLabel()).toMatchObject({ width: 4 * 72, height: 6 * 72 });
  });
});
