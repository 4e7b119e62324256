import type { Api, ServerContext } from './context';

export async function registerPrices(_app: Api, _context: ServerContext) {}
