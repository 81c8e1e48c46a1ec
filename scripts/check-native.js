/** Checks what can be checked without the platforms' SDKs: bundles, bytecode, linking, codegen. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 10_000_000;
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin' };
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'throughline-native-'),
);

function runReactNative(...args) {
  const env = {
    THROUGHLINE_API_URL: 'https://throughline.example',
    ...process.env,
  };
  return execFileSync('npx', ['react-native', ...args], {
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function isDevelopmentSource(source) {
  return /^(dev|test|node_modules\/react-native-web)\//.test(
    path.relative(PROJECT_DIRECTORY, source),
  );
}

function buildBundle(platform) {
  const bundleFile = path.join(outputDirectory, `${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundleFile,
    'sourcemap-output': `${bundleFile}.map`,
  };
  runReactNative(
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  );
  return bundleFile;
}

/** Compiles with the flags of React Native's release build, which moves debug data to a source map. */
function compileBytecode(bundleFile) {
  const bytecodeFile = `${bundleFile}.hbc`;
  const compiler = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMES_DIRECTORIES[process.platform],
    'hermesc',
  );
  execFileSync(compiler, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return bytecodeFile;
}

function checkBundle(platform) {
  const bundleFile = buildBundle(platform);

  const { sources } = JSON.parse(fs.readFileSync(`${bundleFile}.map`, 'utf8'));
  const developmentSources = sources.filter(isDevelopmentSource);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }

  const { size } = fs.statSync(compileBytecode(bundleFile));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
}

function checkAutolinking() {
  const libraries = Object.values(
    JSON.parse(runReactNative('config')).dependencies,
  );
  const unlinked = libraries.filter(
    ({ platforms }) => !platforms.ios || !platforms.android,
  );
  if (unlinked.length > 0) {
    throw new Error(
      `Not linked on both platforms: ${unlinked.map(({ name }) => name).join(', ')}`,
    );
  }
  console.log(`${libraries.length} native libraries link on both platforms`);
}

try {
  checkAutolinking();
  runReactNative(
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    outputDirectory,
  );
  checkBundle('ios');
  checkBundle('android');
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
