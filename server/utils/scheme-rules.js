const { createValidationError } = require('./errors');

/** Adds `shades` to the scheme: those of `existingShades` that it uses. */
function attachShades(scheme, existingShades) {
  const shadeIds = Object.values(scheme.zoneShades);
  return { ...scheme, shades: existingShades.filter((shade) => shadeIds.includes(shade.id)) };
}

function assertShadesExist(zoneShades, existingShades) {
  const errors = Object.entries(zoneShades)
    .filter(([, shadeId]) => !existingShades.some((shade) => shade.id === shadeId))
    .map(([zone]) => ({
      field: `zoneShades.${zone}`,
      message: `The shade on the ${zone} is no longer in the range. Choose another.`,
    }));
  if (errors.length > 0) throw createValidationError(errors);
}

module.exports = { attachShades, assertShadesExist };
