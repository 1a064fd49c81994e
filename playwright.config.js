const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = Number(process.env.E2E_PORT ?? 8123);

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: 'benchmark.ts', workers: 1 },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Skia draws with WebGL, which needs the software renderer on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: { command: `sirv dev/preview/dist --dev --quiet --port ${port}`, port },
});
