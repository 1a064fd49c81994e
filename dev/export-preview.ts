import { copyPublicFiles, runExpo } from './run-expo';

copyPublicFiles();
runExpo(['export', 'dev/preview', '--platform', 'web']);
