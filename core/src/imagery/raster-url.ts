/** The path of the `getSceneRaster` route. The image behind one path never changes. */
export function buildRasterUrl(scene: { id: string; version: number }): string {
  return `/scenes/${scene.id}/rasters/${scene.version}`;
}
