import { fireEvent, render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import RoomDrawing from './RoomDrawing';
import { ROOM_TEMPLATES } from './roomTemplates';

function renderDrawing(props) {
  render(<RoomDrawing roomId="living-room" {...props} />, { wrapper: GestureHandlerRootView });
}

async function tapDrawing({ layoutWidth, x, y }) {
  fireEvent(screen.getByTestId('room-tap-target'), 'layout', {
    nativeEvent: { layout: { width: layoutWidth } },
  });
  // GestureDetector defers the registration of re-rendered callbacks with setImmediate.
  await new Promise(setImmediate);
  fireGestureHandler(getByGestureTestId('room-tap'), [{ state: State.ACTIVE, x, y }]);
}

describe.each(ROOM_TEMPLATES)('$name', ({ id }) => {
  const zoneHexes = { walls: '#A9C7BF', trim: '#1F2A40', ceiling: '#E8DCC4' };

  test.each(Object.entries(zoneHexes))('fills the %s with exactly %s', (zone, hex) => {
    renderDrawing({ roomId: id, zoneHexes });

    const fills = screen.getAllByTestId(`zone-${zone}`).map((path) => path.props.fill.payload);
    expect(new Set(fills)).toEqual(new Set([processColor(hex)]));
  });
});

test('outlines only the highlighted zone', () => {
  renderDrawing({ highlightedZone: 'ceiling' });

  const outlineIds = screen.getAllByTestId(/^outline-/).map((path) => path.props.testID);
  expect(outlineIds).toEqual(['outline-ceiling']);
});

test('is one labelled image for screen readers', () => {
  renderDrawing({ accessibilityLabel: 'Living room in Sea Mist' });

  expect(screen.getByRole('image', { name: 'Living room in Sea Mist' })).toBeOnTheScreen();
});

test.each([
  [undefined, 1.2],
  [0.7, 0.7],
  [2, 2],
])('cropAspectRatio %s gives an aspect ratio of %s', (cropAspectRatio, expectedAspectRatio) => {
  renderDrawing({ cropAspectRatio, accessibilityLabel: 'Living room' });

  expect(screen.getByRole('image')).toHaveStyle({ aspectRatio: expectedAspectRatio });
});

describe('onZonePress', () => {
  test('receives the tapped zone at the rendered scale', async () => {
    const onZonePress = jest.fn();
    renderDrawing({ onZonePress });

    // The door is at (30, 160) in viewBox units.
    await tapDrawing({ layoutWidth: 720, x: 60, y: 320 });

    expect(onZonePress.mock.calls).toEqual([['trim']]);
  });

  test('accounts for the offset of a portrait crop', async () => {
    const onZonePress = jest.fn();
    renderDrawing({ onZonePress, cropAspectRatio: 0.7 });

    // Without the offset, this point is on the door.
    await tapDrawing({ layoutWidth: 210, x: 20, y: 120 });

    expect(onZonePress.mock.calls).toEqual([['walls']]);
  });

  test('accounts for the offset of a landscape crop', async () => {
    const onZonePress = jest.fn();
    renderDrawing({ roomId: 'house-front', onZonePress, cropAspectRatio: 3 });

    // Without the offset, this point is on the roof.
    await tapDrawing({ layoutWidth: 360, x: 240, y: 74 });

    expect(onZonePress.mock.calls).toEqual([['ceiling']]);
  });

  test('is not called for a tap on the floor', async () => {
    const onZonePress = jest.fn();
    renderDrawing({ onZonePress });

    await tapDrawing({ layoutWidth: 360, x: 320, y: 280 });

    expect(onZonePress).not.toHaveBeenCalled();
  });
});
