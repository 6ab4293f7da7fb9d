import { colors } from '../../constants/theme';
import { formatFullDate } from '../dates';
import { formatVolume } from '../format';
import { html } from './html';
import { PAGE_SIZES, createDocument } from './layout';

const STYLES = `
  body { line-height: 1.3; }
  .brand-strip { margin-bottom: 1em; }
  .shade { display: flex; align-items: center; gap: 1em; }
  .shade .swatch { width: 5.4em; height: 5.4em; }
  .shade-code { font-size: 1.4em; font-weight: 700; }
  dl { display: grid; grid-template-columns: 4.8em 1fr; gap: 0.3em 1em; margin: 1em 0; font-size: 1.1em; }
  dd { font-weight: 600; }
  th { border-bottom-color: ${colors.text}; }
  td { padding: 0.35em 0; }
  td strong { font-size: 1.45em; }
`;

const MAX_FONT_SIZE = 11.5;
const CHARACTERS_PER_ROW = 40;
// The fixed parts of the label in colorant rows, and the rows that fit at a font size of 1 point.
const FIXED_ROW_COUNT = 13;
const ROW_CAPACITY = 195;

/** In points. Many colorants or long texts get smaller type, so that they stay on one label. */
function calculateFontSize(colorantCount, texts) {
  const rowCount = FIXED_ROW_COUNT + colorantCount + texts.join('').length / CHARACTERS_PER_ROW;
  return Math.min(MAX_FONT_SIZE, ROW_CAPACITY / rowCount).toFixed(1);
}

/** A label without prices. `savedAt` marks a saved recipe, which may differ from today's formula. */
export function createTinLabel({ recipe, jobLabel, firmName, printedAt, savedAt, formatMl }) {
  const details = [
    ['Job', jobLabel],
    ['Product', recipe.productName],
    ['Base', recipe.baseName],
    ['Pack', formatVolume(recipe.volumeMl)],
    ['Date', formatFullDate(printedAt)],
    ['Recipe', savedAt && `As saved on ${formatFullDate(savedAt)}`],
  ].filter(([, value]) => value);

  const body = html`
    <section class="shade">
      <div class="swatch" style="background: ${recipe.shadeHex}"></div>
      <div>
        <h1>${recipe.shadeName}</h1>
        <p class="shade-code">${recipe.shadeCode}</p>
      </div>
    </section>
    <dl>
      ${details.map(
        ([name, value]) =>
          html`<dt class="muted">${name}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>
    <table>
      <tr>
        <th>Colorant</th>
        <th class="numeric">For one pack</th>
      </tr>
      ${recipe.lines.map(
        (line) =>
          html`<tr>
            <td><strong>${line.colorantCode}</strong>&ensp;${line.colorantName}</td>
            <td class="numeric"><strong>${formatMl(line.mlPerPack)}</strong></td>
          </tr>`,
      )}
    </table>
  `;
  const fontSize = calculateFontSize(recipe.lines.length, [
    recipe.shadeName,
    recipe.productName,
    jobLabel,
    firmName,
  ]);
  return createDocument({
    title: `Tin label ${recipe.shadeCode} ${recipe.shadeName}`,
    headerNote: firmName,
    body,
    styles: `${STYLES} body { font-size: ${fontSize}pt; }`,
    pageSize: PAGE_SIZES.label,
  });
}
