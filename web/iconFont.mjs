import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const FONT = /\/Ionicons\.ttf\?url$/;
const APP = path.join(import.meta.dirname, '../app');

const wordsOfApp = () =>
  new Set(
    readdirSync(APP, { recursive: true })
      .filter(file => /\.tsx?$/.test(file))
      .flatMap(file =>
        readFileSync(path.join(APP, file), 'utf8').match(/[a-z][a-z\d-]*/g),
      ),
  );

/** Ionicons is 390 kB. This keeps the icons whose name, with or without `-outline`, the app spells. */
export const iconFont = {
  name: 'icon-font',
  apply: 'build',
  enforce: 'pre',
  load: {
    filter: { id: FONT },
    async handler(id) {
      const file = id.replace('?url', '');
      const glyphs = JSON.parse(
        readFileSync(path.join(file, '../../glyphmaps/Ionicons.json'), 'utf8'),
      );
      const words = wordsOfApp();
      const used = Object.keys(glyphs)
        .filter(
          name => words.has(name) || words.has(name.replace('-outline', '')),
        )
        .map(name => glyphs[name]);
      const source = await subsetFont(
        readFileSync(file),
        String.fromCodePoint(...used),
      );
      const asset = this.emitFile({
        type: 'asset',
        name: 'Ionicons.ttf',
        source,
      });
      return `export default import.meta.ROLLUP_FILE_URL_${asset};`;
    },
  },
};
