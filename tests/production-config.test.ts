import { spawnSync } from 'node:child_process';

function runNode(script: string, apiUrl: string | undefined) {
  const env = { ...process.env, POLYVANE_API_URL: apiUrl };
  return spawnSync(process.execPath, ['--print', script], { env, encoding: 'utf8' });
}

test.each([undefined, 'api.example.com', 'http://api.example.com'])(
  'the production bundler refuses POLYVANE_API_URL=%s',
  (apiUrl) => {
    expect(runNode("require('./metro.config')", apiUrl).stderr).toContain('Error: POLYVANE_API_URL must be');
  },
);

test('the app config holds the API URL without a trailing slash', () => {
  const script = "require('./app.config')({ config: {} }).extra.apiUrl";

  expect(runNode(script, 'https://api.example.com/').stdout.trim()).toBe('https://api.example.com');
});
