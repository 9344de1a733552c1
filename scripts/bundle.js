// Builds both release bundles into build/bundles/ and compiles them with hermesc.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 7_000_000;
const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

// A fresh clone has no .env; the example addresses are enough to check the build.
const exampleConfig = fs.existsSync('.env')
  ? {}
  : parseEnv(fs.readFileSync('.env.example', 'utf8'));

function runCommand(command, args) {
  execFileSync(command, args, {
    stdio: 'inherit',
    // Metro crashes under NODE_ENV=test, which CI may have set.
    env: {...exampleConfig, ...process.env, NODE_ENV: 'production'},
  });
}

function buildBundle(platform) {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  fs.mkdirSync(platformDirectory, {recursive: true});
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${platformDirectory}`,
  ]);
  return bundlePath;
}

function assertNoDevModules(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.resolve('dev') + path.sep;
  const devModules = sources.filter(source =>
    path.resolve(source).startsWith(devDirectory),
  );
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains ${devModules.join(', ')}`);
  }
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_BINARIES[process.platform],
  );
  // The flags of React Native's Gradle plugin for a release build.
  runCommand(hermesc, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  assertNoDevModules(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  const {size} = fs.statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `size=${size} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
}
