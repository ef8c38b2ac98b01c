import { getDocumentAsync } from 'expo-document-picker';
import type { Files, PickedFile } from './contract';

const KEPT_FOLDER = 'kept';

/** The browser reads a download from its address some time after the click. */
const DOWNLOAD_LIFETIME_MS = 60_000;

function readable(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

async function keptFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(KEPT_FOLDER, { create: true });
}

export const files: Files = {
  destinations: ['download'],

  async pick() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    URL.revokeObjectURL(asset.uri);
    return readable(asset.file);
  },

  async send({ name, mimeType, content }) {
    // A blob's bytes are the browser's to hold, outside the page's heap.
    const pieces: Blob[] = [];
    await content(async (text) => void pieces.push(new Blob([text])));

    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
    return 'handedOver';
  },

  async keep(name, content) {
    const handle = await (await keptFolder()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    try {
      await content((text) => stream.write(text));
    } catch (error) {
      await stream.abort();
      throw error;
    }
    await stream.close();
  },

  async openKept(name) {
    const handle = await (await keptFolder()).getFileHandle(name);
    return readable(await handle.getFile());
  },

  async tidy(exceptKept) {
    const folder = await keptFolder();
    for await (const name of folder.keys()) {
      if (name !== exceptKept) await folder.removeEntry(name);
    }
  },
};
