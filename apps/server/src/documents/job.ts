// What passes between the server and the process that reads documents.
import type { Day } from '@kesedar/core/calendar';
import type { DocumentRefusal, Reading } from '@kesedar/core/document';

export interface UploadedFile {
  kind: 'pdf' | 'sheet' | 'html' | 'photo' | 'heic';
  bytes: Uint8Array;
}

export interface Upload {
  files: UploadedFile[];
  password?: string;
}

export interface Job extends Upload {
  today: Day;
  forModel: boolean;
}

/** A page as the AI model gets it: text without the holder's details, or a JPEG. */
export type ModelPage = string | Uint8Array;

export interface Result {
  reading?: Reading;
  modelPages: ModelPage[];
}

export type Outcome = Result | { refusal: DocumentRefusal };

export class DocumentRefused extends Error {
  constructor(readonly refusal: DocumentRefusal) {
    super(refusal);
  }
}

export function wipe({ files }: Upload) {
  for (const { bytes } of files) bytes.fill(0);
}
