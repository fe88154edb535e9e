/** The URL of a file that `scripts/webAssets` puts into the web build. */
export function getAssetUrl(fileName: string): string {
  return `/engines/${fileName}`;
}
