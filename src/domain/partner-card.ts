import { z } from 'zod';

import type { Rank } from './belt';
import { beltSchema, nameSchema, stripesSchema } from './records/fields';
import type { Partner } from './records/round';

export type PartnerCard = Rank & { name: string };

const payloadSchema = z.object({ v: z.literal(1), n: nameSchema, b: beltSchema, s: stripesSchema });

/** Returns the text of a card's QR code: `{"v":1,"n":"Sam","b":"blue","s":2}`. */
export function encodePartnerCard({ name, belt, stripes }: PartnerCard): string {
  const payload: z.infer<typeof payloadSchema> = { v: 1, n: name, b: belt, s: stripes };
  return JSON.stringify(payload);
}

/** Returns null when `code` is not a version 1 card. */
export function parsePartnerCard(code: string): PartnerCard | null {
  try {
    const { n, b, s } = payloadSchema.parse(JSON.parse(code));
    return { name: n, belt: b, stripes: s };
  } catch {
    return null;
  }
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}

/** Ignores case, outer spaces and the Unicode normalization form. */
export function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

export type CardMatch =
  /** `partner` is null when the card belongs to someone new. */
  { isCertain: true; partner: Partner | null } | { isCertain: false; candidates: Partner[] };

/** A match is certain when nobody has the card's name, or exactly one has its name and belt. */
export function matchPartnerCard(card: PartnerCard, partners: readonly Partner[]): CardMatch {
  const candidates = partners.filter(({ name }) => isSameName(name, card.name));
  const sameBeltCandidates = candidates.filter(({ belt }) => belt === card.belt);
  return candidates.length === 0 || sameBeltCandidates.length === 1
    ? { isCertain: true, partner: sameBeltCandidates[0] ?? null }
    : { isCertain: false, candidates };
}

export function createPartnerFromCard(id: string, card: PartnerCard): Partner {
  return { id, ...card, scannedCode: encodePartnerCard(card) };
}
