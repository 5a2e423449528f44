import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/app/components/ErrorState';

function RenderFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return <ErrorState message={t('states.crashMessage')} onRetry={onRetry} />;
}

interface ErrorBoundaryProps extends PropsWithChildren {
  /** A change clears the failure, without remounting children that have not failed. */
  resetKey?: string;
}

/** Keeps the header and the live connection when a view throws while it renders. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidUpdate({ resetKey }: ErrorBoundaryProps): void {
    if (resetKey !== this.props.resetKey) this.setState({ hasFailed: false });
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RenderFailure onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
