import { getDocumentAsync } from 'expo-document-picker';
import type { Content, Files, PickedFile } from './contract';

/** A cache, because Safari before 26 lets no page write to the private file system. */
const KEPT = 'kept';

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

const addressOf = (name: string): string => new URL(name, location.origin).href;

/** A blob's bytes are the browser's to hold, outside the page's heap. */
async function blobOf(content: Content, type?: string): Promise<Blob> {
  const pieces: Promise<Blob>[] = [];
  await content(async (text) => {
    // A moment later, when the database is already making the next piece on its own thread.
    pieces.push(new Promise((resolve) => setTimeout(() => resolve(new Blob([text])))));
  });
  return new Blob(await Promise.all(pieces), { type });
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
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await blobOf(content, mimeType));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
    return 'handedOver';
  },

  async keep(name, content) {
    const response = new Response(await blobOf(content));
    await (await caches.open(KEPT)).put(addressOf(name), response);
  },

  async openKept(name) {
    const response = await caches.match(addressOf(name), { cacheName: KEPT });
    if (!response) throw new Error(`The browser no longer has ${name}.`);
    return readable(new File([await response.blob()], name));
  },

  async tidy(exceptKept = []) {
    const kept = await caches.open(KEPT);
    for (const request of await kept.keys()) {
      if (!exceptKept.map(addressOf).includes(request.url)) await kept.delete(request);
    }
  },
};
