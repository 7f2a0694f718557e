import { logError } from '@libs/log';

import { Component, type ReactNode } from 'react';

import i18next from 'i18next';

import { Button } from './Button/Button';
import { EmptyState } from './EmptyState/EmptyState';
import { Screen } from './Screen/Screen';

type ErrorBoundaryProps = { onError: () => void; children: ReactNode };

/** Restart mounts the whole app afresh, from what is stored. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    logError('A screen crashed', error);
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title={i18next.t('common.crashed')}
          hint={i18next.t('common.crashedHint')}>
          <Button
            kind="accent"
            label={i18next.t('common.restart')}
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
