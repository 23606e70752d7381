import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const SERVER_PORT = process.env.PORT ?? '3000';
const EXPO_PORT = '8081';

const childProcesses = [];

/** The address in emailed links, which a phone on the same network must be able to open. */
function getPublicUrl() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return `http://${lanInterface?.address ?? 'localhost'}:${SERVER_PORT}`;
}

function stopAllProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill('SIGINT'));
}

/** When one process ends, the other is stopped too. */
function startProcess({ parameters, environment, stdio }) {
  const childProcess = spawn(process.execPath, parameters, {
    stdio,
    env: { ...process.env, ...environment },
  });
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopAllProcesses();
  });
  childProcesses.push(childProcess);
}

process.on('SIGINT', stopAllProcesses);
process.on('SIGTERM', stopAllProcesses);

startProcess({
  parameters: ['server/dev/index.js'],
  environment: { PORT: SERVER_PORT, PUBLIC_URL: process.env.PUBLIC_URL ?? getPublicUrl() },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo gets the terminal itself, because it prints its QR code and reads key presses only on a TTY.
startProcess({
  parameters: [EXPO_CLI_PATH, 'start', 'dev', '--port', EXPO_PORT],
  environment: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_API_PORT: SERVER_PORT },
  stdio: 'inherit',
});
