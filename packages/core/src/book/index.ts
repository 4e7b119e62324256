export { applyVersions, bookAfter, EMPTY_BOOK, type Book } from './book';
export { childrenOf, forwardingIn, parentFieldsOf, parentIdsOf, planFamilyRemoval } from './family';
export { isEntity, readingOf } from './reading';
export { PARENT_FIELDS, RECORD_SCHEMAS } from './schemas';
export { EMPTY_SHELF, shelve, type Shelf } from './shelf';
export { assertNoneStranded, stampWrites, successorOf } from './stamp';
