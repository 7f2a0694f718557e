import { services } from './unistyles';

/** The class of a list of styles, and those of the lists that continue it. */
type Known = { found?: object; longer: WeakMap<object, Known> };

const none: Known = { longer: new WeakMap() };

const isUnistyle = (style: object): boolean =>
  Object.keys(style).some(key => key.startsWith('unistyles_'));

/**
 * The build puts this in the place of Unistyles' own. What a `styles.ts` made becomes one class.
 * Any other style, such as a position, is set on the element, and so wins over the class.
 */
export const getClassName = (style: unknown): unknown[] => {
  const unistyles: object[] = [];
  const others: object[] = [];
  let known = none;
  for (const part of [style].flat(Infinity).filter(Boolean) as object[]) {
    if (!known.longer.has(part) && isUnistyle(part)) {
      known.longer.set(part, { longer: new WeakMap() });
    }
    const longer = known.longer.get(part);
    (longer ? unistyles : others).push(part);
    known = longer ?? known;
  }
  if (known !== none) {
    known.found ??= {
      $$css: true,
      hash: services().shadowRegistry.addStyles(unistyles).hash,
    };
  }
  return [known.found, others];
};
