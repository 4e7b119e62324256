// Builds what a phone release is made from, with no native SDK, and checks what went into it.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { expo, MOBILE_DIR } from './expo';
import { filesUnder } from './files';

const BUNDLES_DIR = resolve('.cache/bundles');
const NATIVE_DIR = resolve('.cache/native');
const SHIPPED =
  /\/node_modules\/|\/(apps\/mobile|packages\/core)\/(src|assets)\/|\/apps\/mobile\/(index\.ts|global\.css)$|^\/?\W*(polyfill|shim|__prelude)/;

function buildHermesBundles() {
  expo(['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', BUNDLES_DIR], {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://kesedar.invalid',
  });
  const bundles = filesUnder(BUNDLES_DIR).filter((path) => path.endsWith('.hbc'));
  assert.equal(bundles.length, 2, 'Expected Hermes bytecode for Android and iOS');
  for (const bundle of bundles) {
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
    const strays = sources.filter(
      (source) => !SHIPPED.test(source) || source.includes('__tests__')
    );
    assert.deepEqual(strays, [], 'A release bundle holds files that must not ship');
    console.log(`${bundle}: ${(statSync(bundle).size / 1e6).toFixed(1)} MB, nothing from dev/`);
  }
}

function generateNativeProjects() {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'permissions']) {
    cpSync(`${MOBILE_DIR}/${name}`, `${NATIVE_DIR}/${name}`, { recursive: true });
  }
  expo(['prebuild', '--no-install'], { CI: '1' }, NATIVE_DIR);
  const generated = (path: string) => readFileSync(`${NATIVE_DIR}/${path}`, 'utf8');
  assert.match(generated('android/app/src/main/AndroidManifest.xml'), /allowBackup="false"/);
  assert.match(generated('android/app/src/main/AndroidManifest.xml'), /intent\.action\.SEND"/);
  assert.match(generated('ios/Kesedar/Info.plist'), /UIApplicationSceneManifest/);
  assert.doesNotMatch(generated('ios/Kesedar/Info.plist'), /Microphone/);
  assert.doesNotMatch(generated('ios/Kesedar/Kesedar.entitlements'), /aps-environment/);
}

for (const folder of [BUNDLES_DIR, NATIVE_DIR]) rmSync(folder, { recursive: true, force: true });
generateNativeProjects();
buildHermesBundles();
