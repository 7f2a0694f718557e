import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

type Cost = { N: number; r: number; p: number };

/** Needs 32 MB: a block that large goes back to the system, where each thread would keep a smaller one. */
const COST: Cost = { N: 2 ** 15, r: 8, p: 3 };

const scryptKey = (
  password: string,
  salt: string,
  cost: Cost,
): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    scrypt(
      password.normalize('NFKC'),
      salt,
      32,
      { ...cost, maxmem: 2 ** 26 },
      (error, key) => (error ? reject(error) : resolve(key)),
    );
  });

const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

/** Two at a time, so that a rush of sign-ins leaves threads for checking tokens. */
const derive: typeof scryptKey = (...input) => {
  const key = (lanes.shift() as Promise<unknown>).then(() =>
    scryptKey(...input),
  );
  // The caller gets the error through `key`.
  lanes.push(key.catch(() => {}));
  return key;
};

export const hashPassword = async (
  password: string,
  cost: Cost = COST,
): Promise<string> => {
  const salt = randomBytes(16).toString('base64url');
  const key = (await derive(password, salt, cost)).toString('base64url');
  return ['scrypt', cost.N, cost.r, cost.p, salt, key].join('$');
};

/** Takes as long without a hash, so that timing does not tell which accounts exist. */
export const matchesPassword = async (
  password: string,
  hash: string | null | undefined,
): Promise<boolean> => {
  if (!hash) {
    await derive(password, '', COST);
    return false;
  }
  const [, N, r, p, salt, key] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(
    await derive(password, salt, cost),
    Buffer.from(key, 'base64url'),
  );
};
