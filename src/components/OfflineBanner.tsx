import WifiOff from 'lucide-react-native/icons/wifi-off';

import { formatTimestamp, type TimeValue } from '../utils/formatTime';
import { StatusBanner } from './StatusBanner';
import { TextLink } from './TextLink';

interface OfflineBannerProps {
  /** When the data on screen was fetched. */
  asOf?: TimeValue | null;
  detail?: string;
  onRetry: () => void;
}

export function OfflineBanner({ asOf, detail, onRetry }: OfflineBannerProps) {
  return (
    <StatusBanner
      tone="inverse"
      icon={WifiOff}
      title={asOf ? `Offline, as of ${formatTimestamp(asOf)}` : 'Offline'}
      detail={detail}
      trailing={<TextLink label="Retry" color="onSurfaceInverse" onPress={onRetry} />}
    />
  );
}
