import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sum } from 'd3-array';
import { z } from 'zod';

import { runCommand } from './run-command';

const EXPORT_DIRECTORY = 'dist/phone';
const MAX_BYTE_COUNT = 9_000_000;
const UNSHIPPED_SOURCE = /^\/?(dev|test|scripts)\/|^(?!.*node_modules).*\.test\./;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readJson = (fileName: string): unknown =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));

runCommand(() => {
  for (const [platform, { bundle, assets }] of Object.entries(
    metadataSchema.parse(readJson('metadata.json')).fileMetadata,
  )) {
    const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
    if (!sources.includes('/index.ts')) throw new Error(`the ${platform} source map does not list /index.ts`);
    const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
    if (unshippedSources.length > 0)
      throw new Error(`the ${platform} bundle contains ${unshippedSources.join(', ')}`);

    const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
    const byteCount = sum(fileNames, (fileName) => statSync(path.join(EXPORT_DIRECTORY, fileName)).size);
    console.log(
      `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, nothing from dev/ or test/`,
    );
    if (byteCount > MAX_BYTE_COUNT)
      throw new Error(`the ${platform} export of ${byteCount} bytes exceeds ${MAX_BYTE_COUNT}`);
  }
});
