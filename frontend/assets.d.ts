/// <reference types="expo/types" />

declare module '*.woff2' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const font: number;
  export default font;
}
