import { fireEvent, render, screen } from '@testing-library/react-native';
import Button from './Button';

describe('Button', () => {
  test("ignores a second press while the first one's promise is pending", () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button title="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('tells screen readers that it is busy while loading', () => {
    render(<Button title="Save" isLoading />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });
});
