const MAX_SHOWN_VALUE_LENGTH = 60;

function formatRowError({ rowNumber, heading, value, message }) {
  if (heading === undefined) return `Row ${rowNumber}: ${message}`;
  const isLong = value.length > MAX_SHOWN_VALUE_LENGTH;
  const shownValue = isLong ? `${value.slice(0, MAX_SHOWN_VALUE_LENGTH)}…` : value;
  // JSON escapes the control characters that a terminal would interpret.
  return `Row ${rowNumber}, column ${heading}, value ${JSON.stringify(shownValue)}: ${message}`;
}

function formatImportError(error) {
  return ['Nothing was imported.', error.message, ...error.rowErrors.map(formatRowError)].join(
    '\n',
  );
}

function formatSummary({ rowCount, counts, ignoredHeadings }, { isDryRun }) {
  const countLines = Object.entries(counts).map(
    ([label, { added, changed, unchanged }]) =>
      `${label}: ${added} added, ${changed} changed, ${unchanged} unchanged`,
  );
  const outcome = isDryRun ? 'Dry run: nothing was changed.' : 'Import complete.';
  const warnings = ignoredHeadings.map(
    (heading) => `Warning: unknown column ${JSON.stringify(heading)} was ignored.`,
  );
  return [`Rows read: ${rowCount}`, ...countLines, ...warnings, outcome].join('\n');
}

module.exports = { formatImportError, formatSummary };
