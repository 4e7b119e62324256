import type { Api, ServerContext } from '../context';

export async function registerAccounts(_app: Api, _context: ServerContext) {}
