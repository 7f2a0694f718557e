import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE = path.join(__dirname, '../node_modules/react-native-unistyles');

const read = file => readFileSync(path.join(PACKAGE, file), 'utf8');

// On an upgrade, check `splitStyleSheet` against the new source, then renew these two values.
it('wraps the private parts of the Unistyles that it was written for', () => {
  expect(JSON.parse(read('package.json')).version).toBe('3.3.0');
  expect(
    createHash('sha256').update(read('src/web/css/state.ts')).digest('hex'),
  ).toMatch(/^31025f64bbd83d48/);
});
