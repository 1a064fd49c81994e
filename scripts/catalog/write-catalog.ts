import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sort } from 'd3-array';
import { z } from 'zod';

import { catalogCourseSchema, type CatalogCourse } from '@/lib/golf/catalog-course';

import { importCourses, type ImportResult } from './import-courses';
import { readReleases } from './read-releases';
import { computeSha256, type Release } from './releases';

type CatalogPaths = { featuredPath: string; releaseDirectory: string; outputDirectory: string };

export type CatalogReport = {
  featuredCount: number;
  importedCount: number;
  rejections: ImportResult['rejections'];
};

function readFeaturedCourses(filePath: string): CatalogCourse[] {
  const records = z.array(z.looseObject({})).parse(JSON.parse(readFileSync(filePath, 'utf8')));
  return records.map((record, index) => {
    const prefix = `${filePath}: course ${index} (${String(record.name || record.catalogId)})`;
    const result = catalogCourseSchema.safeParse(record);
    if (!result.success) throw new Error(`${prefix} is invalid\n${z.prettifyError(result.error)}`);
    if (records.findIndex(({ catalogId }) => catalogId === record.catalogId) < index) {
      throw new Error(`${prefix} repeats catalogId ${result.data.catalogId}`);
    }
    return { ...result.data, isFeatured: true };
  });
}

/** Writes catalog.json and catalog-version.json. Invalid input throws before either file is changed. */
export function writeCatalog(paths: CatalogPaths, releases: Release[]): CatalogReport {
  const featured = readFeaturedCourses(paths.featuredPath);
  const { courses, rejections } = importCourses(readReleases(releases, paths.releaseDirectory), featured);
  // In id order the app's inserts append to the primary-key index instead of rewriting all of its pages.
  const catalogJson = JSON.stringify(sort([...featured, ...courses], (course) => course.catalogId));
  writeFileSync(path.join(paths.outputDirectory, 'catalog.json'), catalogJson);
  writeFileSync(
    path.join(paths.outputDirectory, 'catalog-version.json'),
    JSON.stringify({ version: computeSha256(catalogJson) }),
  );
  return { featuredCount: featured.length, importedCount: courses.length, rejections };
}
