const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const PHONES = [
  { name: '320x568', width: 320, height: 568, insets: 'status-bar', keyboardHeight: 253 },
  { name: '390x844', width: 390, height: 844, insets: 'notch', keyboardHeight: 336 },
  { name: '430x932', width: 430, height: 932, insets: 'notch', keyboardHeight: 346 },
  {
    name: '390x844-large-text',
    width: 390,
    height: 844,
    insets: 'notch',
    keyboardHeight: 336,
    fontScale: 1.3,
  },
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
