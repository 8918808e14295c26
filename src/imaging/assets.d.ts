declare module '*/NotoSans_600SemiBold.ttf' {
  const metroAsset: number;
  export default metroAsset;
}

declare module '*/NotoSans_600SemiBold.ttf?url' {
  const url: string;
  export default url;
}

declare module '*/canvaskit.wasm?url' {
  const url: string;
  export default url;
}
