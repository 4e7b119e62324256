// The app's records, sync, sign-in and backups without its screens, on real SQLite. Each copy has
// its own database and clock, so that one process can play several devices.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { compileFunction } from 'node:vm';
import type { Book } from '@kesedar/core/book';
import type { Write } from '@kesedar/core/record';
import { build, type Plugin } from 'esbuild';
import { memoize } from 'es-toolkit';

const ENTRY = [
  'shared/api',
  'shared/db',
  'shared/lib/clock',
  'entity/account',
  'view/backup/model/backupFile',
].map((path) => `export * from './src/${path}';`);

const FILES = `
  exports.saveText = (name, text) => { device.file = text; };
  exports.pickFile = () => ({ size: Buffer.byteLength(device.file) });
  exports.readPickedText = () => device.file;`;
const SCREENS = 'exports.showToast = () => {}; exports.i18n = { t: String };';

const withoutScreens = (root: string): Plugin => ({
  name: 'without-screens',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^expo-sqlite$/ }, () => ({
      path: join(root, '__mocks__/expo-sqlite.js'),
    }));
    onResolve(
      { filter: /^(@?react-native|expo|~\/shared\/(ui|i18n|format|files)$)/ },
      ({ path }) => ({
        path,
        namespace: 'absent',
      })
    );
    onResolve({ filter: /^(\w|@tanstack)/ }, () => ({ external: true }));
    onLoad({ filter: /./, namespace: 'absent' }, ({ path }) => ({
      contents: path.endsWith('files') ? FILES : SCREENS,
    }));
  },
});

const compile = memoize(async (root: string) => {
  const { outputFiles } = await build({
    stdin: {
      contents: ["require('expo-sqlite').fileOnDisk = device.database;", ...ENTRY].join('\n'),
      resolveDir: root,
    },
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'node',
    define: { __DEV__: 'false' },
    plugins: [withoutScreens(root)],
  });
  return compileFunction(outputFiles[0]!.text, ['module', 'require', 'Date', 'device']);
});

interface HeadlessApp {
  api: { defaults: { baseURL?: string; proxy?: false } };
  commit(writes: readonly Write[]): Promise<unknown>;
  loadDevice(): Promise<{ book: Book; settings: { session?: { userId: string } } }>;
  requestCode(email: string): Promise<unknown>;
  signIn(email: string, code: string): Promise<boolean>;
  syncNow(userId: string): Promise<unknown>;
}

interface HeadlessDevice {
  now: () => number;
  /** The one that the app last saved, and the one that it picks. */
  file?: string;
  database?: Uint8Array;
}

export async function startHeadlessApp(
  serverUrl: string,
  device: HeadlessDevice,
  checkout = join(import.meta.dirname, '..')
) {
  const root = join(checkout, 'apps/mobile');
  const module = { exports: {} as HeadlessApp };
  class DeviceDate extends Date {
    static override now = () => device.now();
  }
  (await compile(root))(module, createRequire(join(root, 'package.json')), DeviceDate, device);
  Object.assign(module.exports.api.defaults, { baseURL: serverUrl, proxy: false });
  return module.exports;
}
