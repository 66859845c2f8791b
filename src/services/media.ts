/** Identifies a file of the app. It holds no URI, because iOS moves the app's directories on an update. */
export interface FileRef {
  /** An `outgoing` file stays until it is deleted; the system can evict a `cache` file. */
  area: 'outgoing' | 'cache';
  id: string;
  name: string;
}

export interface OutgoingFile extends FileRef {
  sizeBytes: number;
}

export interface OutgoingPhoto {
  file: OutgoingFile;
  width: number;
  height: number;
}

export type ByteStream = ReadableStream<Uint8Array<ArrayBuffer>>;

export type MediaPermission = 'camera' | 'microphone';

export interface UploadRequest {
  file: FileRef;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface VoiceRecorder {
  start(): Promise<void>;
  /** `level` runs from 0 (silence) to 1. A phone call can end the recording and reset `durationMs`. */
  getStatus(): { isRecording: boolean; durationMs: number; level: number };
  stop(): Promise<OutgoingFile>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  hasFinished: boolean;
  hasFailed: boolean;
}

export interface VoicePlayer {
  playFrom(positionMs: number): Promise<void>;
  release(): void;
}

export interface MediaFiles {
  /** Returns null when the file does not exist. */
  findUri(file: FileRef): string | null;
  /** The file appears once it is complete. Rejects with the error of a stream that fails. */
  writeFile(file: FileRef, content: Uint8Array<ArrayBuffer> | ByteStream): Promise<void>;
  copyFile(source: FileRef, destination: FileRef): Promise<void>;
  deleteFile(file: FileRef): void;
  eraseFiles(): void;
  /** Streams the file as the request body. Resolves for every HTTP status; rejects when the connection fails. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Hands the file to the system, which previews, saves or shares it. */
  openFile(file: FileRef, contentType: string): Promise<void>;
}

/** Each picker resolves to an empty list when the user dismisses it. */
export interface MediaPickers {
  pickPhotos(): Promise<OutgoingPhoto[]>;
  takePhoto(): Promise<OutgoingPhoto[]>;
  pickDocuments(): Promise<OutgoingFile[]>;
}

export interface MediaAudio {
  /** A React hook. It holds the microphone, and keeps the screen on, until its component unmounts. */
  useRecorder: () => VoiceRecorder;
  createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): VoicePlayer;
}

export interface MediaService extends MediaFiles, MediaPickers, MediaAudio {
  /** Prompts if the user has not decided yet. Resolves to whether the permission is granted. */
  requestPermission(permission: MediaPermission): Promise<boolean>;
  openSettings(): Promise<void>;
}
