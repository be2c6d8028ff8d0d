const {existsSync} = require('node:fs');
const path = require('node:path');

// The headless shell is first because it opens a page several times faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** The browser named by CHROMIUM_PATH, or the first one on PATH. */
function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

module.exports = {findChromium};
