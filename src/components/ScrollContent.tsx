import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: RefreshHandler;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen: cards with the standard gutter and gap. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
