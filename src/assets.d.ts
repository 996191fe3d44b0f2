// The bundler turns an imported asset into a handle for expo-asset or expo-image.
declare module "*.gwc" {
  const asset: number;
  export default asset;
}

declare module "*.jpg" {
  const asset: number;
  export default asset;
}
