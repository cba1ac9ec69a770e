import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { BRAND, i18n } from '@stowshot/data';

import { ErrorState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';

interface State {
  crashed: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={BRAND.name}>
        <ErrorState
          message={i18n.t(
            'This could not be shown. Your saved photos are safe. If trying again does not help, close the app and open it again.',
          )}
          onRetry={() => this.setState({ crashed: false })}
        />
      </Screen>
    );
  }
}
