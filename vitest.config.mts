import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: { include: ['{src,scripts}/**/__tests__/*.test.ts'], testTimeout: 300_000, hookTimeout: 300_000 },
});
