import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      '@': resolvePath('./src'),
      '@assets': resolvePath('./assets'),
      '@modules': resolvePath('./modules'),
    },
  },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.*'],
    setupFiles: ['test/setup/expoModules.ts', 'test/setup/headlessSkia.ts'],
    testTimeout: 60_000,
  },
});
