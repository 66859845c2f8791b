import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

import { ActionMenuSheet, type MenuAction } from '../../../../components/ActionMenuSheet';
import { showToast } from '../../../../components/toast';
import type { OutgoingPhoto } from '../../../../services/media';
import { useServices } from '../../../../services/ServicesContext';
import { useMediaPermission } from '../../hooks/useMediaPermission';
import type { DraftAttachment } from '../../types';

interface AttachMenuSheetProps {
  onPick: (attachments: DraftAttachment[]) => void;
  onClose: () => void;
}

function convertPhoto({ file, width, height }: OutgoingPhoto): DraftAttachment {
  // A picker reports 0 when the system does not know the size.
  return { kind: 'photo', file, media: width > 0 && height > 0 ? { width, height } : undefined };
}

export function AttachMenuSheet({ onPick, onClose }: AttachMenuSheetProps) {
  const { media } = useServices();
  const requestPermission = useMediaPermission();

  const takePhoto = async () =>
    (await requestPermission('camera')) ? (await media.takePhoto()).map(convertPhoto) : [];
  const pickPhotos = async () => (await media.pickPhotos()).map(convertPhoto);
  const pickDocuments = async () => (await media.pickDocuments()).map((file) => ({ kind: 'document' as const, file }));

  function attachFiles(pickFiles: () => Promise<DraftAttachment[]>) {
    pickFiles().then(onPick, () => showToast('Couldn’t attach the file', { kind: 'error' }));
  }

  const actions: MenuAction[] = [
    { label: 'Camera', icon: Camera, onPress: () => attachFiles(takePhoto) },
    { label: 'Photo library', icon: Images, onPress: () => attachFiles(pickPhotos) },
    { label: 'Document', description: 'Up to 25 MB', icon: FileText, onPress: () => attachFiles(pickDocuments) },
  ];
  return <ActionMenuSheet title="Attach" actions={actions} onClose={onClose} />;
}
