import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

const METRO_PORT = '8081';

/** Says where `expo start` with these arguments serves the app. */
export function printAddresses(args: string[]): void {
  const options = { port: { type: 'string', short: 'p' } } as const;
  const { values } = parseArgs({ args, options, strict: false });
  const port = values.port ?? process.env.RCT_METRO_PORT ?? METRO_PORT;
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);

  console.log(`Web:     http://localhost:${port}`);
  console.log(`Expo Go: exp://${lan?.address ?? '127.0.0.1'}:${port}`);
}
