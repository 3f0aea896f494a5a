import { Component, type ReactNode } from 'react';

import { i18n } from '@/locales/i18n';

import { FailureScreen } from './FailureScreen';

/** Replaces the screens after a render error. The services, and so the queue, keep running. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title={i18n.t('shell.recoveryTitle')}
        message={i18n.t('shell.recoveryMessage')}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
