import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import type { ReactNode } from 'react';

import { EmptyStateView } from './EmptyStateView';

interface ErrorStateViewProps {
  /** Names what failed: "Couldn’t load hosts". */
  title: string;
  message: string;
  onRetry: () => void;
  isCompact?: boolean;
  children?: ReactNode;
}

export function ErrorStateView({ onRetry, ...viewProps }: ErrorStateViewProps) {
  return (
    <EmptyStateView
      {...viewProps}
      icon={ServerCrash}
      tone="danger"
      action={{
        label: 'Try again',
        icon: RefreshCw,
        variant: viewProps.isCompact ? 'tinted' : 'primary',
        onPress: onRetry,
      }}
    />
  );
}
