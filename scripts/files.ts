import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Every file below a folder, in a fixed order, leaving out names that match `skip`. */
export function filesUnder(folder: string, skip?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skip?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, skip) : [path];
    })
    .sort();
}
