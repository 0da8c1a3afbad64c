import { skipToken, useQuery } from '@tanstack/react-query';

import type { Drawing } from '@/content/drawings/drawing';
import { GLOSSARY_DRAWINGS, TECHNIQUE_DRAWINGS } from '@/content/drawings/generated';

const LOADERS = {
  technique: new Map(Object.entries(TECHNIQUE_DRAWINGS)),
  term: new Map(Object.entries(GLOSSARY_DRAWINGS)),
};

export type DrawingSource = { type: keyof typeof LOADERS; key: string };

export function hasDrawings({ type, key }: DrawingSource): boolean {
  return LOADERS[type].has(key);
}

type LoadedDrawings = {
  drawings: readonly Drawing[] | undefined;
  /** Only on web, where each set of drawings is a download. */
  hasFailed: boolean;
  retryDownload: () => void;
};

/** Evaluates the drawings of `source` on first use. */
export function useDrawings({ type, key }: DrawingSource): LoadedDrawings {
  const loadModule = LOADERS[type].get(key);
  const { data, isError, refetch } = useQuery({
    queryKey: ['drawings', type, key],
    queryFn: loadModule ? async () => (await loadModule()).default : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  return { drawings: data, hasFailed: isError, retryDownload: () => void refetch() };
}
