import { getAssetUrl } from './workers/assetUrl';

/** Imports a module that uses Skia. The package reads CanvasKit on import, so that loads first. */
export async function loadSkiaModule<Module>(importModule: () => Promise<Module>): Promise<Module> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: getAssetUrl });
  return importModule();
}
