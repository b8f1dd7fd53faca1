// A worker thread loads its file without the parent's TypeScript loader, so this is checked JavaScript.
import pdfmake from 'pdfmake';

/**
 * @param {import('./pdfLayout').PdfTask} task
 * @returns {Promise<Uint8Array>}
 */
export default function renderPdf({ definition, fonts, footerText, fontLayoutCache }) {
  const fontPaths = Object.values(fonts).flatMap((family) => [family.normal, family.bold]);
  pdfmake.setFonts(fonts);
  pdfmake.setLocalAccessPolicy((path) => fontPaths.includes(path));
  pdfmake.setUrlAccessPolicy(() => false);

  /**
   * Built here, because a function cannot be sent to a worker thread.
   * @type {import('pdfmake/interfaces').DynamicContent}
   */
  const footer = (pageNumber, pageCount) => ({
    style: 'footer',
    columns: [
      structuredClone(footerText),
      { text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right' },
    ],
  });
  return pdfmake.createPdf({ ...definition, footer }, { fontLayoutCache }).getBuffer();
}
