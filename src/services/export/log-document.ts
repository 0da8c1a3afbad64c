import { getTechniqueName, type TechniqueCatalog } from '@/content/technique-catalog';
import type { ExportedSession } from '@/db/repositories/export';
import { groupItems } from '@/domain/collections';
import {
  formatBelt,
  formatCount,
  formatDate,
  formatHours,
  formatNumber,
  formatSessionTitle,
  formatTaps,
  formatTimeOfDay,
  TAG_ROLE_LABELS,
} from '@/domain/format';
import type { LocalDate } from '@/domain/local-date';
import type { Note } from '@/domain/records/note';
import { sumTaps } from '@/domain/records/round';
import { MAX_EFFORT, TAG_ROLES } from '@/domain/records/session';
import { documentSizes } from '@/theme/document';

// The content and wording of an exported document, which the PDF and Word renderers only lay out.

/** A JPEG and its size in pixels. */
export type Photo = { base64: string; width: number; height: number };

export type DocumentField = { label: string; text: string };

export type DocumentEntry = {
  title: string;
  details: string;
  body: string;
  fields: DocumentField[];
  rounds: { partner: string; belt: string; taps: string }[];
  photos: Photo[];
};

export type DocumentMonth = { title: string; summary: string; entries: DocumentEntry[] };

export type LogDocument = {
  title: string;
  subtitle: string;
  statistics: DocumentField[];
  parts: { title: string; months: DocumentMonth[] }[];
};

export type NoteWithPhotos = Note & { photos: Photo[] };

export type DocumentContext = {
  profileName: string;
  catalog: TechniqueCatalog;
  uses24HourClock: boolean;
};

/** Returns the size in points at which `photo` fits the document's photo box. */
export function fitPhoto({ width, height }: Photo): { width: number; height: number } {
  const scale = Math.min(documentSizes.photoWidth / width, documentSizes.photoHeight / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

function omitEmptyFields(fields: DocumentField[]): DocumentField[] {
  return fields.filter(({ text }) => text !== '');
}

function createSessionEntry(
  session: ExportedSession,
  { catalog, uses24HourClock }: DocumentContext,
): DocumentEntry {
  const tagFields = TAG_ROLES.map((role) => ({
    label: TAG_ROLE_LABELS[role],
    text: session.tags
      .filter((tag) => tag.role === role)
      .map(({ techniqueKey, occurrenceCount }) => {
        const name = getTechniqueName(catalog, techniqueKey);
        return occurrenceCount > 1 ? `${name} ×${occurrenceCount}` : name;
      })
      .join(', '),
  }));
  const heartRates = [
    session.heartRateAvg && `${session.heartRateAvg} bpm average`,
    session.heartRateMax && `${session.heartRateMax} bpm highest`,
  ];
  return {
    title: `${formatDate(session.date, 'EEE d MMM')}, ${formatSessionTitle(session)}`,
    details: `${formatTimeOfDay(session.startMinute, uses24HourClock)}, ${session.durationMin} min, effort ${session.effort} of ${MAX_EFFORT}`,
    body: session.notes.trim(),
    fields: omitEmptyFields([
      ...tagFields,
      { label: 'Heart rate', text: heartRates.filter(Boolean).join(', ') },
    ]),
    rounds: session.rounds.map((round) => ({
      partner: round.partnerName ?? 'Deleted partner',
      belt: `${formatBelt(round.partnerBelt)} belt`,
      taps: formatTaps(round),
    })),
    photos: [],
  };
}

function createNoteEntry(note: NoteWithPhotos, { catalog }: DocumentContext): DocumentEntry {
  const missingCount = note.photoKeys.length - note.photos.length;
  return {
    title: note.title || 'Untitled',
    details: formatDate(note.date, 'EEE d MMM'),
    body: note.body.trim(),
    fields: omitEmptyFields([
      {
        label: 'Technique',
        text: note.techniqueKey ? getTechniqueName(catalog, note.techniqueKey) : '',
      },
      { label: 'Tags', text: note.tags.join(', ') },
      {
        label: 'Photos',
        text: missingCount > 0 ? `${missingCount} not available on this device` : '',
      },
    ]),
    rounds: [],
    photos: note.photos,
  };
}

function groupByMonth<Item extends { date: LocalDate }>(
  items: readonly Item[],
): { title: string; monthItems: Item[] }[] {
  return [...groupItems(items, ({ date }) => date.slice(0, 7))].map(([month, monthItems]) => ({
    title: formatDate(`${month}-01`, 'MMMM yyyy'),
    monthItems,
  }));
}

function sumMinutes(sessions: readonly ExportedSession[]): number {
  return sessions.reduce((total, { durationMin }) => total + durationMin, 0);
}

function listStatistics(sessions: readonly ExportedSession[], noteCount: number): DocumentField[] {
  const record = sumTaps(sessions.flatMap(({ rounds }) => rounds));
  const statistics = [
    sessions.length > 0 && { label: 'Sessions', text: formatNumber(sessions.length) },
    sessions.length > 0 && { label: 'On the mat', text: formatHours(sumMinutes(sessions)) },
    record.roundCount > 0 && { label: 'Rounds', text: formatNumber(record.roundCount) },
    record.roundCount > 0 && { label: 'Taps given–received', text: formatTaps(record) },
    noteCount > 0 && { label: 'Notes', text: formatNumber(noteCount) },
  ];
  return statistics.filter((statistic) => statistic !== false);
}

function describePeriod(dates: LocalDate[]): string {
  const [firstDate, lastDate] = [dates.sort()[0], dates.at(-1)];
  const limits = [...new Set([firstDate, lastDate])].flatMap((date) => date ?? []);
  return limits.map((date) => formatDate(date, 'd MMMM yyyy')).join(' to ');
}

/** `sessions` and `notes` are in date order. */
export function createLogDocument(
  sessions: readonly ExportedSession[],
  notes: readonly NoteWithPhotos[],
  context: DocumentContext,
): LogDocument {
  const sessionMonths = groupByMonth(sessions).map(({ title, monthItems }) => ({
    title,
    summary: `${formatCount(monthItems.length, 'session')}, ${formatHours(sumMinutes(monthItems))}`,
    entries: monthItems.map((session) => createSessionEntry(session, context)),
  }));
  const noteMonths = groupByMonth(notes).map(({ title, monthItems }) => ({
    title,
    summary: formatCount(monthItems.length, 'note'),
    entries: monthItems.map((note) => createNoteEntry(note, context)),
  }));
  return {
    title: `${context.profileName}’s ${sessions.length > 0 ? 'training log' : 'notebook'}`,
    subtitle: describePeriod([...sessions, ...notes].map(({ date }) => date)),
    statistics: listStatistics(sessions, notes.length),
    parts: [
      { title: 'Sessions', months: sessionMonths },
      { title: 'Notebook', months: noteMonths },
    ].filter(({ months }) => months.length > 0),
  };
}
