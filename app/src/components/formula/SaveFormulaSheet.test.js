import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  findRequests,
  pressButton,
  pressControl,
  server,
  setOffline,
  typeText,
} from '../../../test/appHarness';
import { JOB_FIELD_LABEL, renderLiveFormula } from '../../../test/formulaActions';

const SAVED_MESSAGE = 'Added to Saved formulas';

describe('SaveFormulaSheet', () => {
  beforeEach(async () => {
    await renderLiveFormula();
    await pressControl('radio', '4 L');
    await pressButton('Save');
  });

  test('saves the chosen pack under the typed job', async () => {
    await typeText(JOB_FIELD_LABEL, ' Mrs Rao ');

    await pressButton('Save formula');

    await screen.findByText(SAVED_MESSAGE);
    expect(server.data.savedFormulas).toMatchObject([
      { label: 'Mrs Rao', recipe: { volumeMl: 4000 } },
    ]);
  });

  test('saves without a job', async () => {
    await pressButton('Save formula');

    await screen.findByText(SAVED_MESSAGE);
    expect(server.data.savedFormulas).toMatchObject([{ label: null }]);
  });

  test('shows the saved recipe when the formula changed before the save', async () => {
    server.data.formulas[0].lines[0].mlPerLitre = '20.0000';

    await pressButton('Save formula');

    expect(await screen.findByText('80.00 ml')).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Save formula' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText(SAVED_MESSAGE);
    expect(findRequests('POST /saved-formulas')).toHaveLength(1);
  });

  test('rejects a job of more than 200 characters', async () => {
    await typeText(JOB_FIELD_LABEL, 'a'.repeat(201));

    await pressButton('Save formula');

    expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('shows a failure and keeps the typed job', async () => {
    server.faults.dropNextResponse('POST /saved-formulas');
    await typeText(JOB_FIELD_LABEL, 'Mrs Rao');

    await pressButton('Save formula');

    await screen.findByText(/We couldn't reach Tintwell/);
    expect(screen.getByLabelText(JOB_FIELD_LABEL)).toHaveDisplayValue('Mrs Rao');
  });

  test('passes the typed job on to the tin label', async () => {
    await typeText(JOB_FIELD_LABEL, 'Mrs Rao');
    await pressButton('Close');

    await pressButton('Tin label');

    expect(screen.getByLabelText(JOB_FIELD_LABEL)).toHaveDisplayValue('Mrs Rao');
  });

  test('is disabled when the connection drops', async () => {
    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Save formula' })).toBeDisabled();
  });
});
