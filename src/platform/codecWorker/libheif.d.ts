declare module 'libheif-js/wasm-bundle' {
  interface HeifImage {
    get_width(): number;
    get_height(): number;
    is_primary(): boolean;
    display(target: ImageData, onDecoded: (result: ImageData | null) => void): void;
    free(): void;
  }

  export interface HeifDecoder {
    decode(bytes: Uint8Array): HeifImage[];
  }

  const libheif: { HeifDecoder: new () => HeifDecoder };
  export default libheif;
}
