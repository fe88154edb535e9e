export const photos = {
  empty: (name: string) => `“${name}” is empty.`,
  unsupported: (name: string) =>
    `“${name}” is not a photo that Inkveil can open. Use JPEG, PNG, WebP or HEIC.`,
  tooLarge: (name: string, maxMegapixels: number) =>
    `“${name}” is too large. The limit is ${maxMegapixels} megapixels.`,
  truncated: (name: string) => `“${name}” is incomplete. Copy or download it again.`,
  unreadable: (name: string) => `“${name}” could not be opened. It may be damaged.`,
};
