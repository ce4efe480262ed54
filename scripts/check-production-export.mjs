// Exports the production bundles for iOS and Android, and fails if either contains a file from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--no-bytecode',
  ],
  { stdio: 'inherit', env: { ...process.env, POLYVANE_API_URL: 'https://api.example.com' } },
);

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
  if (!sources.includes('/src/entry.tsx')) {
    throw new Error(`The source maps of platform=${platform} do not list /src/entry.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains dev files: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
