import { createRequire } from 'node:module';
import { vi } from 'vitest';

// The package's main entry imports react-native. Its headless entry is the same Skia API on CanvasKit.
vi.mock('@shopify/react-native-skia', async () => {
  const require = createRequire(import.meta.url);
  await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
  return { ...headless, ...headless.getSkiaExports() };
});
