export type OutgoingFile = { name: string; mimeType: string; bytes: Uint8Array };

/** `size` is known before reading, so that an oversized file is refused at once. `name` is empty when unknown. */
export type IncomingFile = { name: string; size: number; read: () => Promise<Uint8Array> };

/** Sizes are in points. */
export type PrintJob = { name: string; html: string; width: number; height: number; margin: number };

export type Files = {
  /** Hands the file to the share sheet, or downloads it in a browser. A cancelled sheet resolves too. */
  share: (file: OutgoingFile) => Promise<void>;
  /** A browser without a share sheet copies the text. On a plain HTTP page it can do neither. */
  shareText?: (text: string) => Promise<'shared' | 'copied'>;
  /** Shares the page as a PDF, or opens the browser's print dialog. */
  print: (job: PrintJob) => Promise<void>;
  /** Resolves with nothing when the user cancels. */
  pick: () => Promise<IncomingFile | undefined>;
  /** Reaches a file that another app opened with ours. It can be read once. Browsers have no such thing. */
  open?: (address: string) => IncomingFile;
  /** Removes what sharing, printing and picking left on the device. */
  clearTemporary?: () => void;
};
