import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE = path.join(
  __dirname,
  '../../node_modules/react-native-unistyles',
);

const read = file => readFileSync(path.join(PACKAGE, file), 'utf8');

// On an upgrade, check this folder against the new source, then renew these two values.
it('wraps the private parts of the Unistyles that it was written for', () => {
  expect(JSON.parse(read('package.json')).version).toBe('3.3.0');
  const source = [
    'core/getClassname',
    'web/create',
    'web/css/state',
    'web/shadowRegistry',
  ]
    .map(name => read(`src/${name}.ts`))
    .join('');
  expect(createHash('sha256').update(source).digest('hex')).toMatch(
    /^ba496f454a7670f3/,
  );
});
