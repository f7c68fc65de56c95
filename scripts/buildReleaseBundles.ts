/** Builds both release bundles to Hermes bytecode in `build/`, and checks their size and content. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
const PLACEHOLDER_SERVER_URL = 'https://api.deckhand.example';
const HERMESC_PATH_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // As in native release builds: Hermes compiles unminified source.
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    'npx',
    ['react-native', 'bundle', ...Object.entries(options).flat()],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {DECKHAND_SERVER_URL: PLACEHOLDER_SERVER_URL, ...process.env},
    },
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATH_BY_PLATFORM[process.platform]}`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function findDevSources(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.filter(source =>
    path.resolve(source).startsWith(path.resolve('dev') + path.sep),
  );
}

function buildReleaseBundle(platform: string): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});
  bundleJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const devSources = findDevSources(`${bundlePath}.map`);
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains dev code: ${devSources.join(', ')}`,
    );
  }
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  console.log(
    `${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB, nothing from dev/`,
  );
}

['android', 'ios'].forEach(buildReleaseBundle);
