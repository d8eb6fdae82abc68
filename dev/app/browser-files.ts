import type { Files } from '@farm/app/src/services/files';

/** A desktop browser has no share sheet for files, so the file is downloaded. */
export const browserFiles: Files = {
  async pickFiles(maxByteCount) {
    const chosenFiles = await openFileInput();
    if (chosenFiles.length === 0) return { status: 'canceled' };
    const byteCount = chosenFiles.reduce((total, { size }) => total + size, 0);
    if (byteCount > maxByteCount) return { status: 'tooLarge' };
    const files = await Promise.all(
      chosenFiles.map(async (file) => ({
        name: file.name,
        bytes: new Uint8Array(await file.arrayBuffer()),
      })),
    );
    return { status: 'picked', files };
  },

  shareFile({ name, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  async shareDownload({ name, mediaType, url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
    const content = new Uint8Array(await response.arrayBuffer());
    await browserFiles.shareFile({ name, mediaType, content });
  },

  // The page keeps no copy of a download.
  deleteCachedFiles: () => undefined,
};

function openFileInput(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.hidden = true;
  // A detached input can be garbage-collected before a file is chosen.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
