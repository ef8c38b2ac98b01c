export interface PickedFile {
  name: string;
  /** In bytes. Look at it before reading a file whole. */
  size: number;
  /** Up to `length` bytes; fewer only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Produces a file's text in pieces, awaiting each `write`, so that it is never whole in memory. */
export type Content = (write: (text: string) => Promise<void>) => Promise<void>;

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: Content;
}

export type Destination = 'share' | 'folder' | 'download';

/** Only `saved` is a confirmed write: neither a share sheet nor a download reports a cancel. */
export type Delivery = 'saved' | 'handedOver' | 'cancelled';

export interface Files {
  /** Where this device can send a file. */
  destinations: Destination[];
  /** Null when the player cancels. A browser opens its chooser only straight after a tap. */
  pick(): Promise<PickedFile | null>;
  send(file: OutgoingFile, destination: Destination): Promise<Delivery>;
  /** Writes a file to the app's private storage, and resolves only once all of it is there. */
  keep(name: string, content: Content): Promise<void>;
  openKept(name: string): Promise<PickedFile>;
  /** Removes the kept files but those, and the working copies of picked and sent files. */
  tidy(exceptKept?: string[]): Promise<void>;
}
