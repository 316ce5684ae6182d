// Builds the iOS and Android release bundles, compiles them with hermesc, and fails if either
// contains development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build';
const DEVELOPMENT_SOURCE = /^(dev|test|e2e|bench|node_modules\/react-native-web)\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const runCommand = (command, args) => execFileSync(command, args, { stdio: 'inherit' });

function checkReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules compiled, no development code`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('ios');
checkReleaseBundle('android');
