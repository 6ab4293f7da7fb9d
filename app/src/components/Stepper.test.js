import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Stepper from './Stepper';

function ControlledStepper({ initialValue, onChange, ...stepperProps }) {
  const [value, setValue] = useState(initialValue);

  function handleChange(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }

  return (
    <Stepper label="Packs" max={999} value={value} onChange={handleChange} {...stepperProps} />
  );
}

function renderStepper(props) {
  const onChange = jest.fn();
  render(<ControlledStepper initialValue={1} onChange={onChange} {...props} />);
  return { onChange, input: screen.getByLabelText('Packs') };
}

describe('Stepper', () => {
  test('applies a typed number without a return key', () => {
    const { input, onChange } = renderStepper();

    fireEvent.changeText(input, '24');

    expect(onChange).toHaveBeenCalledWith(24);
  });

  test.each([
    ['४', 4],
    ['1,000', 1000],
  ])('reads "%s" as %i', (text, expectedValue) => {
    const { input, onChange } = renderStepper({ max: 5000 });

    fireEvent.changeText(input, text);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('clears a typed number below the minimum', () => {
    const { input } = renderStepper({ min: 1 });

    fireEvent.changeText(input, '0');

    expect(input).toHaveDisplayValue('');
  });

  test('limits a typed number to the maximum', () => {
    const { input } = renderStepper({ max: 999 });

    fireEvent.changeText(input, '1200');

    expect(input).toHaveDisplayValue('999');
  });

  test('returns to its value when the field is left empty', () => {
    const { input } = renderStepper({ initialValue: 4, min: 0 });

    fireEvent.changeText(input, '');
    fireEvent(input, 'blur');

    expect(input).toHaveDisplayValue('4');
  });

  test('does not read "1.5" as 15', () => {
    const { input } = renderStepper({ initialValue: 1 });

    for (const character of '.5') fireEvent.changeText(input, input.props.value + character);
    fireEvent(input, 'blur');

    expect(input).toHaveDisplayValue('1');
  });

  test('applies a typed zero on blur when zero is allowed', () => {
    const { input, onChange } = renderStepper({ initialValue: 4, min: 0 });

    fireEvent.changeText(input, '0');
    fireEvent(input, 'blur');

    expect(onChange.mock.calls).toEqual([[0]]);
  });

  test.each([
    ['Decrease Packs', 1],
    ['Increase Packs', 3],
  ])('disables "%s" at %i', (name, initialValue) => {
    renderStepper({ initialValue, min: 1, max: 3 });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('reports a press past the maximum when the caller explains the limit', () => {
    const onExceedMax = jest.fn();
    renderStepper({ initialValue: 3, max: 3, onExceedMax });

    fireEvent.press(screen.getByRole('button', { name: 'Increase Packs' }));

    expect(onExceedMax).toHaveBeenCalledTimes(1);
  });
});
