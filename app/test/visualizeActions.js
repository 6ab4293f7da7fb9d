import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the view, zone, side, room, deck or shade whose label starts with `name`. */
export async function selectOption(name) {
  const labelPattern = new RegExp(`^${name}(,|$)`);
  // A role query also matches text, which a comparison panel shares with its shade's swatch.
  const options = await screen.findAllByRole('radio', { name: labelPattern });
  const option = options.find(({ props }) => labelPattern.test(props.accessibilityLabel));
  await act(async () => fireEvent.press(option));
}

/** `label` is the room and its shades, as in "Living room, walls in Sea Mist". */
export function findRoom(label) {
  return screen.findByRole('image', { name: label });
}
