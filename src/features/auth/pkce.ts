import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomValues } from 'expo-crypto';

const SECRET_BYTE_COUNT = 32;

/** Returns 256 random bits in hexadecimal, which is a valid PKCE verifier and a valid `state`. */
export function generateSecret(): string {
  const bytes = getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the S256 challenge of RFC 7636: the unpadded base64url SHA-256 of `codeVerifier`. */
export async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}
