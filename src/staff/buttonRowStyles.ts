import { StyleSheet } from 'react-native';

/** In a wrapping row, `main` takes the free width, and a button that wraps fills its own line. */
export const buttonRowStyles = StyleSheet.create({
  main: { flexGrow: 100 },
  secondary: { flexGrow: 1 },
});
