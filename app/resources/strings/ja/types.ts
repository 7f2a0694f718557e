import type * as english from '../en';

type WithoutSingulars<Strings> = Strings extends string | string[]
  ? Strings
  : {
      [Key in Exclude<keyof Strings, `${string}_one`>]: WithoutSingulars<
        Strings[Key]
      >;
    };

/** Every English string but the singulars: Japanese takes `_other` for any count. */
export type Japanese = WithoutSingulars<typeof english>;
