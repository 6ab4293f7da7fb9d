import {
  convertSavedScheme,
  describeRemovedZones,
  describeZoneShade,
  getZoneShadeIds,
} from './schemes';

const SEA_MIST = { id: 'sea-mist', name: 'Sea Mist' };

test('getZoneShadeIds omits a cleared zone', () => {
  expect(getZoneShadeIds({ walls: SEA_MIST, trim: null })).toStrictEqual({ walls: 'sea-mist' });
});

test('convertSavedScheme separates existing shades from removed ones', () => {
  const savedScheme = { zoneShades: { walls: 'sea-mist', trim: 'removed' }, shades: [SEA_MIST] };

  expect(convertSavedScheme(savedScheme)).toEqual({
    shadesByZone: { walls: SEA_MIST },
    removedZones: ['trim'],
  });
});

test.each([
  ['walls', 'Sea Mist'],
  ['trim', 'Shade removed'],
  ['ceiling', 'Not painted'],
])('describeZoneShade describes the %s as "%s"', (zone, expectedText) => {
  const scheme = { shadesByZone: { walls: SEA_MIST }, removedZones: ['trim'] };

  expect(describeZoneShade(scheme, zone)).toBe(expectedText);
});

test.each([
  [['trim'], 'The shade on the trim is'],
  [['walls', 'trim'], 'The shades on the walls and trim are'],
  [['walls', 'trim', 'ceiling'], 'The shades on the walls, trim and ceiling are'],
])('describeRemovedZones names %j', (zones, expectedStart) => {
  expect(describeRemovedZones(zones)).toBe(`${expectedStart} no longer in the range.`);
});
