declare module 'libheif-js/libheif-wasm/libheif-bundle.mjs' {
  export interface HeifImage {
    get_width(): number;
    get_height(): number;
    display(target: ImageData, done: (filled: ImageData | null) => void): void;
    free(): void;
  }

  export interface Libheif {
    HeifDecoder: new () => { decoder: unknown; decode(bytes: Uint8Array): HeifImage[] };
    HeifImage: new (handle: unknown) => HeifImage;
    heif_js_context_get_image_handle(context: unknown, id: number): unknown;
    heif_context_free(context: unknown): void;
  }

  export default function load(): Libheif | Promise<Libheif>;
}
