import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytesAsync,
} from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { PkcePair, SignInBrowser } from '../types';

// Hermes implements btoa, but React Native's types omit it.
declare function btoa(binary: string): string;

// AndroidManifest.xml and Info.plist register this scheme.
const returnUrl = 'de.frischweg.app://sign-in';
const codeVerifierByteCount = 32;

function convertToBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function createPkcePair(): Promise<PkcePair> {
  const randomBytes = await getRandomBytesAsync(codeVerifierByteCount);
  const codeVerifier = convertToBase64Url(
    btoa(String.fromCharCode(...randomBytes)),
  );
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    codeVerifier,
    { encoding: CryptoEncoding.BASE64 },
  );
  return { codeVerifier, codeChallenge: convertToBase64Url(digest) };
}

async function openSignInPage(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}

export const signInBrowser: SignInBrowser = {
  returnUrl,
  createPkcePair,
  openSignInPage,
};
