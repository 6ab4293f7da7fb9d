/** Stands in for the phone's print dialog and share sheet by opening the document in a new tab. */
export function createBrowserDocumentService() {
  async function openDocument({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  }

  return { printDocument: openDocument, shareDocument: openDocument };
}
