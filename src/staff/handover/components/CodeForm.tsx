import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import {
  getErrorCode,
  isConnectionError,
  type RequestError,
} from '../../../api';
import { Button, type ButtonProps } from '../../../components/Button';
import { CodeInput } from '../../../components/CodeInput';
import { codeLength } from '../../../components/CodeSquares';
import { getErrorText } from '../../../components/errorText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Spinner } from '../../../components/Spinner';
import { spacing } from '../../../theme';
import { handoverStyles } from '../handoverStyles';
import { ResultActions } from './ResultActions';

interface CodeFormProps {
  label: string;
  /** Shown until a code is submitted. */
  prompt: ReactNode;
  isBusy: boolean;
  error?: RequestError;
  result?: ReactNode;
  /** True while `result` belongs to no code. */
  isInputHidden?: boolean;
  /** The step that `result` still needs. Without one, the main button starts the next code. */
  confirmation?: ButtonProps;
  onSubmit: (code: string) => void;
  /** Called when the code changes, which makes `error` and `result` obsolete. */
  onReset: () => void;
  /** Shown while there is no result. */
  footer?: ReactNode;
}

/** Six squares that submit on the last character, with the outcome below them. */
export function CodeForm({
  label,
  prompt,
  isBusy,
  error,
  result,
  isInputHidden,
  confirmation,
  onSubmit,
  onReset,
  footer,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const hasResult = Boolean(result);
  const canRetry =
    isConnectionError(error) || getErrorCode(error) === 'internal_error';

  // The keyboard would cover the result.
  useEffect(() => {
    if (hasResult) {
      inputRef.current?.blur();
    }
  }, [hasResult]);

  function changeCode(nextCode: string): void {
    if (isBusy || nextCode === code) {
      return;
    }
    setCode(nextCode);
    onReset();
    if (nextCode.length === codeLength) {
      onSubmit(nextCode);
    }
  }

  function clearCode(): void {
    setCode('');
    onReset();
    inputRef.current?.focus();
  }

  function renderRequestState(): ReactNode {
    if (isBusy) {
      return <Spinner size="large" style={styles.spinner} />;
    }
    if (!error) {
      return prompt;
    }
    return (
      <>
        <Notice tone="danger" message={getErrorText(error)} />
        <Button
          label={t(canRetry ? 'common.retry' : 'handover.enterAgain')}
          onPress={canRetry ? () => onSubmit(code) : clearCode}
        />
      </>
    );
  }

  return (
    <>
      <ScrollContent>
        <Column gap="lg" style={handoverStyles.column}>
          {!isInputHidden && (
            <CodeInput
              ref={inputRef}
              autoFocus
              label={label}
              value={code}
              hasError={error !== undefined && !canRetry}
              onChange={changeCode}
            />
          )}
          {result ?? renderRequestState()}
          {!hasResult && !isBusy && footer}
        </Column>
      </ScrollContent>
      {hasResult && (
        <ResultActions
          confirmation={confirmation}
          isBusy={isBusy}
          onClear={clearCode}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});
