import { startServer } from '../testing';

let server;
let a;
let b;
beforeEach(async () => {
  server = await startServer();
  a = await server.register({ displayName: 'A' });
  b = await server.register({ displayName: 'B' });
});
afterEach(() => server.close());

const invite = async user => (await user.call('POST', '/partner/invites')).body;
const enter = async (user, code) =>
  (await user.call('POST', '/partner', { code })).body;
const fullWidth = code =>
  code.replace(/./g, letter =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
  );

it.each([
  ['in lower case', code => code.toLowerCase()],
  ['with spaces and a dash', code => ` ${code.slice(0, 3)}-${code.slice(3)} `],
  ['in full width', fullWidth],
])('links by a code typed %s, and either can unlink', async (_, type) => {
  const { code } = await invite(a);
  expect(code).toMatch(/^[A-Z2-9]{6}$/);
  expect(await enter(b, type(code))).toMatchObject({
    partnerId: a.id,
    partnerName: 'A',
  });
  expect((await a.sync()).user).toMatchObject({
    partnerId: b.id,
    partnerName: 'B',
    linkedAt: expect.stringMatching(/Z$/),
  });
  expect((await a.call('DELETE', '/partner')).status).toBe(204);
  expect((await b.sync()).user).toMatchObject({
    partnerId: null,
    partnerName: null,
    linkedAt: null,
  });
});

it('names each reason for refusing a code', async () => {
  const c = await server.register();
  const replaced = await invite(a);
  const { code } = await invite(a);
  const ofC = await invite(c);
  const ofB = await invite(b);
  expect((await enter(a, code)).error).toBe('ownCode');
  expect((await enter(b, '000000')).error).toBe('wrongCode');
  expect((await enter(b, replaced.code)).error).toBe('expiredCode');
  await enter(b, code);
  expect((await enter(b, ofC.code)).error).toBe('alreadyLinked');
  expect((await invite(a)).error).toBe('alreadyLinked');
  expect((await enter(c, ofB.code)).error).toBe('inviterLinked');
  await a.call('DELETE', '/partner');
  expect((await enter(c, code)).error).toBe('usedCode');
  expect((await enter(c, ofB.code)).error).toBe('expiredCode');
  server.skip(Date.parse(ofC.expiresAt) - server.now());
  expect((await enter(await server.device(b), ofC.code)).error).toBe(
    'expiredCode',
  );
});

it('links one of several who enter a code at once', async () => {
  const { code } = await invite(a);
  const others = [b, await server.register(), await server.register()];
  const answers = await Promise.all(others.map(user => enter(user, code)));
  const linked = answers.filter(answer => answer.partnerId);
  expect(linked).toHaveLength(1);
  expect((await a.sync()).user.partnerId).toBe(linked[0].id);
});

it('stops guessing after ten wrong codes', async () => {
  const { code } = await invite(a);
  for (let count = 0; count < 10; count += 1) {
    await enter(b, '000000');
  }
  expect((await enter(b, code)).error).toBe('tooManyAttempts');
});
