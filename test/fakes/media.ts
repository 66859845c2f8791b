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
    start: jest.fn(() => Promise.resolve()),
    getStatus: jest.fn<ReturnType<VoiceRecorder['getStatus']>, []>(() => ({
      isRecording: true,
      durationMs: 3000,
      level: 0.5,
    })),
    stop: jest.fn(() => Promise.resolve(addOutgoingFile('Voice note.m4a'))),
  } satisfies VoiceRecorder;
  const player = {
    playFrom: jest.fn((_positionMs: number) => Promise.resolve()),
    release: jest.fn(),
  } satisfies VoicePlayer;

  const service = {
    findUri: (file) => (uris.has(getUri(file)) ? getUri(file) : null),
    writeFile: async (file, content) => {
      if (content instanceof ReadableStream) await content.pipeTo(new WritableStream());
      uris.add(getUri(file));
    },
    copyFile: (_source, destination) => Promise.resolve(void uris.add(getUri(destination))),
    deleteFile: (file) => void uris.delete(getUri(file)),
    eraseFiles: () => uris.clear(),
    uploadFile: jest.fn<ReturnType<MediaService['uploadFile']>, Parameters<MediaService['uploadFile']>>(),
    openFile: jest.fn((_file: FileRef, _contentType: string) => Promise.resolve()),
    pickPhotos: jest.fn<ReturnType<MediaService['pickPhotos']>, []>(() => Promise.resolve([])),
    takePhoto: jest.fn<ReturnType<MediaService['takePhoto']>, []>(() => Promise.resolve([])),
    pickDocuments: jest.fn<ReturnType<MediaService['pickDocuments']>, []>(() => Promise.resolve([])),
    useRecorder: () => recorder,
    createPlayer: () => player,
    requestPermission: jest.fn(() => Promise.resolve(true)),
    openSettings: jest.fn(() => Promise.resolve()),
  } satisfies MediaService;

  return { ...service, uris, recorder, player, addOutgoingFile };
}
