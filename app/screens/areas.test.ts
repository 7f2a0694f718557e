import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const importedAreas = (area: string): string[] =>
  readdirSync(path.join(__dirname, area), { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => path.join(__dirname, area, file))
    .flatMap(file =>
      [...readFileSync(file, 'utf8').matchAll(/from '(\.|@screens)(.*)'/g)].map(
        ([, start, rest]) =>
          start === '.'
            ? path.join(path.dirname(file), start + rest)
            : path.join(__dirname, rest),
      ),
    )
    .map(target => path.relative(__dirname, target).split(path.sep)[0])
    .filter(other => other !== area);

test('no import leads back to the area that it started from', () => {
  const imports = new Map(
    readdirSync(__dirname, { withFileTypes: true })
      .filter(entry => entry.isDirectory())
      .map(({ name }) => [name, [...new Set(importedAreas(name))]]),
  );
  const circlesFrom = (trail: string[]): string[] =>
    (imports.get(trail[0]) ?? []).flatMap(next =>
      trail.includes(next)
        ? [[next, ...trail].join(' ← ')]
        : circlesFrom([next, ...trail]),
    );

  expect(imports.get('log')).toContain('costs');
  expect([...imports.keys()].flatMap(area => circlesFrom([area]))).toEqual([]);
});
