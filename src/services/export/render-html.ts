import { documentColors as colors, documentSizes as sizes, type PaperSize } from '@/theme/document';

import {
  type DocumentEntry,
  type DocumentMonth,
  fitPhoto,
  type LogDocument,
  type Photo,
} from './log-document';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; color: ${colors.text}; overflow-wrap: anywhere; font: ${sizes.body}pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
  h1, h2, h3, h4, p { margin: 0; }
  h1 { font-size: ${sizes.title}pt; line-height: 1.15; }
  h2 { margin-top: 24pt; font-size: ${sizes.partHeading}pt; }
  section + section { break-before: page; }
  section + section h2 { margin-top: 0; }
  h3 { font-size: ${sizes.monthHeading}pt; }
  h4 { font-size: ${sizes.entryHeading}pt; }
  .brand { color: ${colors.accentText}; font-size: ${sizes.caption}pt; font-weight: 700; letter-spacing: 2pt; text-transform: uppercase; }
  .secondary, th { color: ${colors.secondaryText}; font-weight: 400; }
  .statistics { display: flex; justify-content: space-between; margin-top: 14pt; padding: 10pt 0; border-top: 3pt solid ${colors.accent}; border-bottom: 0.5pt solid ${colors.rule}; }
  .statistics b { display: block; font-size: ${sizes.statistic}pt; }
  .heading { display: flex; justify-content: space-between; align-items: baseline; }
  .heading span { flex: none; margin-left: 12pt; }
  .month { margin-top: 16pt; padding-bottom: 3pt; border-bottom: 1.5pt solid ${colors.text}; }
  .opening, article, tr { break-inside: avoid; }
  article { padding: 8pt 0; border-bottom: 0.5pt solid ${colors.rule}; }
  .body { margin: 3pt 0; white-space: pre-wrap; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 0.5pt 0; text-align: left; vertical-align: top; }
  .taps { text-align: right; font-weight: 700; font-variant-numeric: tabular-nums; }
  img { margin: 6pt 6pt 0 0; border-radius: 4pt; vertical-align: top; }`;

const COLUMNS = `<colgroup>${[sizes.labelWidth, sizes.partnerWidth, sizes.beltWidth].map((width) => `<col style="width:${width}pt">`).join('')}<col></colgroup>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPhoto(photo: Photo): string {
  const { width, height } = fitPhoto(photo);
  return `<img alt="Notebook photo" style="width:${width}pt;height:${height}pt" src="data:image/jpeg;base64,${photo.base64}">`;
}

function renderEntry({ title, details, body, fields, rounds, photos }: DocumentEntry): string {
  const rows = [
    ...fields.map(
      ({ label, text }) =>
        `<tr><th>${escapeHtml(label)}</th><td colspan="3">${escapeHtml(text)}</td></tr>`,
    ),
    ...rounds.map(
      ({ partner, belt, taps }, index) =>
        `<tr><th>${index === 0 ? 'Rounds' : ''}</th><td>${escapeHtml(partner)}</td><td class="secondary">${escapeHtml(belt)}</td><td class="taps">${escapeHtml(taps)}</td></tr>`,
    ),
  ];
  return [
    `<article><div class="heading"><h4>${escapeHtml(title)}</h4><span class="secondary">${escapeHtml(details)}</span></div>`,
    body && `<p class="body">${escapeHtml(body)}</p>`,
    rows.length > 0 ? `<table>${COLUMNS}${rows.join('')}</table>` : '',
    ...photos.map(renderPhoto),
    '</article>',
  ].join('');
}

/** WebKit ignores `break-after: avoid`, so the headings share a block with the first entry. */
function renderMonth({ title, summary, entries }: DocumentMonth, partHeading: string): string {
  const [firstEntry = '', ...otherEntries] = entries.map(renderEntry);
  const heading = `<div class="heading month"><h3>${escapeHtml(title)}</h3><span class="secondary">${escapeHtml(summary)}</span></div>`;
  return `<div class="opening">${partHeading}${heading}${firstEntry}</div>${otherEntries.join('')}`;
}

/** `hasPageMargins` is false where the print renderer adds the margins itself. */
export function renderHtml(
  { title, subtitle, statistics, parts }: LogDocument,
  { paperSize, hasPageMargins }: { paperSize: PaperSize; hasPageMargins: boolean },
): string {
  const pageRule = `@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: ${sizes.pageMargin}pt; @bottom-right { content: counter(page); color: ${colors.secondaryText}; font: ${sizes.caption}pt Arial, sans-serif; } }`;
  const figures = statistics.map(
    ({ label, text }) =>
      `<p><b>${escapeHtml(text)}</b><span class="secondary">${escapeHtml(label)}</span></p>`,
  );
  const sections = parts.map((part) => {
    const months = part.months.map((month, index) =>
      renderMonth(month, index === 0 ? `<h2>${escapeHtml(part.title)}</h2>` : ''),
    );
    return `<section>${months.join('')}</section>`;
  });
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title><style>${hasPageMargins ? pageRule : ''}${STYLES}</style></head><body>
<p class="brand">Matside</p><h1>${escapeHtml(title)}</h1><p class="secondary">${escapeHtml(subtitle)}</p>
<div class="statistics">${figures.join('')}</div>${sections.join('')}</body></html>`;
}
