import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BELTS } from '@/domain/belt';
import { MATCH_RESULTS } from '@/domain/records/competition';
import type { GamePlanEdge, GamePlanNode } from '@/domain/records/game-plan';
import { BODY_REGIONS, INJURY_STATUSES, type InjuryCheckIn } from '@/domain/records/injury';
import { ISSUE_STATUSES } from '@/domain/records/issue';
import {
  SESSION_FORMATS,
  SESSION_KINDS,
  SESSION_SOURCES,
  TAG_ROLES,
} from '@/domain/records/session';
import { VIDEO_KINDS } from '@/domain/records/video-link';
import { TECHNIQUE_CATEGORIES } from '@/domain/technique';

// These tables hold live records only; a deleted record moves to `tombstones`. They have no
// foreign keys because sync delivers records in any order: queries join a child to its parent,
// which hides the children of a deleted record.

const versionColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  updatedBy: text().notNull(),
};

export const profiles = sqliteTable('profiles', {
  ...versionColumns,
  name: text().notNull(),
  isChild: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
});

export const promotions = sqliteTable('promotions', {
  ...versionColumns,
  profileId: text().notNull(),
  belt: text({ enum: BELTS }).notNull(),
  stripes: integer().notNull(),
  date: text().notNull(),
});

export const weeklyGoalChanges = sqliteTable('weeklyGoalChanges', {
  ...versionColumns,
  profileId: text().notNull(),
  effectiveDate: text().notNull(),
  weeklyGoal: integer().notNull(),
  createdAt: integer().notNull(),
});

export const customTechniques = sqliteTable('customTechniques', {
  ...versionColumns,
  name: text().notNull(),
  category: text({ enum: TECHNIQUE_CATEGORIES }).notNull(),
});

export const partners = sqliteTable('partners', {
  ...versionColumns,
  name: text().notNull(),
  belt: text({ enum: BELTS }).notNull(),
  stripes: integer().notNull(),
  scannedCode: text(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    ...versionColumns,
    profileId: text().notNull(),
    date: text().notNull(),
    startMinute: integer().notNull(),
    durationMin: integer().notNull(),
    kind: text({ enum: SESSION_KINDS }).notNull(),
    format: text({ enum: SESSION_FORMATS }).notNull(),
    effort: integer().notNull(),
    source: text({ enum: SESSION_SOURCES }).notNull(),
    clubClassId: text(),
    heartRateAvg: integer(),
    heartRateMax: integer(),
    healthWorkoutId: text(),
    notes: text().notNull(),
    /** `notes` after `normalizeSearchText`. */
    searchText: text().notNull(),
  },
  (table) => [
    index('sessionsByClubClass').on(table.clubClassId, table.profileId),
    index('sessionsByDate').on(
      table.profileId,
      table.date,
      table.startMinute,
      table.id,
      table.durationMin,
    ),
  ],
);

export const techniqueTags = sqliteTable(
  'techniqueTags',
  {
    ...versionColumns,
    sessionId: text().notNull(),
    techniqueKey: text().notNull(),
    role: text({ enum: TAG_ROLES }).notNull(),
    occurrenceCount: integer().notNull(),
  },
  (table) => [
    index('techniqueTagsBySession').on(
      table.sessionId,
      table.role,
      table.techniqueKey,
      table.occurrenceCount,
    ),
    index('techniqueTagsByTechnique').on(table.techniqueKey, table.role, table.sessionId),
  ],
);

export const rounds = sqliteTable(
  'rounds',
  {
    ...versionColumns,
    sessionId: text().notNull(),
    partnerId: text().notNull(),
    partnerBelt: text({ enum: BELTS }).notNull(),
    tapsGiven: integer().notNull(),
    tapsReceived: integer().notNull(),
    order: integer().notNull(),
  },
  (table) => [
    index('roundsBySession').on(
      table.sessionId,
      table.partnerId,
      table.partnerBelt,
      table.tapsGiven,
      table.tapsReceived,
    ),
    index('roundsByPartner').on(
      table.partnerId,
      table.sessionId,
      table.tapsGiven,
      table.tapsReceived,
    ),
  ],
);

export const notes = sqliteTable(
  'notes',
  {
    ...versionColumns,
    profileId: text().notNull(),
    date: text().notNull(),
    title: text().notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    techniqueKey: text(),
    photoKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
    isConflictedCopy: integer({ mode: 'boolean' }).notNull(),
    body: text().notNull(),
    /** `title`, `tags` and `body` after `normalizeSearchText`. */
    searchText: text().notNull(),
  },
  (table) => [
    index('notesByDate').on(table.profileId, table.date, table.updatedAt, table.id),
    index('notesByTechnique').on(table.profileId, table.techniqueKey),
  ],
);

export const tournaments = sqliteTable('tournaments', {
  ...versionColumns,
  profileId: text().notNull(),
  name: text().notNull(),
  date: text().notNull(),
});

export const matches = sqliteTable(
  'matches',
  {
    ...versionColumns,
    tournamentId: text().notNull(),
    opponent: text().notNull(),
    result: text({ enum: MATCH_RESULTS }).notNull(),
    method: text().notNull(),
    pointsFor: integer().notNull(),
    pointsAgainst: integer().notNull(),
    advantagesFor: integer().notNull(),
    advantagesAgainst: integer().notNull(),
    penaltiesFor: integer().notNull(),
    penaltiesAgainst: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('matchesByTournament').on(table.tournamentId)],
);

export const injuries = sqliteTable('injuries', {
  ...versionColumns,
  profileId: text().notNull(),
  region: text({ enum: BODY_REGIONS }).notNull(),
  severity: integer().notNull(),
  startDate: text().notNull(),
  healDays: integer().notNull(),
  status: text({ enum: INJURY_STATUSES }).notNull(),
  healedDate: text(),
  checkIns: text({ mode: 'json' }).$type<InjuryCheckIn[]>().notNull(),
});

export const gamePlans = sqliteTable('gamePlans', {
  ...versionColumns,
  profileId: text().notNull(),
  name: text().notNull(),
  nodes: text({ mode: 'json' }).$type<GamePlanNode[]>().notNull(),
  edges: text({ mode: 'json' }).$type<GamePlanEdge[]>().notNull(),
});

export const videoLinks = sqliteTable(
  'videoLinks',
  {
    ...versionColumns,
    profileId: text().notNull(),
    techniqueKey: text().notNull(),
    kind: text({ enum: VIDEO_KINDS }).notNull(),
    title: text().notNull(),
    url: text().notNull(),
    mediaKey: text(),
    createdAt: integer().notNull(),
  },
  (table) => [index('videoLinksByTechnique').on(table.profileId, table.techniqueKey)],
);

export const issues = sqliteTable('issues', {
  ...versionColumns,
  profileId: text().notNull(),
  text: text().notNull(),
  status: text({ enum: ISSUE_STATUSES }).notNull(),
  techniqueKey: text(),
  createdAt: integer().notNull(),
});
