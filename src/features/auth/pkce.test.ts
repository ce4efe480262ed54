import { deriveCodeChallenge, generateSecret } from './pkce';

test('the challenge matches the example of RFC 7636', async () => {
  expect(await deriveCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test('a secret is a valid PKCE verifier', () => {
  expect(generateSecret()).toMatch(/^[A-Za-z0-9._~-]{43,128}$/);
});

test('two secrets differ', () => {
  expect(generateSecret()).not.toBe(generateSecret());
});
