import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createDocumentService } from './documentService';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = {
  html: '<p>Sea Mist</p>',
  fileName: 'Label',
  width: 288,
  height: 432,
  margin: 16,
};
const { printDocument, shareDocument } = createDocumentService();

function getSharedFile() {
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'generated.pdf');
    await file.write(html);
    return { uri: file.uri };
  });
});

describe('shareDocument', () => {
  test("renders the PDF at the document's page size", async () => {
    await shareDocument(DOCUMENT);

    expect(Print.printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Sea Mist</p>',
      width: 288,
      height: 432,
      margins: { top: 16, right: 16, bottom: 16, left: 16 },
    });
  });

  test.each([
    ['Tin label CO-214', 'Tin label CO-214.pdf'],
    ['Flat 2/B: 50% #1?', 'Flat 2 B 50 1.pdf'],
    ['a'.repeat(200), `${'a'.repeat(60)}.pdf`],
  ])('derives a valid file name from "%s"', async (fileName, expectedName) => {
    await shareDocument({ ...DOCUMENT, fileName });

    expect(getSharedFile().name).toBe(expectedName);
  });

  test('replaces an earlier PDF of the same name', async () => {
    await shareDocument(DOCUMENT);

    await shareDocument({ ...DOCUMENT, html: '<p>Turmeric</p>' });

    expect(await getSharedFile().text()).toBe('<p>Turmeric</p>');
  });
});

describe('printDocument', () => {
  test('prints the named PDF', async () => {
    await printDocument(DOCUMENT);

    expect(Print.printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\/Label\.pdf$/) });
  });

  test('resolves when the user dismisses the dialog', async () => {
    Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printDocument(DOCUMENT)).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(printDocument(DOCUMENT)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});
