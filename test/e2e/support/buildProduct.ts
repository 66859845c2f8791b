import { execFileSync } from 'node:child_process';

export const DEV_SERVER_PATH = 'server/bin/nocturn-dev';
export const PREVIEW_DIRECTORY = 'dev/dist-web';

/** Builds the development server and exports the browser preview, once per run. */
export default function buildProduct(): void {
  execFileSync('go', ['build', '-ldflags=-s -w', '-o', `../${DEV_SERVER_PATH}`, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', 'dist-web', 'dev'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
