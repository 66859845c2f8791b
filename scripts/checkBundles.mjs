// Exports the iOS and Android bundles, and checks their size and that they contain no stand-in.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 8_000_000;
const PLATFORMS = ['ios', 'android'];

// Expo ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const flags = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--output-dir', OUTPUT_DIRECTORY];
execFileSync('npx', ['expo', 'export', ...flags, '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const byteCount = statSync(bundlePath).size;
  /** @type {string[]} */
  const sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const projectPaths = sourcePaths.filter((path) => !path.includes('node_modules/'));

  console.log(`${platform}: ${byteCount} bytes, ${projectPaths.length} project files`);
  assert.ok(projectPaths.includes('/App.tsx'), `the ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    projectPaths.filter((path) => /^\/(dev|test)\//.test(path)),
    [],
  );
  assert.ok(byteCount <= MAX_BUNDLE_BYTES, `the ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
