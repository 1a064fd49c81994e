import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { verifyRelease, type Release } from './releases';

const sourceRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string().nullish(),
  state: z.string().nullish(),
  par: z.number().nullish(),
  total_yardage: z.number().nullish(),
  scorecard: z
    .array(z.object({ hole: z.number(), par: z.number().nullish(), handicap_index: z.number().nullish() }))
    .nullish(),
});

/** The `properties` of an OpenGolfAPI feature. `holes` is omitted because it counts only surviving rows. */
export type SourceRecord = z.infer<typeof sourceRecordSchema>;

function readRelease(release: Release, filePath: string): SourceRecord[] {
  if (!existsSync(filePath)) throw new Error(`${filePath} is missing; run "npm run catalog:download"`);
  const content = readFileSync(filePath);
  verifyRelease(release, content);
  const lines = gunzipSync(content).toString('utf8').split('\n').filter(Boolean);
  return lines.map((line) => sourceRecordSchema.parse(JSON.parse(line).properties));
}

/** Returns the records of each release, or no releases when `directory` holds none of the files. */
export function readReleases(releases: Release[], directory: string): SourceRecord[][] {
  const filePaths = releases.map((release) => path.join(directory, release.fileName));
  if (!filePaths.some(existsSync)) return [];
  return releases.map((release, index) => readRelease(release, filePaths[index]));
}
