import { useMemo } from 'react';

import { createTechniqueCatalog, type TechniqueCatalog } from '@/content/technique-catalog';
import { listCustomTechniques } from '@/db/repositories/technique-tags';

import { useDatabaseQuery } from './use-database-query';

export function useTechniqueCatalog(): TechniqueCatalog {
  const customTechniques = useDatabaseQuery(['customTechniques'], listCustomTechniques);
  return useMemo(() => createTechniqueCatalog(customTechniques ?? []), [customTechniques]);
}
