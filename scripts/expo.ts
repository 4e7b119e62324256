import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const MOBILE_DIR = 'apps/mobile';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its calls home. */
export function expo(args: string[], environment: NodeJS.ProcessEnv = {}, cwd = MOBILE_DIR) {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
