export interface SharedFile {
  /** Without an extension. Characters that a file name cannot hold are replaced. */
  name: string;
  type: 'png' | 'markdown';
  /** Base64 for a PNG, text for Markdown. */
  content: string;
}

export interface FileSharingService {
  /** Opens the system's share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the shared files, which stay on disk because the receiving app can read them later. */
  eraseFiles(): Promise<void>;
}

export const SHARED_FILE_FORMATS = {
  png: { extension: 'png', encoding: 'base64', mimeType: 'image/png', UTI: 'public.png' },
  markdown: { extension: 'md', encoding: 'utf8', mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' },
} as const;

/** In characters; at 4 bytes each the name stays within the 255 bytes of a file system. */
const MAX_NAME_LENGTH = 60;

export function getSharedFileName({ name, type }: SharedFile): string {
  const safeName = [...name.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')].slice(0, MAX_NAME_LENGTH).join('');
  return `${safeName.replace(/^-|-$/g, '') || 'nocturn'}.${SHARED_FILE_FORMATS[type].extension}`;
}
