const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./e2e/chromium');

const PORT = process.env.PORT ?? '8091';
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120000,
  expect: { timeout: 45000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    env: { PORT },
    url: `${BASE_URL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
