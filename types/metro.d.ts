/// <reference types="expo/types" />

declare module '*.webp' {
  const assetModule: number;
  export default assetModule;
}
