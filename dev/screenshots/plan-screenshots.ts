import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chunk, partition } from 'es-toolkit';

import type { Preferences } from '@/stores/preferences-store';

import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const BATCH_SIZE = 4;

interface Variant {
  /** Replaces the scenario's state in the screenshot's name. */
  state?: string;
  theme: 'light' | 'dark';
  language: Preferences['language'];
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  hasLongText: boolean;
  fontScale: number;
}

export interface Screenshot extends Variant {
  /** `<screen>.<state>.<theme>.<language>` */
  name: string;
  scenario: Scenario;
}

const DEFAULT_VARIANT: Variant = {
  theme: 'light',
  language: 'en',
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
  hasLongText: false,
  fontScale: 1,
};

const SMALL_PHONE_VARIANT: Variant = {
  ...DEFAULT_VARIANT,
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};

const CONTENT_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, theme: 'dark', language: 'ko' },
  { ...SMALL_PHONE_VARIANT, state: 'long-text', hasLongText: true },
  { ...SMALL_PHONE_VARIANT, state: 'large-text', fontScale: 1.3 },
  { ...SMALL_PHONE_VARIANT, state: 'large-text', fontScale: 1.3, language: 'ko' },
];

function listScreenshots(scenario: Scenario): Screenshot[] {
  const variants = scenario.state === 'content' ? CONTENT_VARIANTS : [DEFAULT_VARIANT];
  return variants.map((variant) => ({
    ...variant,
    scenario,
    name: [scenario.screen, variant.state ?? scenario.state, variant.theme, variant.language].join('.'),
  }));
}

/** A filter selects the scenario file of that name, or else each screenshot whose name contains it. */
export async function planScreenshots(filters: string[]): Promise<Screenshot[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const toFileName = (filter: string): string => `${path.basename(filter, '.ts')}.ts`;
  const nameFilters = filters.filter((filter) => !fileNames.includes(toFileName(filter)));

  const screenshots: Screenshot[] = [];
  for (const fileName of fileNames) {
    const isFileSelected = filters.length === 0 || filters.map(toFileName).includes(fileName);
    if (!isFileSelected && nameFilters.length === 0) continue;
    const { scenarios } = (await import(pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href)) as {
      scenarios: Scenario[];
    };
    screenshots.push(
      ...scenarios
        .flatMap(listScreenshots)
        .filter(({ name }) => isFileSelected || nameFilters.some((filter) => name.includes(filter))),
    );
  }
  if (screenshots.length === 0)
    throw new Error(`No scenario file or screenshot matches "${filters.join(' ')}".`);
  return screenshots;
}

/** The screenshots of a batch run concurrently on the same data, so a scenario that writes data runs alone. */
export function groupIntoBatches(screenshots: Screenshot[]): Screenshot[][] {
  const [writers, readers] = partition(screenshots, ({ scenario }) =>
    Boolean(scenario.prepare ?? scenario.changeData ?? scenario.writesData),
  );
  const [longText, seedText] = partition(readers, ({ hasLongText }) => hasLongText);
  return [...chunk(seedText, BATCH_SIZE), ...chunk(longText, BATCH_SIZE), ...chunk(writers, 1)];
}
