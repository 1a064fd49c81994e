import { runExpo } from './run-expo';

runExpo(['start', 'dev/phone', '--go', '--port', process.env.PORT ?? '8082']);
