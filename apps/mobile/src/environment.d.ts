/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.otf' {
  const font: number;
  export default font;
}

declare module '*.png' {
  const image: number;
  export default image;
}
