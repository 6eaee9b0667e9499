// Expo's command line, kept off the network on every operating system.
import { spawn } from 'node:child_process';

import { printAddresses } from './print-addresses';

const args = process.argv.slice(2);
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

expo.on('exit', (code) => process.exit(code ?? 1));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

// Expo prints its own addresses and QR code only to a terminal.
if (args[0] === 'start' && !process.stdout.isTTY) printAddresses(args);
