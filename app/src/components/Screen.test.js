import { screen } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateTo, renderScreen } from '../../test/appHarness';
import { hideKeyboard, showKeyboard } from '../../test/keyboardActions';
import { spacing } from '../constants/theme';
import ProfileScreen from '../screens/ProfileScreen';
import ShopScreen from '../screens/ShopScreen';

const BOTTOM_INSET = 34;
const TAB_BAR_HEIGHT = 56 + BOTTOM_INSET;

/** `coveredHeight` is measured from the bottom of the window. */
function coverWithKeyboard(coveredHeight) {
  showKeyboard(Platform.OS === 'android' ? coveredHeight - BOTTOM_INSET : coveredHeight);
}

function getScreenPadding(screenType) {
  const { style } = screen.UNSAFE_getByType(screenType).findByType(View).props;
  return StyleSheet.flatten(style).paddingBottom;
}

function getContentPadding(screenType) {
  const { contentContainerStyle } = screen
    .UNSAFE_getByType(screenType)
    .findByType(ScrollView).props;
  return StyleSheet.flatten(contentContainerStyle).paddingBottom;
}

describe('Screen', () => {
  beforeEach(() => {
    useSafeAreaInsets.mockReturnValue({ top: 47, right: 0, bottom: BOTTOM_INSET, left: 0 });
  });

  afterEach(hideKeyboard);

  test('scrolls its content under the home bar and ends it clear of the bar', async () => {
    await renderScreen('Profile');

    expect(getScreenPadding(ProfileScreen)).toBe(0);
    expect(getContentPadding(ProfileScreen)).toBe(BOTTOM_INSET + spacing.lg);
  });

  test('ends at the top of the keyboard', async () => {
    await renderScreen('Profile');

    coverWithKeyboard(300);

    expect(getScreenPadding(ProfileScreen)).toBe(300);
  });

  test('subtracts the tab bar, which the keyboard covers', async () => {
    await renderScreen('Shop');

    coverWithKeyboard(300);

    expect(getScreenPadding(ShopScreen)).toBe(300 - TAB_BAR_HEIGHT);
  });

  test('closes the keyboard when another screen covers it', async () => {
    await renderScreen('Profile');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await navigateTo('AddressForm');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
