import { copyPublicFiles, PREVIEW_PUBLIC_DIRECTORY, runExpo } from './run-expo';

const port = process.env.PORT ?? '8081';

copyPublicFiles();
console.log(`Browser preview: http://localhost:${port}/preview.html`);
runExpo(['start', '--go', '--port', port], { EXPO_PUBLIC_FOLDER: PREVIEW_PUBLIC_DIRECTORY });
