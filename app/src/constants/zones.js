/** The paintable zones of every room, in display order. */
export const ZONE_LABELS = { walls: 'Walls', trim: 'Trim', ceiling: 'Ceiling' };

export const ZONES = Object.keys(ZONE_LABELS);

export const UNPAINTED_ZONE_HEXES = { walls: '#F3F1EB', trim: '#FCFBF8', ceiling: '#FAF9F5' };
