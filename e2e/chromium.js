const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
}

/** Returns Playwright launch options for the Chromium at CHROMIUM_PATH or on PATH. */
function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return { executablePath };
}

module.exports = { getLaunchOptions };
