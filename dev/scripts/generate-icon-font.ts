import { glob, mkdir, readFile, writeFile } from 'node:fs/promises';

import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import { resolveProjectPath } from '../cli/paths';
import { runScript } from '../cli/run-script';

const IONICONS_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const SOURCE_PATTERN = '{app,components,hooks}/**/*.{ts,tsx}';
const OUTPUT_DIRECTORY = resolveProjectPath('assets/fonts');

/** Every quoted word in the app's source. One that is not an icon name selects no glyph. */
async function findStringLiterals(): Promise<Set<string>> {
  const literals = new Set<string>();
  for await (const filePath of glob(SOURCE_PATTERN, { cwd: resolveProjectPath('.') })) {
    const source = await readFile(resolveProjectPath(filePath), 'utf8');
    for (const [literal] of source.matchAll(/(?<=['"])[a-z-]+(?=['"])/g)) literals.add(literal);
  }
  return literals;
}

// The whole Ionicons font is 390 kB, so the app ships only the glyphs that it names.
runScript(async () => {
  const literals = await findStringLiterals();
  // A tab names its filled icon and derives the outline from it.
  const glyphs = Object.entries(ioniconsGlyphMap).filter(
    ([name]) => literals.has(name) || literals.has(name.replace(/-outline$/, '')),
  );
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(await readFile(IONICONS_FONT_PATH), characters, { targetFormat: 'truetype' });

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/icons.ttf`, font);
  await writeFile(
    `${OUTPUT_DIRECTORY}/icon-glyphs.json`,
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  console.log(`Wrote ${glyphs.length} glyphs in ${font.length} bytes.`);
});
