const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const SMALL_PHONE = { width: 320, height: 568, insets: 'status-bar', keyboardHeight: 253 };
const MEDIUM_PHONE = { width: 390, height: 844, insets: 'notch', keyboardHeight: 336 };
const LARGE_PHONE = { width: 430, height: 932, insets: 'notch', keyboardHeight: 346 };

const PHONES = [
  { name: '320x568', ...SMALL_PHONE },
  { name: '390x844', ...MEDIUM_PHONE },
  { name: '430x932', ...LARGE_PHONE },
  { name: '320x568-large-text', ...SMALL_PHONE, fontScale: 1.3 },
  { name: '390x844-large-text', ...MEDIUM_PHONE, fontScale: 1.3 },
];

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  fullyParallel: true,
  projects: PHONES.map(({ name, width, height, ...metadata }) => ({
    name,
    metadata,
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  })),
});
