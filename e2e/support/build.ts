import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_BINARY = path.join(ROOT_DIRECTORY, '.cache/dev-server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

function runCommand(directory, command, ...args) {
  execFileSync(command, args, { cwd: path.join(ROOT_DIRECTORY, directory) });
}

/** Builds the dev server and the browser preview. SKIP_BUILD=1 reuses the previous build. */
export default function buildForTests() {
  if (process.env.SKIP_BUILD) return;
  runCommand('server', 'go', 'build', '-o', SERVER_BINARY, './dev/server');
  runCommand('dev', 'npx', 'expo', 'export', '--platform', 'web', '--no-minify');
}
