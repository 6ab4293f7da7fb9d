const { saveFormula } = require('../../../server/services/saved-formulas');
const { getPastTime } = require('../calendar');
const { getShadeId } = require('../catalogue/shades');
const { createId, insertRows } = require('../rows');
const { DEALER_ACCOUNT } = require('./accounts');
const { findItem } = require('./find-item');

const REVISED_SHADE_CODE = 'HE-063';

// Days ago, range, pack size in litres, shade code and label.
const SAVED_FORMULAS = [
  [1, 'Interior Emulsion', 4, 'CO-214', 'Mrs Kulkarni, bedroom'],
  [2, 'Exterior Emulsion', 20, 'EC-118', 'Joshi bungalow, front wall'],
  [6, 'Silk Emulsion', 4, 'HE-034', 'Mehta villa, dining room'],
  [15, 'Interior Emulsion', 20, 'WN-021', 'Orchid Heights, all flats'],
  [27, 'Interior Emulsion', 10, REVISED_SHADE_CODE, 'Hotel Sahyadri, lobby'],
  [44, 'Gloss Enamel', 1, 'HE-077', null],
];

// Days ago, name, room, and the shade codes of the walls, trim and ceiling.
const SAVED_SCHEMES = [
  [1, 'Mrs Kulkarni', 'bedroom', 'CO-214', 'WN-002', 'WN-001'],
  [3, 'Joshi bungalow', 'house-front', 'EC-118', 'WN-002', 'WN-021'],
  [6, 'Mehta villa', 'dining-room', 'HE-034', 'HE-077', 'WN-001'],
  [18, 'Orchid Heights show flat', 'living-room', 'WN-021', 'CO-252', 'WN-001'],
];

async function insertSavedFormulas(client, catalogue, now) {
  for (const [daysAgo, rangeName, litres, shadeCode, label] of SAVED_FORMULAS) {
    const item = findItem(catalogue, { rangeName, litres, shadeCode });
    const { id } = await saveFormula(client, DEALER_ACCOUNT.id, { ...item, label });
    const createdAt = getPastTime(now, daysAgo, '12:40');
    await client.query('UPDATE saved_formulas SET created_at = $2 WHERE id = $1', [id, createdAt]);
  }
  // A revision after the save makes the app show that saved formula as changed.
  await client.query(
    'UPDATE formula_lines SET ml_per_litre = round(ml_per_litre * 1.08, 1) WHERE shade_id = $1',
    [getShadeId(REVISED_SHADE_CODE)],
  );
}

async function insertSavedSchemes(client, now) {
  const rows = SAVED_SCHEMES.map(([daysAgo, name, roomTemplate, ...shadeCodes]) => {
    const [walls, trim, ceiling] = shadeCodes.map(getShadeId);
    return {
      id: createId('scheme', name),
      account_id: DEALER_ACCOUNT.id,
      name,
      room_template: roomTemplate,
      zone_shades: { walls, trim, ceiling },
      created_at: getPastTime(now, daysAgo, '12:25'),
    };
  });
  await insertRows(client, 'saved_schemes', rows);
}

module.exports = { insertSavedFormulas, insertSavedSchemes };
