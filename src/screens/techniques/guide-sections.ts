import type { ListSection } from '@/components/sheet/section-list';
import { CORE_TECHNIQUES } from '@/content/core-techniques';
import { GLOSSARY, type GlossaryTerm } from '@/content/glossary';
import { findCoreTechnique, formatPosition, searchGlossary } from '@/content/guide/guide-queries';
import {
  BUILT_IN_TECHNIQUES,
  searchTechniques,
  type TechniqueCatalog,
} from '@/content/technique-catalog';
import { groupItems, splitIntoChunks } from '@/domain/collections';
import { type CoreTechnique, type Technique, TECHNIQUE_CATEGORY_LABELS } from '@/domain/technique';

export const GUIDE_VIEWS = ['category', 'position', 'glossary'] as const;
export type GuideView = (typeof GUIDE_VIEWS)[number];

export type Tile = { technique: CoreTechnique; subtitle: string; isDrilled: boolean };

export type GuideItem = { key: string } & (
  | { type: 'tiles'; tiles: Tile[] }
  | { type: 'technique'; technique: Technique }
  | { type: 'term'; term: GlossaryTerm }
);

type GuideSection = ListSection<GuideItem>;

type GuideOptions = {
  view: GuideView;
  catalog: TechniqueCatalog;
  drilledKeys: readonly string[];
  /** The number of tiles in a row. */
  columnCount: number;
};

type DescribeTechnique = (technique: CoreTechnique) => string;

const formatCategory: DescribeTechnique = ({ category }) => TECHNIQUE_CATEGORY_LABELS[category];
const formatStart: DescribeTechnique = ({ start }) => formatPosition(start);

function createTileSection(
  title: string,
  techniques: readonly CoreTechnique[],
  getSubtitle: DescribeTechnique,
  { drilledKeys, columnCount }: GuideOptions,
): GuideSection {
  const tiles = techniques.map((technique) => ({
    technique,
    subtitle: getSubtitle(technique),
    isDrilled: drilledKeys.includes(technique.key),
  }));
  return {
    title,
    value: `${tiles.filter(({ isDrilled }) => isDrilled).length}/${tiles.length} drilled`,
    items: splitIntoChunks(tiles, columnCount).map((rowTiles) => ({
      type: 'tiles',
      key: rowTiles.map(({ technique }) => technique.key).join(),
      tiles: rowTiles,
    })),
  };
}

function createTechniqueSection(title: string, techniques: readonly Technique[]): GuideSection {
  return {
    title,
    items: techniques.map((technique) => ({ type: 'technique', key: technique.key, technique })),
  };
}

function createTermSection(title: string, terms: readonly GlossaryTerm[]): GuideSection {
  return { title, items: terms.map((term) => ({ type: 'term', key: term.key, term })) };
}

function listGlossarySections(): GuideSection[] {
  const terms = [...GLOSSARY].sort((left, right) => left.term.localeCompare(right.term));
  return [
    createTermSection(
      'Positions',
      terms.filter(({ isPosition }) => isPosition),
    ),
    createTermSection(
      'Grips and controls',
      terms.filter(({ isPosition, hasPicture }) => !isPosition && hasPicture),
    ),
    createTermSection(
      'Training and competition',
      terms.filter(({ hasPicture }) => !hasPicture),
    ),
  ];
}

export function listGuideSections(options: GuideOptions): GuideSection[] {
  const { view, catalog } = options;
  if (view === 'glossary') {
    return listGlossarySections();
  }
  const [getTitle, getSubtitle] =
    view === 'category' ? [formatCategory, formatStart] : [formatStart, formatCategory];
  const groups = [...groupItems(CORE_TECHNIQUES, getTitle)];
  if (view === 'position') {
    groups.sort(([leftTitle], [rightTitle]) => leftTitle.localeCompare(rightTitle));
  }
  const customTechniques = [...catalog.values()].filter(
    (technique) => !BUILT_IN_TECHNIQUES.includes(technique),
  );
  return [
    ...groups.map(([title, techniques]) =>
      createTileSection(title, techniques, getSubtitle, options),
    ),
    createTechniqueSection('Your techniques', customTechniques),
  ];
}

/** Searches every technique and term. The results of the current `view` come first. */
export function listSearchSections(query: string, options: GuideOptions): GuideSection[] {
  const { view, catalog } = options;
  const otherTechniques = [...catalog.values()].filter(({ key }) => !findCoreTechnique(key));
  const techniqueSections = [
    createTileSection('Guide', searchTechniques(CORE_TECHNIQUES, query), formatStart, options),
    createTechniqueSection('Other techniques', searchTechniques(otherTechniques, query)),
  ];
  const termSection = createTermSection('Glossary', searchGlossary(query));
  return view === 'glossary'
    ? [termSection, ...techniqueSections]
    : [...techniqueSections, termSection];
}
