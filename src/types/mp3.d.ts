declare module '*.mp3' {
  const assetModule: number;
  export default assetModule;
}
