import type { Sharp } from 'sharp';
import { createImage } from '../image-file';
import { sampleFractalNoise } from '../noise';
import {
  add,
  addScaled,
  createVector,
  cross,
  dot,
  getFraction,
  mix,
  multiply,
  normalize,
  scale,
  smoothStep,
  subtract,
  type Vector,
} from '../vector';
import { castRay, type Hit } from './cast-ray';
import { denoiseBuffer, VectorBuffer } from './denoise';
import { BLACK, LightTransport, sampleSphere } from './light-transport';
import type { Scene } from './scene';

const WHITE = createVector(1, 1, 1);
const LUMINANCE_WEIGHTS = createVector(0.2126, 0.7152, 0.0722);
const AXIS_X = createVector(1, 0, 0);
const AXIS_Y = createVector(0, 1, 0);
const AXIS_Z = createVector(0, 0, 1);
/** Offsets the saturation that per-channel tone mapping adds. */
const SATURATION = 0.8;
const BUMP_STEP = 0.002;
/** Increments of the R2 low-discrepancy sequence. */
const SEQUENCE_STEP_U = 0.7548776662466927;
const SEQUENCE_STEP_V = 0.5698402909980532;

interface Surface {
  color: Vector;
  gloss: number;
  normal: Vector;
}

/** Projects the material's texture along the dominant axis of the normal and applies its relief. */
function getSurface({ position, normal, material: { texture, color, gloss } }: Hit): Surface {
  if (!texture) return { color, gloss, normal };
  const isHorizontal = Math.abs(normal.y) > 0.7;
  const axisU = !isHorizontal && Math.abs(normal.x) > Math.abs(normal.z) ? AXIS_Z : AXIS_X;
  const axisV = isHorizontal ? AXIS_Z : AXIS_Y;
  const u = dot(position, axisU);
  const v = dot(position, axisV);
  const texel = texture(u, v);
  if (texel.gloss < 0.7) return { color: texel.color, gloss: texel.gloss, normal };
  const slopeU = (texel.height - texture(u + BUMP_STEP, v).height) / BUMP_STEP;
  const slopeV = (texel.height - texture(u, v + BUMP_STEP).height) / BUMP_STEP;
  return {
    color: texel.color,
    gloss: texel.gloss,
    normal: normalize(addScaled(addScaled(normal, axisU, slopeU), axisV, slopeV)),
  };
}

function reflectRay(direction: Vector, normal: Vector): Vector {
  return addScaled(direction, normal, -2 * dot(direction, normal));
}

/** Opal glass and paper look dimmer towards their silhouette. */
function getEmission({ material, normal }: Hit, direction: Vector): Vector {
  return scale(material.color, 0.14 + 0.6 * dot(normal, direction) ** 4);
}

/** Out-of-focus trees, as seen through a window. */
function getBackdropColor({ x, y, z }: Vector): Vector {
  const foliage = smoothStep(
    -0.15,
    0.25,
    sampleFractalNoise(Math.atan2(x, -z) * 16, y * 16, 4) + 0.16 - y * 0.9,
  );
  return mix(createVector(0.95, 1, 1.05), createVector(0.16, 0.24, 0.1), foliage ** 0.5);
}

/** Narkowicz's fit of the ACES filmic curve. */
function toneMapChannel(value: number): number {
  return (value * (2.51 * value + 0.03)) / (value * (2.43 * value + 0.59) + 0.14);
}

function createBuffers(
  width: number,
  height: number,
): Record<'positions' | 'normals' | 'albedo' | 'sunlight' | 'ambient' | 'specular', VectorBuffer> {
  const createBuffer = (): VectorBuffer => new VectorBuffer(width, height);
  return {
    positions: createBuffer(),
    normals: createBuffer(),
    albedo: createBuffer(),
    sunlight: createBuffer(),
    ambient: createBuffer(),
    specular: createBuffer(),
  };
}

