import { existsSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT ?? 4173);

if (!existsSync('dist/index.html')) {
  console.error('There is no web build to serve. Run `npm run build:web` first.');
  process.exit(1);
}

// `dev` looks files up on each request, so a rebuild needs no restart.
createServer(sirv('dist', { single: true, dev: true, etag: true })).listen(port, HOST, () => {
  console.log(`Serving dist/ at http://${HOST}:${port}`);
});
