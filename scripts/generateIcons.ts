// Writes a Material Icons font that holds only the icons named in src, and its glyph map.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import subsetFont from 'subset-font';

const PACKAGE_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const STRING_LITERAL = /(?<=['"])[a-z0-9-]+(?=['"])/g;

/** Words that only happen to be icon names are included too, at about 100 bytes each. */
function listStringLiterals(): Set<string> {
  const sourcePaths = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => join('src', name));
  return new Set(
    sourcePaths.flatMap((path) => readFileSync(path, 'utf8').match(STRING_LITERAL) ?? []),
  );
}

async function generateIcons(): Promise<void> {
  const allGlyphs: Record<string, number> = JSON.parse(
    readFileSync(join(PACKAGE_DIRECTORY, 'glyphmaps/MaterialIcons.json'), 'utf8'),
  );
  const literals = listStringLiterals();
  const glyphs = Object.entries(allGlyphs).filter(([name]) => literals.has(name));
  const font = await subsetFont(
    readFileSync(join(PACKAGE_DIRECTORY, 'Fonts/MaterialIcons.ttf')),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'sfnt' },
  );
  writeFileSync('assets/TappetIcons.ttf', font);
  writeFileSync(
    'assets/TappetIcons.json',
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  console.log(`Wrote ${glyphs.length} icons in ${font.length} bytes.`);
}

void generateIcons();
