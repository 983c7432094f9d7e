import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInProvider } from '../api';
import { getErrorText } from '../components/errorText';
import { showToast } from '../components/Toast';
import { useLanguage } from '../i18n/formatters';
import { useAppDispatch } from '../store/hooks';
import { signIn } from './signIn';

type ProviderId = SignInProvider['id'];

interface SignInAttempt {
  providerId: ProviderId;
  status: 'pending' | 'failed';
}

interface SignInController {
  attempt?: SignInAttempt;
  startSignIn: (providerId: ProviderId) => Promise<void>;
}

export function useSignIn(onSignedIn: () => void): SignInController {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [attempt, setAttempt] = useState<SignInAttempt>();

  function reportFailure(providerId: ProviderId, message: string): void {
    setAttempt({ providerId, status: 'failed' });
    showToast(message, 'danger');
  }

  async function startSignIn(providerId: ProviderId): Promise<void> {
    setAttempt({ providerId, status: 'pending' });
    try {
      const outcome = await dispatch(signIn(providerId, language));
      setAttempt(undefined);
      if (outcome === 'signed_in') {
        onSignedIn();
      } else if (outcome === 'failed') {
        reportFailure(providerId, t('errors.sign_in_failed'));
      }
    } catch (error) {
      reportFailure(providerId, getErrorText(error));
    }
  }

  return { attempt, startSignIn };
}
