import { type DocumentExport, loadDocument, planDocuments } from './export-plan';
import { renderHtml } from './render-html';

/**
 * Opens the browser's print dialog, which saves the PDF. expo-print ignores its `html` on web and
 * prints the app's own page, so the document gets a frame of its own.
 */
export async function sharePdf(request: DocumentExport): Promise<void> {
  const years = (await planDocuments(request)).flat();
  const logDocument = await loadDocument(request, years);

  const frame = document.createElement('iframe');
  frame.title = request.baseName;
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = renderHtml(logDocument, { paperSize: request.paperSize, hasPageMargins: true });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
