import { confirmAction } from '../../../components/confirm';
import type { MediaPermission } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';

const DENIAL_TEXTS: Record<MediaPermission, { title: string; message: string }> = {
  camera: { title: 'Camera access is off', message: 'Allow the camera in Settings to take a photo.' },
  microphone: { title: 'Microphone access is off', message: 'Allow the microphone in Settings to record voice notes.' },
};

/** Returns a function that resolves to whether the permission is granted, and offers Settings when it is not. */
export function useMediaPermission(): (permission: MediaPermission) => Promise<boolean> {
  const { media } = useServices();
  return async (permission) => {
    if (await media.requestPermission(permission)) return true;
    const labels = { confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
    if (await confirmAction({ ...DENIAL_TEXTS[permission], ...labels })) await media.openSettings();
    return false;
  };
}
