import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { hideKeyboard, showKeyboard } from '../../test/keyboardActions';
import ModalLayer from './ModalLayer';

const Stack = createNativeStackNavigator();

function renderModalLayer() {
  const onClose = jest.fn();
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Modal">{() => <ModalLayer onClose={onClose} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { onClose };
}

function pressBackdrop() {
  fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));
}

describe('ModalLayer', () => {
  afterEach(hideKeyboard);

  test('closes on a tap outside', () => {
    const { onClose } = renderModalLayer();

    pressBackdrop();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes only the keyboard on a tap outside while that is open', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const { onClose } = renderModalLayer();
    showKeyboard(300);

    pressBackdrop();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });
});
