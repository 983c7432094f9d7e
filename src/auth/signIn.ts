import { v4 as createUuid } from 'uuid';
import { api, type Language, type SignInProvider } from '../api';
import { serializeParams } from '../api/apiClient';
import type { AppThunk } from '../store/createStore';
import { startSession } from '../store/sessionThunks';

type SignInOutcome = 'signed_in' | 'cancelled' | 'failed';

/** Signs in through the system browser. Rejects with the error of a failed request. */
export function signIn(
  provider: SignInProvider['id'],
  language: Language,
): AppThunk<Promise<SignInOutcome>> {
  return async (
    dispatch,
    _getState,
    { services: { config, signInBrowser } },
  ) => {
    const state = createUuid();
    const { codeVerifier, codeChallenge } =
      await signInBrowser.createPkcePair();
    const query = serializeParams({
      provider,
      state,
      codeChallenge,
      returnUrl: signInBrowser.returnUrl,
    });
    const resultUrl = await signInBrowser.openSignInPage(
      `${config.apiUrl}/auth/start?${query}`,
    );
    const result = new URLSearchParams(resultUrl?.split(/[?#]/)[1]);
    if (resultUrl === null || result.get('error') === 'cancelled') {
      return 'cancelled';
    }
    const code = result.get('code');
    if (!code || result.get('state') !== state) {
      return 'failed';
    }
    const session = await dispatch(
      api.endpoints.createSession.initiate({
        newSession: { code, codeVerifier, language },
      }),
    ).unwrap();
    await dispatch(startSession(session));
    return 'signed_in';
  };
}
