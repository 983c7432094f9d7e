import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { RequestError } from '../../api';
import { getErrorText } from '../errorText';
import { Notice } from '../Notice';

/** Shows why a save failed, and announces it, because VoiceOver and TalkBack do not read a new `alert`. */
export function SubmitErrorNotice({
  error,
}: {
  error: RequestError;
}): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(getErrorText(error));
  }, [error]);
  return <Notice tone="danger" message={getErrorText(error)} />;
}
