/** Checks against outside data that the project does not hold: see docs/architecture.md. */
const CHECKS: Record<
  string,
  () => Promise<{ check: (dataDir: string) => Promise<boolean> }>
> = {
  recurrence: () => import('./recurrence'),
  ledger: () => import('./ledger'),
  barcodes: () => import('./barcodes'),
  products: () => import('./products'),
  receipts: () => import('./receipts'),
  patterns: () => import('./patterns'),
  imports: () => import('./imports'),
};

const main = async ([dataDir, ...asked]: string[]): Promise<number> => {
  if (!dataDir || asked.some(name => !Object.hasOwn(CHECKS, name))) {
    console.error(
      `Usage: npm run check:data -- <folder> [${Object.keys(CHECKS).join('|')}]...`,
    );
    return 2;
  }
  let status = 0;
  for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
    const passed = await (await CHECKS[name]()).check(dataDir);
    console.log(`${name}: ${passed ? 'passed' : 'FAILED'}\n`);
    status ||= passed ? 0 : 1;
  }
  return status;
};

main(process.argv.slice(2)).then(status => {
  process.exitCode = status;
});
