import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { verifyRelease, type Release } from './releases';

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function fetchContent(url: string): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function downloadRelease(release: Release): Promise<Uint8Array> {
  const content = await fetchContent(release.url).catch((error: Error) => {
    throw new Error(`${release.fileName} could not be downloaded from ${release.url}: ${error.message}`);
  });
  verifyRelease(release, content);
  return content;
}

/** Writes nothing to `outputDirectory` unless every release is downloaded and verified. */
export async function downloadReleases(releases: Release[], outputDirectory: string): Promise<void> {
  const contents = await Promise.all(releases.map(downloadRelease));
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    releases.map(({ fileName }, index) => writeFile(path.join(outputDirectory, fileName), contents[index])),
  );
}
