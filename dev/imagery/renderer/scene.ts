import type { Mesh, Point } from './mesh';

export interface Scene {
  meshes: Mesh[];
  camera: {
    position: Point;
    target: Point;
    /** Horizontal, in degrees. */
    fieldOfView: number;
  };
  /** Points towards the sun. */
  sunDirection: Point;
  sunIntensity: number;
  skyIntensity: number;
  /** Mean luminance of the image before tone mapping. */
  exposure: number;
}
