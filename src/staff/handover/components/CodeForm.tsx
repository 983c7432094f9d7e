import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { isConnectionError, type RequestError } from '../../../api';
import { Button, type ButtonProps } from '../../../components/Button';
import { CodeInput } from '../../../components/CodeInput';
import { codeLength } from '../../../components/CodeSquares';
import { DockedBar } from '../../../components/DockedBar';
import { getErrorText } from '../../../components/errorText';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/ScrollContent';
import { Spinner } from '../../../components/Spinner';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { spacing } from '../../../theme';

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
  const navigation = useStackNavigation();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const hasResult = Boolean(result);
  const canRetry = isConnectionError(error);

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

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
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
        {result ?? (
          <>
            {isBusy && <Spinner size="large" style={styles.spinner} />}
            {!isBusy && !error && prompt}
            {error && (
              <>
                <Notice tone="danger" message={getErrorText(error)} />
                <Button
                  label={t(canRetry ? 'common.retry' : 'handover.enterAgain')}
                  onPress={canRetry ? () => onSubmit(code) : clearCode}
                />
              </>
            )}
            {!isBusy && footer}
          </>
        )}
      </ScrollContent>
      {hasResult && (
        <DockedBar>
          <Row wrap gap="sm">
            {confirmation ? (
              <>
                <Button
                  label={t('common.cancel')}
                  variant="secondary"
                  disabled={isBusy}
                  onPress={clearCode}
                />
                <Button
                  {...confirmation}
                  isBusy={isBusy}
                  style={styles.mainButton}
                />
              </>
            ) : (
              <>
                <Button
                  label={t('common.done')}
                  variant="secondary"
                  onPress={navigation.goBack}
                />
                <Button
                  label={t('handover.nextCode')}
                  onPress={clearCode}
                  style={styles.mainButton}
                />
              </>
            )}
          </Row>
        </DockedBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
  },
  spinner: { padding: spacing.xl },
  mainButton: { flexGrow: 1 },
});
