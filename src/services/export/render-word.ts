import {
  AlignmentType,
  BorderStyle,
  Document,
  Footer,
  HeadingLevel,
  type IBorderOptions,
  ImageRun,
  type IStylesOptions,
  LineRuleType,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TabStopType,
  TextRun,
  WidthType,
} from 'docx';

import { type ByteSource, createByteSource } from '@/domain/bytes';
import { documentColors as colors, documentSizes as sizes, type PaperSize } from '@/theme/document';

import {
  type DocumentEntry,
  type DocumentField,
  fitPhoto,
  type LogDocument,
  type Photo,
} from './log-document';

// Word measures lengths in twips, type in half points, borders in eighths and images in pixels.
const TWIPS_PER_POINT = 20;
const PIXELS_PER_POINT = 96 / 72;

/** XML 1.0 cannot hold these characters, and Word refuses a file that contains one. */
const INVALID_XML_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function toTwips(points: number): number {
  return Math.round(points * TWIPS_PER_POINT);
}

function cleanText(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, '');
}

function createBorder(color: string, points: number, space: number): IBorderOptions {
  return { style: BorderStyle.SINGLE, color, size: points * 8, space };
}

function createStyles(contentWidth: number): IStylesOptions {
  const rightTab = { type: TabStopType.RIGHT, position: toTwips(contentWidth) };
  const columnTabs = [0, sizes.partnerWidth].map((offset) => ({
    type: TabStopType.LEFT,
    position: toTwips(sizes.labelWidth + offset),
  }));
  const createBoldRun = (points: number): { bold: true; size: number; color: string } => ({
    bold: true,
    size: points * 2,
    color: colors.text,
  });
  return {
    default: {
      document: {
        run: { font: { ascii: 'Arial', hAnsi: 'Arial' }, size: sizes.body * 2, color: colors.text },
        paragraph: { spacing: { line: 276, lineRule: LineRuleType.AUTO } },
      },
      title: { run: createBoldRun(sizes.title) },
      heading1: {
        run: createBoldRun(sizes.partHeading),
        paragraph: { keepNext: true, outlineLevel: 0, spacing: { before: toTwips(20) } },
      },
      heading2: {
        run: createBoldRun(sizes.monthHeading),
        paragraph: {
          keepNext: true,
          outlineLevel: 1,
          tabStops: [rightTab],
          spacing: { before: toTwips(18) },
          border: { bottom: createBorder(colors.text, 1.5, 2) },
        },
      },
      heading3: {
        run: createBoldRun(sizes.entryHeading),
        paragraph: { tabStops: [rightTab], spacing: { before: toTwips(12), after: toTwips(2) } },
      },
    },
    characterStyles: [{ id: 'Secondary', name: 'Secondary', run: { color: colors.secondaryText } }],
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      {
        id: 'EntryText',
        name: 'Entry text',
        basedOn: 'Normal',
        paragraph: { spacing: { after: toTwips(3) } },
      },
      {
        id: 'EntryField',
        name: 'Entry field',
        basedOn: 'Normal',
        paragraph: {
          indent: { left: toTwips(sizes.labelWidth), hanging: toTwips(sizes.labelWidth) },
          tabStops: [...columnTabs, rightTab],
          keepLines: true,
        },
      },
    ],
  };
}

function createSecondaryRun(...children: (string | Tab)[]): TextRun {
  return new TextRun({ children, style: 'Secondary' });
}

/** The heading's own text, and `details` at the right margin. */
function createHeadingRuns(title: string, details: string): TextRun[] {
  const detailStyle = { style: 'Secondary', bold: false, size: sizes.body * 2 };
  return [
    new TextRun(cleanText(title)),
    new TextRun({ ...detailStyle, children: [new Tab(), details] }),
  ];
}

function createPhotoRuns(photo: Photo): (ImageRun | TextRun)[] {
  const { width, height } = fitPhoto(photo);
  const image = new ImageRun({
    type: 'jpg',
    data: `data:image/jpeg;base64,${photo.base64}`,
    transformation: { width: width * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT },
    altText: { name: 'Notebook photo', description: 'Notebook photo' },
  });
  return [image, new TextRun('  ')];
}

function createRoundRuns(
  { partner, belt, taps }: DocumentEntry['rounds'][number],
  index: number,
): TextRun[] {
  return [
    new TextRun({ break: index === 0 ? 0 : 1, text: cleanText(partner) }),
    createSecondaryRun(new Tab(), belt),
    new TextRun({ bold: true, children: [new Tab(), taps] }),
  ];
}

