const { formatDay, getLocalTime, getPastTime } = require('../calendar');
const { getImageUrl } = require('../image-paths');
const { createId } = require('../rows');

function listAnnouncements(now) {
  return [
    {
      type: 'promotion',
      title: 'Season prices on 20 L packs',
      banner: 'Season prices',
      publishedAt: getPastTime(now, 0, '09:00'),
      paragraphs: [
        `Lower trade prices across the emulsion range until ${formatDay(now, 22)}.`,
        'The offer covers Ceiling White and every base of Interior Emulsion and Exterior Emulsion, tinted or untinted. The Shop already shows the lower prices, so there is no code to enter and no minimum order.',
        'Deep base sells out first. If you have a large site coming up, order early.',
      ],
    },
    {
      type: 'product',
      title: 'Earth and Clay fan deck is here',
      banner: 'Earth and Clay',
      publishedAt: getPastTime(now, 1, '11:30'),
      paragraphs: [
        '180 warm shades, ready to tint in every interior base.',
        'The deck runs from pale plaster and sandalwood to terracotta, ochre and teak. Every shade also comes in Exterior Emulsion and Texture Finish. For a living room, try Fired Clay EC-118 on the walls with Jasmine on the trim.',
        'Your sales officer will bring a printed deck for your counter on the next visit.',
      ],
    },
    {
      type: 'announcement',
      title: `Depot closed on ${formatDay(now, 17)}`,
      publishedAt: getPastTime(now, 7, '10:00'),
      paragraphs: [
        `Orders confirmed by noon on ${formatDay(now, 16)} leave the same day.`,
        `The Pune depot closes for one day for stocktaking. You can order in the app as usual, and deliveries start again on ${formatDay(now, 18)}.`,
      ],
    },
    {
      type: 'product',
      title: 'Wall Primer now comes in 20 L',
      publishedAt: getPastTime(now, 22, '10:30'),
      paragraphs: [
        'The larger pack is in the Shop from today.',
        'One bucket primes about 280 square metres of new plaster and costs less than two 10 L packs. The primer itself has not changed, and the smaller packs stay in the range.',
      ],
    },
    {
      type: 'promotion',
      title: 'New gifts for your points',
      banner: 'New gifts',
      publishedAt: getPastTime(now, 34, '12:00'),
      paragraphs: [
        'A work backpack, a site speaker and a tiffin carrier have joined Rewards.',
        'You earn one point for every ₹100 before tax, as soon as an order is delivered. Choose a gift in Rewards and we will send it with your next delivery.',
      ],
    },
    {
      type: 'announcement',
      title: 'Keep your tinting machine accurate',
      publishedAt: getPastTime(now, 49, '15:00'),
      paragraphs: [
        'Five minutes each morning prevents most shade complaints.',
        'Stir the colorants, purge the nozzles and wet the cap sponge before the first tint of the day. Top up any canister that is below a quarter full.',
        'Calibration is free twice a year. Call your sales office to book a visit.',
      ],
    },
    {
      type: 'product',
      title: 'Terrace Seal keeps the rain out',
      banner: 'Terrace Seal',
      publishedAt: getPastTime(now, 68, '09:30'),
      paragraphs: [
        'A fibre-reinforced roof coating that bridges hairline cracks, in 4, 10 and 20 L.',
        'Apply one thinned coat to a clean, dry terrace, then two full coats at right angles. Leave six hours between coats and carry each one up the parapet.',
      ],
    },
    {
      type: 'announcement',
      title: 'Daily deliveries to Pimpri-Chinchwad',
      publishedAt: getPastTime(now, 90, '16:00'),
      paragraphs: [
        'A second van now leaves the Pune depot every morning.',
        'It serves Pimpri, Chinchwad, Wakad and Hinjawadi. To have paint sent straight to a site, add the address to your profile and choose it in the cart.',
      ],
    },
    {
      type: 'promotion',
      title: 'Wood finishes week',
      publishedAt: getLocalTime(now, 12, '09:00'),
      paragraphs: [
        `Lower trade prices on varnish, melamine and sealer until ${formatDay(now, 19)}.`,
        'Every order of wood finishes comes with a set of sample panels for your counter.',
      ],
    },
    {
      type: 'announcement',
      title: 'Annual dealer meet in Lonavala',
      publishedAt: null,
      paragraphs: [
        'Join us for two days of new products, tinting workshops and the dealer awards.',
        'Each firm may bring two people. Give their names to your sales officer.',
      ],
    },
  ];
}

/** Returns the published announcements, newest first, then a scheduled one and a draft. */
function createAnnouncementRows(now) {
  return listAnnouncements(now).map(({ type, title, banner, publishedAt, paragraphs }, index) => ({
    id: createId('announcement', index),
    type,
    title,
    body: paragraphs.join('\n\n'),
    image_url: banner ? getImageUrl(banner, 'banner') : null,
    published_at: publishedAt,
    // Without pushed_at, the job worker would send a notification for each past announcement.
    pushed_at: publishedAt > now ? null : publishedAt,
  }));
}

module.exports = { createAnnouncementRows };
