import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = fromHere('../migrations');
export const WEB_BUILD_DIR = fromHere('../../mobile/dist');
