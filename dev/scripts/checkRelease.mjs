// Exports the production entry for iOS and Android, and checks what the bundles contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|benchmarks|training|server(?!\/packages|\/node_modules))\/|\/react-native-web\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const platformParameters = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', ...platformParameters, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.evenpace.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
    },
  },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${size} bytes of Hermes bytecode`);

  assert.ok(sources.includes('/src/App.js'), `Expected /src/App.js among the sources of ${bundlePath}`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(size <= MAX_BYTECODE_BYTES, `Bytecode size ${size} exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
