import type { FileRef, MediaService, OutgoingFile, VoicePlayer, VoiceRecorder } from '../../src/services/media';

const getUri = ({ area, id }: FileRef) => `file:///${area}/${id}`;

/** Keeps the set of existing files. A test scripts the pickers, the recorder and the upload through their mocks. */
export function createFakeMedia() {
  const uris = new Set<string>();
  let fileCount = 0;

  function addOutgoingFile(name: string, sizeBytes = 2048): OutgoingFile {
    const file: OutgoingFile = { area: 'outgoing', id: `file-${++fileCount}`, name, sizeBytes };
    uris.add(getUri(file));
    return file;
  }

  const recorder = {
    start: jest.fn(async () => undefined),
    getStatus: jest.fn(() => ({ durationMs: 3000, level: 0.5 })),
    stop: jest.fn(async () => addOutgoingFile('Voice note.m4a')),
  } satisfies VoiceRecorder;
  const player = {
    playFrom: jest.fn(async (_positionMs: number) => undefined),
    release: jest.fn(),
  } satisfies VoicePlayer;

  const service = {
    findUri: async (file) => (uris.has(getUri(file)) ? getUri(file) : null),
    writeFile: async (file) => void uris.add(getUri(file)),
    copyFile: async (_source, destination) => void uris.add(getUri(destination)),
    deleteFile: async (file) => void uris.delete(getUri(file)),
    eraseFiles: async () => uris.clear(),
    uploadFile: jest.fn<ReturnType<MediaService['uploadFile']>, Parameters<MediaService['uploadFile']>>(),
    openFile: jest.fn(async (_file: FileRef, _contentType: string) => undefined),
    pickPhotos: jest.fn<ReturnType<MediaService['pickPhotos']>, []>(async () => []),
    takePhoto: jest.fn<ReturnType<MediaService['takePhoto']>, []>(async () => []),
    pickDocuments: jest.fn<ReturnType<MediaService['pickDocuments']>, []>(async () => []),
    useRecorder: () => recorder,
    createPlayer: () => player,
    requestPermission: jest.fn(async (): Promise<boolean> => true),
    openSettings: jest.fn(async () => undefined),
  } satisfies MediaService;

  return { ...service, uris, recorder, player, addOutgoingFile };
}
