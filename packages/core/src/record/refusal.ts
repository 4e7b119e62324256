/** A write the rules do not allow. The app words the code in the user's language. */
export class Refusal extends Error {
  constructor(
    readonly code: 'oversell' | 'newer_record' | 'edited_since_import' | 'import_too_large'
  ) {
    super(code);
  }
}
