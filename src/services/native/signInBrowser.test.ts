import { createHash } from 'node:crypto';
import { digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { signInBrowser } from './signInBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: jest.fn(),
  getRandomBytesAsync: jest.fn(),
}));

const startUrl = 'https://api.example.com/auth/start';

it('creates the PKCE pair of RFC 7636, appendix B', async () => {
  const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
  jest
    .mocked(getRandomBytesAsync)
    .mockResolvedValue(Buffer.from(codeVerifier, 'base64url'));
  jest
    .mocked(digestStringAsync)
    .mockImplementation(async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
    );

  expect(await signInBrowser.createPkcePair()).toEqual({
    codeVerifier,
    codeChallenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  });
});

it('resolves to the return URL with its query string', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (_url, returnUrl) => ({
      type: 'success',
      url: `${returnUrl}?code=abc`,
    }));

  expect(await signInBrowser.openSignInPage(startUrl)).toBe(
    'de.frischweg.app://sign-in?code=abc',
  );
});

it.each(['cancel', 'dismiss'])(
  'resolves to null for the result %s',
  async type => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await signInBrowser.openSignInPage(startUrl)).toBeNull();
  },
);
