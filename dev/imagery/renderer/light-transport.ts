import { createRandom } from '../noise';
import { add, addScaled, createVector, dot, multiply, normalize, scale, type Vector } from '../vector';
import { buildBvh, type Bvh } from './build-bvh';
import { castRay, type Hit } from './cast-ray';
import type { Scene } from './scene';

export const BLACK = createVector(0, 0, 0);
const SUN_COLOR = createVector(1, 0.92, 0.8);
const SKY_COLOR = createVector(0.82, 0.95, 1.16);
const SUN_ANGULAR_RADIUS = 0.012;
const CACHE_CELL_SIZE = 0.17;
const CACHE_SAMPLE_COUNT = 32;
const MAX_BOUNCE_COUNT = 5;

/** Uniform point on the unit sphere for `u` and `v` in [0, 1). */
export function sampleSphere(u: number, v: number): Vector {
  const y = 1 - 2 * u;
  const radius = Math.sqrt(1 - y * y);
  return createVector(radius * Math.cos(2 * Math.PI * v), y, radius * Math.sin(2 * Math.PI * v));
}

/** Diffuse path tracer. Bounces after the first read an irradiance cache on a voxel grid. */
export class LightTransport {
  readonly bvh: Bvh;
  readonly getRandom = createRandom(1);
  private readonly sunDirection: Vector;
  private readonly sunIntensity: number;
  private readonly skyRadiance: Vector;
  private readonly cache = new Map<number, { sum: Vector; sampleCount: number }>();

  constructor(scene: Scene) {
    this.bvh = buildBvh(scene.meshes.flat());
    this.sunDirection = normalize(createVector(...scene.sunDirection));
    this.sunIntensity = scene.sunIntensity;
    this.skyRadiance = scale(SKY_COLOR, scene.skyIntensity);
  }

  sampleSunlight(position: Vector, normal: Vector): Vector {
    const cosine = dot(normal, this.sunDirection);
    if (cosine <= 0 || this.sunIntensity === 0) return BLACK;
    const direction = addScaled(
      this.sunDirection,
      sampleSphere(this.getRandom(), this.getRandom()),
      SUN_ANGULAR_RADIUS,
    );
    return castRay(this.bvh, position, direction) ? BLACK : scale(SUN_COLOR, this.sunIntensity * cosine);
  }

  /** One cosine-weighted sample, chosen by `u` and `v`, of the sky and bounced light that reaches `hit`. */
  sampleAmbientLight(hit: Hit, u: number, v: number, bounceCount = 0): Vector {
    return this.sampleRadiance(
      hit.position,
      normalize(addScaled(hit.normal, sampleSphere(u, v), 0.999)),
      bounceCount,
    );
  }

  sampleRadiance(origin: Vector, direction: Vector, bounceCount = 0): Vector {
    const hit = castRay(this.bvh, origin, direction);
    if (!hit) return this.skyRadiance;
    if (hit.material.kind === 'emitter') return hit.material.color;
    return multiply(hit.material.color, this.getCachedIrradiance(hit, bounceCount + 1));
  }

  private getCachedIrradiance(hit: Hit, bounceCount: number): Vector {
    const { position, normal } = hit;
    const cell =
      (Math.floor(position.x / CACHE_CELL_SIZE) * 256 + Math.floor(position.y / CACHE_CELL_SIZE)) * 256 +
      Math.floor(position.z / CACHE_CELL_SIZE);
    const key = (cell * 27 + Math.round(normal.x) * 9 + Math.round(normal.y) * 3 + Math.round(normal.z)) | 0;
    let entry = this.cache.get(key);
    if (!entry) {
      entry = { sum: BLACK, sampleCount: 0 };
      this.cache.set(key, entry);
    }
    if (entry.sampleCount < CACHE_SAMPLE_COUNT && bounceCount < MAX_BOUNCE_COUNT) {
      const ambient = this.sampleAmbientLight(hit, this.getRandom(), this.getRandom(), bounceCount);
      entry.sum = add(entry.sum, add(ambient, this.sampleSunlight(position, normal)));
      entry.sampleCount++;
    }
    return scale(entry.sum, 1 / Math.max(1, entry.sampleCount));
  }
}
