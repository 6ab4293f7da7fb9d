const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every interpolated value, except the output of `html` and
 * `trustMarkup`. Arrays are concatenated. As in JSX, null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}

/** Exempts `source` from escaping. Only for the app's own SVG and CSS, never for stored text. */
export function trustMarkup(source) {
  return new Markup(source);
}
