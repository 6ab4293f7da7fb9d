import { colors, logoColors } from '../../constants/theme';
import { html, trustMarkup } from './html';

/** In points, 72 to the inch. `label` is the 4 × 6 inch stock of label printers. */
export const PAGE_SIZES = {
  a4: { width: 595, height: 842, margin: 40 },
  label: { width: 288, height: 432, margin: 16 },
};

function createBaseStyles({ width, height, margin }) {
  return `
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
      color: ${colors.text};
      overflow-wrap: anywhere;
    }
    @media screen { body { max-width: ${width}pt; margin: auto; padding: ${margin}pt; } }
    h1, .brand-name { font-family: Georgia, 'Noto Serif', serif; font-weight: 600; }
    h1 { font-size: 2.1em; line-height: 1.2; }
    h2 { margin: 1.6em 0 0.4em; font-size: 0.9em; color: ${colors.textMuted}; }
    table { width: 100%; border-collapse: collapse; }
    tr { break-inside: avoid; }
    th, td { padding: 0.55em 0; border-bottom: 1px solid ${colors.border}; text-align: left; }
    th { font-size: 0.85em; color: ${colors.textMuted}; }
    .numeric {
      padding-left: 1.2em;
      text-align: right;
      white-space: nowrap;
      font-variant-numeric: tabular-nums;
    }
    .muted { color: ${colors.textMuted}; }
    .swatch { flex: none; border-radius: 0.7em; border: 1px solid ${colors.swatchOutline}; }
    .brand { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; }
    .brand-name { flex: none; font-size: 1.5em; color: ${colors.primary}; }
    .brand-note { text-align: right; }
    .brand-strip { display: flex; height: 0.35em; margin: 0.4em 0 1.4em; }
    .brand-strip span { flex: 1; }
  `;
}

/**
 * Puts `body` (output of `html`) on a branded page and returns the argument of the document
 * service. `title` also names the PDF, `headerNote` stands opposite the brand, and `styles` is CSS.
 */
export function createDocument({ title, headerNote, body, styles = '', pageSize = PAGE_SIZES.a4 }) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(`<style>${createBaseStyles(pageSize)}${styles}</style>`)}
      </head>
      <body>
        <header class="brand">
          <span class="brand-name">Tintwell</span>
          <span class="brand-note muted">${headerNote}</span>
        </header>
        <div class="brand-strip">
          ${logoColors.map((color) => html`<span style="background: ${color}"></span>`)}
        </div>
        ${body}
      </body>
    </html>`;
  return { html: String(page), fileName: title, ...pageSize };
}
