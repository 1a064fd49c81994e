import { createHash } from 'node:crypto';

export const RELEASE_DIRECTORY = 'catalog/opengolfapi';

export type Release = { fileName: string; url: string; sha256: string };

const getReleaseUrl = (commit: string): string =>
  `https://raw.githubusercontent.com/opengolfapi/data/${commit}/opengolfapi-us.ndjson.gz`;

/** The pinned OpenGolfAPI releases, oldest first. Each lacks a different set of scorecard rows. */
export const RELEASES: Release[] = [
  {
    fileName: 'v1.0.0.ndjson.gz',
    url: getReleaseUrl('aebd4fcf4682102bd1daf4af81c59f3024679fad'),
    sha256: '352e9f0c41d86da9a4a9fafa74957e68265d3fa6f0d625bb8f46f66b56802dc4',
  },
  {
    fileName: 'v2.0.0.ndjson.gz',
    url: getReleaseUrl('a2dfaedd0241c2cf86f1b5bc735f53229c008f39'),
    sha256: 'fe794d6759741f915eba2e5a3d460d56fafa62fb1f16d469066d9cff296294f3',
  },
  {
    fileName: 'v2.1.0.ndjson.gz',
    url: getReleaseUrl('31eaca1e4becf2e4cdc9cc999cd8257abdd4d18a'),
    sha256: 'b251e2fa29784bdc18ef42b175ace52575ea3af90cb95b2d2f3057da292b0bc1',
  },
];

export const computeSha256 = (content: Uint8Array | string): string =>
  createHash('sha256').update(content).digest('hex');

export function verifyRelease(release: Release, content: Uint8Array): void {
  const sha256 = computeSha256(content);
  if (sha256 !== release.sha256) {
    throw new Error(
      `${release.fileName} is truncated or altered: SHA-256 is ${sha256}, expected ${release.sha256}`,
    );
  }
}
