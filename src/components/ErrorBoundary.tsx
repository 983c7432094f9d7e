import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed tree with a button that mounts it again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        illustration="counter-bell"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{
          label: i18n.t('common.crash.restart'),
          icon: 'refresh',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
