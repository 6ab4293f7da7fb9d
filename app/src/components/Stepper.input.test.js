import { fireEvent, render, screen } from '@testing-library/react-native';
import Stepper from './Stepper';

describe('Stepper', () => {
  test.each([
    ['४', 4],
    ['1,000', 1000],
  ])('reads "%s" as %i', (text, expectedValue) => {
    const onChange = jest.fn();
    render(<Stepper label="Packs" value={1} max={5000} onChange={onChange} />);

    fireEvent.changeText(screen.getByLabelText('Packs'), text);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('clears a typed number below the minimum', () => {
    render(<Stepper label="Packs" value={1} min={1} max={5000} onChange={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('Packs'), '0');

    expect(screen.getByLabelText('Packs')).toHaveDisplayValue('');
  });
});
