import { Asset } from 'expo-asset';

/** In an Android release an image is a resource, and only an asset made from its URI gets a file. */
async function getAssetFileUri(assetModule: number): Promise<string> {
  const asset = await Asset.fromURI(Asset.fromModule(assetModule).uri).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** The font in which the watermark and the share mark are set. */
export function getExportFontUri(): Promise<string> {
  return getAssetFileUri(require('@assets/fonts/Inter-SemiBold.ttf'));
}

/** A schematic ID card, on which templates are previewed. */
export function getSampleCardUri(): Promise<string> {
  return getAssetFileUri(require('@assets/images/watermark-sample.png'));
}
