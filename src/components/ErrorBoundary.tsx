import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error. Its button mounts them again with fresh state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          artwork={<IconBadge icon="alert-circle-outline" tone="danger" size={88} />}
          title="Something went wrong"
          message="Keepby hit an unexpected error. Your saved returns are safe."
          action={{
            label: 'Back to my returns',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
