import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = fromHere('../migrations');
export const WEB_BUILD_DIR = fromHere('../../mobile/dist');

/** A file of the web build with its hash in its name, which therefore never changes. */
export const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** TypeScript when the server runs from source, JavaScript when it runs from its bundle. */
export const DOCUMENT_WORKER = fromHere(`./document-worker${extname(import.meta.url)}`);
