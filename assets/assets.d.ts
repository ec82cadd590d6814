/** Metro turns an imported image or font into the id of a bundled asset. */
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
