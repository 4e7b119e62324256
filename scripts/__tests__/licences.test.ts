import { existsSync, readFileSync } from 'node:fs';
import { groupBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

const manifestIn = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
const licenceOf = (name) =>
  manifestIn([`apps/mobile/node_modules/${name}`, `node_modules/${name}`].find(existsSync)).license;

// `npx vitest run licences -u` rewrites the list after a change of libraries.
test('the About page names the licence of every library in the app', async () => {
  const libraries = uniq(
    ['apps/mobile', 'packages/core'].flatMap((folder) =>
      Object.keys(manifestIn(folder).dependencies)
    )
  )
    .filter((name) => !name.startsWith('@kesedar/'))
    .sort();
  await expect(`${JSON.stringify(groupBy(libraries, licenceOf), null, 2)}\n`).toMatchFileSnapshot(
    '../../apps/mobile/src/view/about/model/licences.json'
  );
});
