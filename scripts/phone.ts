// The server and Expo on the local network, for Expo Go or a development build.
import { spawn } from 'node:child_process';
import { expo } from './expo';

const PORT = process.env.PORT || '4100';

const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', ...process.env, PORT },
});
try {
  expo(['start', '--go', ...process.argv.slice(2)], { EXPO_PUBLIC_API_PORT: PORT });
} finally {
  server.kill();
}
