import { type ByteProducer, type ByteSource, copyBytes } from '@/domain/bytes';
import { scaleProgress } from '@/domain/task-progress';
import type { PaperSize } from '@/theme/document';

import type { SharedFileOptions } from '../share-file';
import { type DocumentExport, loadDocument, planDocuments } from './export-plan';
import type { LogDocument } from './log-document';

export type DocumentFormat = {
  extension: string;
  mimeType: string;
  render: (logDocument: LogDocument, paperSize: PaperSize) => Promise<ByteSource>;
};

export const WORD_FORMAT: DocumentFormat = {
  extension: 'docx',
  mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  async render(logDocument, paperSize) {
    const { renderWord } = await import('./render-word');
    return renderWord(logDocument, paperSize);
  },
};

/** Returns one document, or for a long export a zip archive with one document per year. */
export async function createDocumentFile(
  request: DocumentExport,
  { extension, mimeType, render }: DocumentFormat,
): Promise<SharedFileOptions & { produce: ByteProducer }> {
  const { baseName, paperSize, reportProgress } = request;
  const plan = await planDocuments(request);

  const documents = plan.map((years, index) => {
    const report = scaleProgress(reportProgress, index / plan.length, (index + 1) / plan.length);
    const produce: ByteProducer = async (write) => {
      const loadRequest = { ...request, reportProgress: scaleProgress(report, 0, 0.5) };
      await copyBytes(await render(await loadDocument(loadRequest, years), paperSize), write);
      await report(1);
    };
    return { path: `${baseName}/matside-${years[0]}.${extension}`, produce };
  });

  const [firstDocument] = documents;
  if (firstDocument && documents.length === 1) {
    return { fileName: `${baseName}.${extension}`, mimeType, produce: firstDocument.produce };
  }
  const { writeZip } = await import('../zip-archive');
  return {
    fileName: `${baseName}.zip`,
    mimeType: 'application/zip',
    produce: (write) =>
      writeZip(write, async (addEntry) => {
        for (const { path, produce } of documents) {
          await addEntry(path, produce, { shouldCompress: false });
        }
      }),
  };
}
