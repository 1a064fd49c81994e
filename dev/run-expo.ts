import { spawn } from 'node:child_process';
import { copyFileSync } from 'node:fs';

export const PREVIEW_PUBLIC_DIRECTORY = 'dev/preview/public';

/** Puts the icon and Skia's WebAssembly build where the preview loads them from. */
export function copyPublicFiles(): void {
  copyFileSync('assets/icon.png', `${PREVIEW_PUBLIC_DIRECTORY}/favicon.ico`);
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    `${PREVIEW_PUBLIC_DIRECTORY}/canvaskit.wasm`,
  );
}

/** Runs the Expo CLI without contacting Expo's servers, and takes over its exit code. */
export function runExpo(args: string[], environment: Record<string, string> = {}): void {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => child.kill());
  child.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 1;
  });
}
