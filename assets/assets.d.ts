/** Metro turns an imported image or font into the id of a bundled asset. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
