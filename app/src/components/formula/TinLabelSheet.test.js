import { screen } from '@testing-library/react-native';
import { phone, pressButton, typeText } from '../../../test/appHarness';
import { JOB_FIELD_LABEL, renderLiveFormula } from '../../../test/formulaActions';

function getPrintedHtml() {
  return phone.documentService.printDocument.mock.lastCall[0].html;
}

describe('TinLabelSheet', () => {
  beforeEach(async () => {
    await renderLiveFormula();
    await pressButton('Tin label');
  });

  test('prints the recipe with the typed job', async () => {
    await typeText(JOB_FIELD_LABEL, 'Mrs Rao');

    await pressButton('Print label');

    expect(getPrintedHtml()).toMatch(/Lakeview Paints.*Sea Mist.*Mrs Rao.*12\.00 ml/s);
  });

  test('prints no price', async () => {
    await pressButton('Print label');

    expect(getPrintedHtml()).not.toMatch(/₹|400\.00|39\.00/);
  });

  test("shares the label under the shade's name", async () => {
    await pressButton('Share');

    expect(phone.documentService.shareDocument).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Tin label CO-214 Sea Mist' }),
    );
  });

  test('ignores Share while the print dialog is opening', async () => {
    phone.documentService.printDocument.mockReturnValue(new Promise(() => {}));
    await pressButton('Print label');

    await pressButton('Share');

    expect(phone.documentService.shareDocument).not.toHaveBeenCalled();
  });

  test('says when printing fails', async () => {
    phone.documentService.printDocument.mockRejectedValue(new Error('print job failed'));

    await pressButton('Print label');

    expect(await screen.findByText("We couldn't print that. Please try again.")).toBeOnTheScreen();
  });
});
