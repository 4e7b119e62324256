import type { Api, ServerContext } from '../context';

export async function registerDocuments(_app: Api, _context: ServerContext) {}
