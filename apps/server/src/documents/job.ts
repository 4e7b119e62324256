// What passes between the server and the process that reads documents.
import type { Day } from '@kesedar/core/calendar';
import type { Answers, DocumentRefusal, DocumentReply } from '@kesedar/core/document';

export interface UploadedFile {
  kind: 'pdf' | 'sheet' | 'html' | 'csv' | 'photo' | 'heic';
  bytes: Uint8Array;
}

export interface Upload {
  files: UploadedFile[];
  password?: string;
  version?: number;
  answers?: Answers;
}

export interface Job extends Upload {
  today: Day;
  forModel: boolean;
}

/** A page as the AI model gets it: text without the holder's details, or a JPEG. */
export type ModelPage = string | Uint8Array;

/** Hands the pages over as soon as they are extracted, so that the model reads at the same time. */
export type OfferToModel = (pages: ModelPage[]) => void;

/** `crash` is the kind of failure, for the log: an error's own message may quote the document. */
export type Outcome = { reply?: DocumentReply } | { refusal: DocumentRefusal; crash?: string };

export type WorkerMessage = Outcome | { modelPages: ModelPage[] };

export class DocumentRefused extends Error {
  constructor(
    readonly refusal: DocumentRefusal,
    readonly crash?: string
  ) {
    super(refusal);
  }
}

export function wipe({ files }: Upload) {
  for (const { bytes } of files) bytes.fill(0);
}
