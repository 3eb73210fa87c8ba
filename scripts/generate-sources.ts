import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { narrationEntries, quranEntries } from '@/data/sources';

import { buildNarrationSource } from './sources/build-narration-source';
import { buildQuranSource } from './sources/build-quran-source';

const OUTPUT_PATH = path.join(__dirname, '../data/sources.generated.json');

const sources = [...quranEntries.map(buildQuranSource), ...narrationEntries.map(buildNarrationSource)];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sources, null, 2)}\n`);
process.stdout.write(`Wrote ${sources.length} sources to data/sources.generated.json\n`);
