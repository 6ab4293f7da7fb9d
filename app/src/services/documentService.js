import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

// Reserved in file names or in file URIs.
const RESERVED_CHARACTERS = /[\s"#%*/:<>?[\\\]^`{|}]+/g;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;
// iOS rejects with this code when the user closes the print dialog.
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

function sanitizeFileName(fileName) {
  const characters = [...fileName.replace(RESERVED_CHARACTERS, ' ')];
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
}

/** Returns the URI of a PDF named `fileName`, which the recipient and the print queue show. */
async function createPdf({ html, fileName, width, height, margin }) {
  // iOS takes its margins from this option, and Android from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await Print.printToFileAsync({ html, width, height, margins });
  const namedFile = new File(Paths.cache, `${sanitizeFileName(fileName)}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

/** Both functions take the result of `createDocument`, and resolve if the user dismisses them. */
export function createDocumentService() {
  return {
    async printDocument(document) {
      const uri = await createPdf(document);
      try {
        await Print.printAsync({ uri });
      } catch (error) {
        if (error.code !== PRINT_DISMISSED_CODE) throw error;
      }
    },

    async shareDocument(document) {
      await Sharing.shareAsync(await createPdf(document), {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: document.fileName,
      });
    },
  };
}
