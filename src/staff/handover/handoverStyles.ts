import { StyleSheet } from 'react-native';

export const handoverStyles = StyleSheet.create({
  /** Keeps the controls together on a tablet. */
  column: { width: '100%', maxWidth: 560, alignSelf: 'center' },
});
