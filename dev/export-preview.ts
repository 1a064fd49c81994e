import { copyCanvasKit, runExpo } from './run-expo';

copyCanvasKit();
runExpo(['export', 'dev/preview', '--platform', 'web']);
