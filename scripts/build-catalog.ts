import { RELEASE_DIRECTORY, RELEASES } from './catalog/releases';
import { writeCatalog } from './catalog/write-catalog';
import { runCommand } from './run-command';

runCommand(() => {
  const { featuredCount, importedCount, rejections } = writeCatalog(
    {
      featuredPath: 'catalog/featured-courses.json',
      releaseDirectory: RELEASE_DIRECTORY,
      outputDirectory: 'assets',
    },
    RELEASES,
  );
  console.log(
    `Catalog: ${featuredCount + importedCount} courses (${featuredCount} featured, ${importedCount} accepted from OpenGolfAPI)`,
  );
  for (const [reason, count] of rejections) console.log(`  rejected ${String(count).padStart(5)}: ${reason}`);
  if (importedCount === 0) console.log('Run "npm run catalog:download" for the full catalog.');
});
