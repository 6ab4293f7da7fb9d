import { fireEvent, screen } from '@testing-library/react-native';

const SHADE_LABEL_PATTERN = /, [A-Z]{2}-\d+/;

/** Types into the search field of the current screen. */
export function searchForShades(text) {
  fireEvent.changeText(screen.getByLabelText(/^Search every deck|^Code, name or hex$/), text);
}

/** The labels of the shades on the current screen, in order, as in "Sea Mist, CO-214". */
export function listShadeLabels() {
  return screen
    .queryAllByLabelText(SHADE_LABEL_PATTERN)
    .map((element) => element.props.accessibilityLabel);
}
