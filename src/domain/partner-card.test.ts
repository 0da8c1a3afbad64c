import { encodePartnerCard, matchPartnerCard, parsePartnerCard } from './partner-card';
import type { Partner } from './records/round';

const CARD = { name: 'Sam', belt: 'blue', stripes: 2 } as const;

function createPartner(overrides: Partial<Partner> = {}): Partner {
  return { id: 'sam', ...CARD, scannedCode: null, ...overrides };
}

it('encodes exactly the specified payload', () => {
  expect(encodePartnerCard(createPartner())).toBe('{"v":1,"n":"Sam","b":"blue","s":2}');
});

it('parses the specified payload', () => {
  expect(parsePartnerCard('{"v":1,"n":"Sam","b":"blue","s":2}')).toEqual(CARD);
});

it.each([
  ['another version', '{"v":2,"n":"Sam","b":"blue","s":2}'],
  ['five stripes', '{"v":1,"n":"Sam","b":"blue","s":5}'],
  ['an unknown belt', '{"v":1,"n":"Sam","b":"pink","s":2}'],
  ['an empty name', '{"v":1,"n":" ","b":"blue","s":2}'],
  ['a 41-character name', `{"v":1,"n":"${'a'.repeat(41)}","b":"blue","s":2}`],
  ['a URL', 'https://example.com/sam'],
  ['JSON that is not an object', 'null'],
])('rejects %s', (_, code) => {
  expect(parsePartnerCard(code)).toBeNull();
});

it('matches a name whatever its case, outer spaces and normalization form', () => {
  const partner = createPartner({ name: 'Inês' });
  const match = matchPartnerCard({ ...CARD, name: ' INE\u0302S ' }, [partner]);
  expect(match).toEqual({ isCertain: true, partner });
});

it('treats a name with another accent as someone new', () => {
  const match = matchPartnerCard({ ...CARD, name: 'Ines' }, [createPartner({ name: 'Inês' })]);
  expect(match).toEqual({ isCertain: true, partner: null });
});

it('picks the one namesake who has the same belt', () => {
  const partners = [createPartner({ id: 'other', belt: 'brown' }), createPartner()];
  expect(matchPartnerCard(CARD, partners)).toEqual({ isCertain: true, partner: partners[1] });
});

it('asks when the name matches and the belt does not', () => {
  const candidates = [createPartner({ belt: 'white' })];
  expect(matchPartnerCard(CARD, candidates)).toEqual({ isCertain: false, candidates });
});

it('asks when several partners have the name and belt', () => {
  const candidates = [createPartner(), createPartner({ id: 'other' })];
  expect(matchPartnerCard(CARD, candidates)).toEqual({ isCertain: false, candidates });
});
