import { Component, type ReactNode } from 'react';
import { Button, EmptyState, ScreenFrame } from './ui';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <EmptyState
          illustration="flag"
          title="Something went wrong"
          message="Everything you saved is safe, and a match in progress is still running."
        >
          <Button label="Reopen Evenside" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </ScreenFrame>
    );
  }
}
