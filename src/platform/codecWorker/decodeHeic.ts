import libheif from 'libheif-js/wasm-bundle';

// A decoder frees its previous file only when it reads the next, so one instance is reused.
const decoder = new libheif.HeifDecoder();

/** Decodes the primary image, with the file's rotation and mirroring applied. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageData | null> {
  const images = decoder.decode(bytes);
  try {
    const image = images.find((candidate) => candidate.is_primary());
    if (!image) return null;
    const target = new ImageData(image.get_width(), image.get_height());
    return await new Promise((resolve) => image.display(target, resolve));
  } finally {
    images.forEach((image) => image.free());
  }
}
