import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createByteSource } from '@/domain/bytes';
import { documentSizes } from '@/theme/document';

import { shareBytes } from '../share-file';
import { createDocumentFile, type DocumentFormat } from './document-file';
import type { DocumentExport } from './export-plan';
import { renderHtml } from './render-html';

const { pageMargin } = documentSizes;

const PDF_FORMAT: DocumentFormat = {
  extension: 'pdf',
  mimeType: 'application/pdf',
  async render(logDocument, paperSize) {
    // iOS takes the margins from `margins`, and Android only from the `@page` rule.
    const { uri } = await printToFileAsync({
      html: renderHtml(logDocument, { paperSize, hasPageMargins: Platform.OS !== 'ios' }),
      ...paperSize,
      margins: { top: pageMargin, right: pageMargin, bottom: pageMargin, left: pageMargin },
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return createByteSource(bytes);
  },
};

export async function sharePdf(request: DocumentExport): Promise<void> {
  const { produce, ...options } = await createDocumentFile(request, PDF_FORMAT);
  await shareBytes(produce, options);
}
