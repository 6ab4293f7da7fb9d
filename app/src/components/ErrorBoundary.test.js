import { fireEvent, render, screen } from '@testing-library/react-native';
import AppText from './AppText';
import ErrorBoundary from './ErrorBoundary';

function renderFailingApp() {
  const failure = { isActive: true };
  function FailingScreen() {
    if (failure.isActive) throw new Error('Render failure');
    return <AppText>Fan decks</AppText>;
  }
  render(
    <ErrorBoundary onClearCache={() => (failure.isActive = false)}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return failure;
}

// React logs the errors that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

describe('ErrorBoundary', () => {
  test('shows a recovery screen after a render error', () => {
    renderFailingApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('renders the app again on restart', () => {
    const failure = renderFailingApp();
    failure.isActive = false;

    fireEvent.press(screen.getByRole('button', { name: 'Restart Tintwell' }));

    expect(screen.getByText('Fan decks')).toBeOnTheScreen();
  });

  test('offers to clear the cache when a restart does not help', () => {
    renderFailingApp();
    fireEvent.press(screen.getByRole('button', { name: 'Restart Tintwell' }));

    fireEvent.press(screen.getByRole('button', { name: 'Clear offline data and restart' }));

    expect(screen.getByText('Fan decks')).toBeOnTheScreen();
  });
});
