import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { FailureScreen } from './failure-screen';

/** Without it, an error thrown while rendering closes the app. A retry starts from the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailureMessage onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

function FailureMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title={t('errors.unexpected')}
      action={<Button icon="refresh" label={t('ui.retry')} onPress={onRetry} />}
    />
  );
}
