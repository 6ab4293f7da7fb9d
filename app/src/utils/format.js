const ML_PER_LITRE = 1000;

/** `company` is undefined until the account has loaded; amounts then have no currency symbol. */
export function createNumberFormatters({ locale = 'en', currency } = {}) {
  const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const currencyStyle = currency && { style: 'currency', currency };
  const currencyFormat = new Intl.NumberFormat(locale, { ...twoDecimals, ...currencyStyle });
  const decimalFormat = new Intl.NumberFormat(locale, twoDecimals);
  const numberFormat = new Intl.NumberFormat(locale);
  return {
    formatCurrency: (amount) => currencyFormat.format(Number(amount)),
    formatMl: (amount) => `${decimalFormat.format(Number(amount))} ml`,
    formatNumber: (number) => numberFormat.format(number),
    formatCount: (count, noun) => `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`,
  };
}

/** A no-break space keeps the unit on the number's line. */
export function formatVolume(volumeMl) {
  return volumeMl < ML_PER_LITRE ? `${volumeMl}\u00a0ml` : `${volumeMl / ML_PER_LITRE}\u00a0L`;
}

/** Joins the parts that are present: "Sea Mist · CO-214". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "14 Market Road, Pune 411002" */
export function formatAddress({ lines, city, postcode }) {
  return `${lines.replace(/,?\s*\n\s*/g, ', ')}, ${city} ${postcode}`;
}

/** The title of a cart or order line: "Interior Emulsion · 4 L". */
export function formatItemTitle({ productName, volumeMl }) {
  return joinDetails(productName, formatVolume(volumeMl));
}

/** The shade and base of a cart or order line: "Sea Mist CO-214 · Pastel base". */
export function formatItemDetails({ shadeName, shadeCode, baseName }) {
  return joinDetails([shadeName, shadeCode].filter(Boolean).join(' '), baseName);
}