function createEntryParagraphs({
  title,
  details,
  body,
  fields,
  rounds,
  photos,
}: DocumentEntry): Paragraph[] {
  const lines = cleanText(body).split(/\r\n|\r|\n/);
  const contents = [
    body !== '' && {
      style: 'EntryText',
      children: lines.map((text, index) => new TextRun({ text, break: index === 0 ? 0 : 1 })),
    },
    ...fields.map(({ label, text }) => ({
      style: 'EntryField',
      children: [createSecondaryRun(label, new Tab()), new TextRun(cleanText(text))],
    })),
    rounds.length > 0 && {
      style: 'EntryField',
      children: [createSecondaryRun('Rounds', new Tab()), ...rounds.flatMap(createRoundRuns)],
    },
    photos.length > 0 && {
      spacing: { before: toTwips(6) },
      children: photos.flatMap(createPhotoRuns),
    },
  ].filter((content) => content !== false);
  const heading = { heading: HeadingLevel.HEADING_3, children: createHeadingRuns(title, details) };
  // `keepNext` on all but the last paragraph keeps an entry on one page.
  return [heading, ...contents].map(
    (options, index) => new Paragraph({ ...options, keepNext: index < contents.length }),
  );
}

function createStatisticsTable(statistics: readonly DocumentField[], contentWidth: number): Table {
  // The record of taps is about twice as wide as the other figures.
  const weights = statistics.map(({ label }) => Math.max(label.length, 11));
  const totalWeight = weights.reduce((total, weight) => total + weight, 0);
  const cells = statistics.map(
    ({ label, text }) =>
      new TableCell({
        margins: { top: toTwips(8), bottom: toTwips(8), left: 0, right: 0 },
        children: [
          new Paragraph({
            children: [new TextRun({ text, bold: true, size: sizes.statistic * 2 })],
          }),
          new Paragraph({ children: [createSecondaryRun(label)] }),
        ],
      }),
  );
  return new Table({
    width: { size: toTwips(contentWidth), type: WidthType.DXA },
    columnWidths: weights.map((weight) => toTwips((contentWidth * weight) / totalWeight)),
    borders: {
      ...TableBorders.NONE,
      top: createBorder(colors.accent, 3, 0),
      bottom: createBorder(colors.rule, 0.5, 0),
    },
    rows: [new TableRow({ children: cells })],
  });
}

function createPartParagraphs(
  { title, months }: LogDocument['parts'][number],
  index: number,
): Paragraph[] {
  return [
    new Paragraph({ heading: HeadingLevel.HEADING_1, text: title, pageBreakBefore: index > 0 }),
    ...months.flatMap((month) => [
      new Paragraph({
        heading: HeadingLevel.HEADING_2,
        children: createHeadingRuns(month.title, month.summary),
      }),
      ...month.entries.flatMap(createEntryParagraphs),
    ]),
  ];
}

export async function renderWord(
  { title, subtitle, statistics, parts }: LogDocument,
  paperSize: PaperSize,
): Promise<ByteSource> {
  const contentWidth = paperSize.width - 2 * sizes.pageMargin;
  const margin = toTwips(sizes.pageMargin);
  const brand = new TextRun({
    text: 'Matside',
    allCaps: true,
    bold: true,
    color: colors.accentText,
    size: sizes.caption * 2,
    characterSpacing: toTwips(2),
  });
  const pageNumber = new Paragraph({
    alignment: AlignmentType.RIGHT,
    children: [createSecondaryRun(PageNumber.CURRENT)],
  });
  const wordDocument = new Document({
    title: cleanText(title),
    creator: 'Matside',
    styles: createStyles(contentWidth),
    sections: [
      {
        properties: {
          page: {
            size: { width: toTwips(paperSize.width), height: toTwips(paperSize.height) },
            margin: {
              top: margin,
              right: margin,
              bottom: margin,
              left: margin,
              footer: margin / 2,
            },
          },
        },
        footers: { default: new Footer({ children: [pageNumber] }) },
        children: [
          new Paragraph({ children: [brand] }),
          new Paragraph({ heading: HeadingLevel.TITLE, text: cleanText(title) }),
          new Paragraph({
            spacing: { after: toTwips(12) },
            children: [createSecondaryRun(subtitle)],
          }),
          createStatisticsTable(statistics, contentWidth),
          ...parts.flatMap(createPartParagraphs),
        ],
      },
    ],
  });
  // `toBuffer` and `toBlob` fail on Hermes.
  return createByteSource(new Uint8Array(await Packer.toArrayBuffer(wordDocument)));
}
