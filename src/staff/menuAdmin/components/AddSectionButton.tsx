import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { spacing } from '../../../theme';

/** Ends a list of categories or component groups. */
export function AddSectionButton(props: ButtonProps): ReactNode {
  return (
    <Button
      icon="add"
      variant="tint"
      size="medium"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
