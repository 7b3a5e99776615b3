import { spawn } from 'node:child_process';

import buildServer from './buildServer';
import { writeFonts } from './fonts';

await Promise.all([buildServer(), writeFonts()]);

// Expo serves the app, and passes `/api` on to the server: see apps/mobile/metro.config.js.
const { PORT = '3000', EXPO_PORT = '8081' } = process.env;

const server = spawn('tsx', ['watch', '--clear-screen=false', 'apps/server/src/cli/main.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: '127.0.0.1', PUBLIC_URL: `http://localhost:${EXPO_PORT}` },
});
const expo = spawn('expo', ['start', '--port', EXPO_PORT, ...process.argv.slice(2)], {
  cwd: 'apps/mobile',
  stdio: 'inherit',
  env: { ...process.env, API_PORT: PORT, EXPO_NO_TELEMETRY: '1' },
});

function stopBoth(): void {
  server.kill();
  expo.kill();
}

for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
