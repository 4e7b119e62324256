import { ZodError } from 'zod';

export const CONNECTION_FAILED = 'Connection failed';

/** Why a source gave nothing usable. The message is public: /health shows it. */
export class SourceError extends Error {
  constructor(
    message: string,
    readonly status?: number
  ) {
    super(message);
  }
}

/** Undefined when the fault is not the source's. */
export function sourceFault(error: unknown) {
  if (error instanceof SourceError) return error.message;
  if (error instanceof SyntaxError || error instanceof ZodError) return 'Unreadable reply';
}
