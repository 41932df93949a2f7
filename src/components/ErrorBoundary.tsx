import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import ErrorState from './ErrorState';
import Screen from './Screen';

type Props = { children: ReactNode; onError: () => void };
type State = { hasError: boolean };

/** Replaces a crashed tree with a screen that mounts it again from its initial route. */
export default class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen isScrollable hasOfflineBanner={false}>
        <ErrorState
          title={i18n.t('app.crashTitle')}
          error="unknown"
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
