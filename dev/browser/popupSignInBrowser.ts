import type { SignInBrowser } from '../../src/services/types';

const closeCheckIntervalMs = 300;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

export const popupSignInBrowser: SignInBrowser = {
  returnUrl: `${location.origin}/sign-in-return.html`,

  async createPkcePair() {
    const codeVerifier = encodeBase64Url(
      crypto.getRandomValues(new Uint8Array(32)),
    );
    const digest = await crypto.subtle.digest(
      'SHA-256',
      new TextEncoder().encode(codeVerifier),
    );
    return {
      codeVerifier,
      codeChallenge: encodeBase64Url(new Uint8Array(digest)),
    };
  },

  openSignInPage: url =>
    new Promise(resolve => {
      const popup = window.open(url, '_blank', 'popup,width=390,height=700');
      const closeCheck = setInterval(() => {
        if (!popup || popup.closed) {
          finishSignIn(null);
        }
      }, closeCheckIntervalMs);

      function handleMessage({
        source,
        data,
      }: MessageEvent<{ signInResultUrl?: string }>): void {
        if (source === popup && data.signInResultUrl) {
          finishSignIn(data.signInResultUrl);
        }
      }

      function finishSignIn(resultUrl: string | null): void {
        clearInterval(closeCheck);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(resultUrl);
      }

      window.addEventListener('message', handleMessage);
    }),
};
