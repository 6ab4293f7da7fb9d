const { differenceCiede2000, lab65, nearest, oklch } = require('culori');

const { NAMES_BY_REFERENCE_HEX } = require('./shade-vocabulary');

// The asterisk stands for a one-word name from the vocabulary.
const TEMPLATES = {
  pale: 'Pale *, * Whisper, Soft *, Hint of *, Morning *, * Veil, Sheer *, * Tint, Gentle *',
  vivid: 'Festive *, * Glow, Fresh *, * Charm, Summer *, * Song, Wild *, * Dance, Bright *',
  muted: 'Dusty *, * Trail, Vintage *, * Dream, Quiet *, * Wash, Mellow *, * Tale, Winter *',
  dark: 'Deep *, * Shadow, Royal *, * Night, Dark *, * Velvet, Antique *, Evening *, Rich *',
};

const NAME_GROUPS = Object.entries(NAMES_BY_REFERENCE_HEX).map(([hex, names]) => ({
  color: lab65(hex),
  names: names.split(', '),
}));
const findNearestGroups = nearest(NAME_GROUPS, differenceCiede2000(), ({ color }) => color);

function selectTemplates(hex) {
  const { l: lightness, c: chroma } = oklch(hex);
  if (lightness < 0.52) return TEMPLATES.dark;
  if (chroma > 0.075) return TEMPLATES.vivid;
  return lightness > 0.78 ? TEMPLATES.pale : TEMPLATES.muted;
}

/** Lists the names that suit `hex`, unqualified names first. */
function listCandidateNames(hex) {
  const [{ names }] = findNearestGroups(lab65(hex));
  const nouns = names.filter((name) => !name.includes(' '));
  const templates = selectTemplates(hex).split(', ');
  // A noun's initial selects its first template, which varies the qualifiers within a strip.
  const qualifiedNames = templates.flatMap((_, offset) =>
    nouns.map((noun) =>
      templates[(offset + noun.charCodeAt(0)) % templates.length].replace('*', noun),
    ),
  );
  return [...names, ...qualifiedNames];
}

/** Returns a function that names a hex colour. It never repeats a name or one of `reservedNames`. */
function createNameGenerator(reservedNames) {
  const usedNames = new Set(reservedNames);
  return function generateName(hex) {
    const name = listCandidateNames(hex).find((candidate) => !usedNames.has(candidate));
    if (!name) throw new Error(`shade-vocabulary.js has no unused name near ${hex}`);
    usedNames.add(name);
    return name;
  };
}

module.exports = { createNameGenerator };