function sampleReflection(transport: LightTransport, hit: Hit, surface: Surface, direction: Vector): Vector {
  if (surface.gloss < 0.2) return BLACK;
  const jitter = sampleSphere(transport.getRandom(), transport.getRandom());
  const reflected = normalize(
    addScaled(reflectRay(direction, surface.normal), jitter, 0.02 + 0.2 * (1 - surface.gloss) ** 2),
  );
  const radiance = transport.sampleRadiance(hit.position, reflected);
  if (hit.material.kind === 'metal') return multiply(radiance, scale(surface.color, 0.7));
  const fresnel = 0.035 + 0.8 * (1 - Math.abs(dot(direction, surface.normal))) ** 5;
  return scale(radiance, fresnel * surface.gloss);
}

/** Path traces `scene` with `sampleCount` ambient rays a pixel. Lighting is denoised apart from the textures. */
export function renderScene(scene: Scene, width: number, height: number, sampleCount: number): Sharp {
  const transport = new LightTransport(scene);
  const buffers = createBuffers(width, height);
  const eye = createVector(...scene.camera.position);
  const forward = normalize(subtract(createVector(...scene.camera.target), eye));
  const right = normalize(cross(forward, AXIS_Y));
  const up = cross(right, forward);
  const pixelSize = (2 * Math.tan((scene.camera.fieldOfView * Math.PI) / 360)) / width;
  // A level camera shifts its lens down, which shows more floor and keeps verticals parallel.
  const horizonRow = height * (forward.y === 0 ? 0.45 : 0.5);
  let luminanceSum = 0;

  for (let index = 0; index < width * height; index++) {
    const column = index % width;
    const row = Math.floor(index / width);
    let direction = normalize(
      addScaled(
        addScaled(forward, right, (column - width / 2 + 0.37) * pixelSize),
        up,
        (horizonRow - row - 0.41) * pixelSize,
      ),
    );
    let hit = castRay(transport.bvh, eye, direction);
    if (hit?.material.kind === 'mirror') {
      direction = reflectRay(direction, hit.normal);
      hit = castRay(transport.bvh, hit.position, direction);
    }
    if (!hit || hit.material.kind === 'emitter') {
      buffers.albedo.set(index, WHITE);
      buffers.sunlight.set(
        index,
        hit ? getEmission(hit, direction) : scale(getBackdropColor(direction), scene.skyIntensity),
      );
      continue;
    }
    const surface = getSurface(hit);
    const firstSample = (column + row * 1031) * sampleCount;
    let ambient = BLACK;
    for (let sample = firstSample; sample < firstSample + sampleCount; sample++) {
      const light = transport.sampleAmbientLight(
        hit,
        getFraction(sample * SEQUENCE_STEP_U),
        getFraction(sample * SEQUENCE_STEP_V),
      );
      ambient = addScaled(ambient, light, 1 / sampleCount);
    }
    const sunlight = transport.sampleSunlight(hit.position, surface.normal);
    buffers.positions.set(index, hit.position);
    buffers.normals.set(index, hit.normal);
    buffers.albedo.set(index, scale(surface.color, hit.material.kind === 'metal' ? 0.3 : 1));
    buffers.ambient.set(index, ambient);
    buffers.sunlight.set(index, sunlight);
    buffers.specular.set(index, sampleReflection(transport, hit, surface, direction));
    luminanceSum += dot(multiply(add(ambient, scale(sunlight, 0.5)), surface.color), LUMINANCE_WEIGHTS);
  }

  const ambient = denoiseBuffer(buffers.ambient, buffers, [1, 2, 4, 7, 10, 3]);
  const sunlight = denoiseBuffer(buffers.sunlight, buffers, [1, 2]);
  const specular = denoiseBuffer(buffers.specular, buffers, [1, 2]);
  const gain = (scene.exposure * width * height) / luminanceSum;
  return createImage(width, height, (column, row) => {
    const index = row * width + column;
    const diffuse = multiply(buffers.albedo.get(index), add(ambient.get(index), sunlight.get(index)));
    const radiance = scale(add(diffuse, specular.get(index)), gain);
    const { x, y, z } = mix(scale(WHITE, dot(radiance, LUMINANCE_WEIGHTS)), radiance, SATURATION);
    return createVector(toneMapChannel(x), toneMapChannel(y), toneMapChannel(z));
  });
}
