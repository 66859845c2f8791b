import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';

import { EmptyStateView } from '../components/EmptyStateView';
import { ScreenLayout } from '../components/ScreenLayout';
import type { CrashReporter } from '../services/types';

export class ErrorBoundary extends Component<PropsWithChildren<{ crashReporter: CrashReporter }>> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout>
        <EmptyStateView
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Nocturn hit an unexpected error. Your pending acknowledgments and messages are safe."
          action={{
            label: 'Restart Nocturn',
            icon: RotateCcw,
            variant: 'primary',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScreenLayout>
    );
  }
}
