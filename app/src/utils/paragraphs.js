/** Splits plain text at blank lines. Single line breaks stay inside their paragraph. */
export function splitParagraphs(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}
