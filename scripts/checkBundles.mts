// Exports the release bundles, and fails if one holds development code or is too large.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev\/|e2e\/|src\/(.*\/)?testing\/)/;

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', 'dist'], {
  env: { API_URL: 'https://api.example.com', ...process.env },
});

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) throw new Error(`The export has no Hermes bundle for ${platform}`);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(
      `The source map of ${platform} has no path under src/, so it cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
}
