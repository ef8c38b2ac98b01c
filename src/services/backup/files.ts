/** Files are not part of `Device`, so that launch does not load their modules. */
import type { Delivery, Destination, OutgoingFile, PickedFile } from '@/platform/files/contract';
import { files } from '@/platform/files/files';

export type { Delivery, Destination, OutgoingFile, PickedFile };

export const DESTINATIONS = files.destinations;

export function sendFile(file: OutgoingFile, destination: Destination): Promise<Delivery> {
  return files.send(file, destination);
}
