import { Component, type ReactNode } from 'react';
import { Screen } from './Screen';
import { ErrorState } from './States';

/** Keeps a fault in one screen from blanking the app. */
export class ErrorBoundary extends Component<{ children: ReactNode; tab?: boolean }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen tab={this.props.tab}>
        <ErrorState
          title="This screen couldn't be shown."
          detail="Your stories and words are safe."
          onRetry={() => this.setState({ failed: false })}
        />
      </Screen>
    );
  }
}
