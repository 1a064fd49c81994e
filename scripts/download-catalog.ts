import { downloadReleases } from './catalog/download-releases';
import { RELEASE_DIRECTORY, RELEASES } from './catalog/releases';
import { runCommand } from './run-command';

runCommand(async () => {
  await downloadReleases(RELEASES, RELEASE_DIRECTORY);
  console.log(`Downloaded and verified ${RELEASES.length} releases in ${RELEASE_DIRECTORY}`);
});
