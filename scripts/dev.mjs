// Prepares the development database, then runs the dev API and Expo until Ctrl-C stops both.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

const SERVER_DIRECTORY = path.resolve('server');
const PYTHON_PATH = path.join('.venv', 'bin', 'python');

if (existsSync('.env')) process.loadEnvFile('.env');
if (process.env.POLYVANE_CONFIG) process.env.POLYVANE_CONFIG = path.resolve(process.env.POLYVANE_CONFIG);

if (!existsSync(path.join(SERVER_DIRECTORY, '.venv', 'bin', 'polyvane'))) {
  console.error("The server's packages are missing from server/.venv. Run: poetry -C server install");
  process.exit(1);
}

const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

// Raw mode gives Expo the terminal, which it needs for its QR code and key menu.
const { result } = concurrently(
  [
    { command: `${PYTHON_PATH} -m dev serve`, cwd: SERVER_DIRECTORY },
    { command: ['expo start dev', ...process.argv.slice(2)].join(' ') },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => {
  process.exitCode = 1;
});
