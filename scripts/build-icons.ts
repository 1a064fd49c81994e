import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/constants/colors';

const SIZE = 1024;

/** Android crops an adaptive icon to its central two thirds, so that image needs a wider margin. */
const IMAGES = [
  { fileName: 'icon.png', margin: 0, background: PALETTES.light.primary },
  { fileName: 'adaptive-icon.png', margin: 200 },
  { fileName: 'splash-icon.png', margin: 0 },
];

const source = readFileSync('assets/icon.svg', 'utf8');
for (const { fileName, margin, background } of IMAGES) {
  const viewBox = `viewBox="${-margin} ${-margin} ${SIZE + 2 * margin} ${SIZE + 2 * margin}"`;
  const image = new Resvg(source.replace(/viewBox="[^"]*"/, viewBox), {
    background,
    fitTo: { mode: 'width', value: SIZE },
  });
  writeFileSync(`assets/${fileName}`, image.render().asPng());
}
