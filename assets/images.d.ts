/** Metro turns an imported image into the id of a bundled asset. */
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
