import catalogVersion from '@/assets/catalog-version.json';
import type { CatalogSource } from '@/lib/data/load-catalog';

export const bundledCatalog: CatalogSource = {
  version: catalogVersion.version,
  loadRecords: async () => (await import('@/assets/catalog.json')).default,
};
