import { renderRoomSvg } from './renderRoomSvg';
import { findRoomTemplate } from './roomTemplates';

test('renders one path per shape of the room', () => {
  const markup = renderRoomSvg('kitchen');

  expect(markup.match(/<path /g)).toHaveLength(findRoomTemplate('kitchen').shapes.length);
});

test.each(['walls', 'trim', 'ceiling'])('fills the %s with the exact hex', (zone) => {
  const zoneShape = findRoomTemplate('study').shapes.find((shape) => shape.fill === zone);

  const markup = renderRoomSvg('study', { [zone]: '#C4785A' });

  expect(markup).toContain(`<path d="${zoneShape.d}" fill="#C4785A"`);
});

test('rejects a value that is not a hex colour', () => {
  expect(() => renderRoomSvg('study', { walls: '"><b>' })).toThrow(
    'zoneHexes.walls must have the format #RRGGBB',
  );
});
