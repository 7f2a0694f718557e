import { newId } from '@domain/ids';
import { LIMITS } from '@domain/limits';

import { startModel } from '../testing/aiStandIn';
import { startServer } from '../testing';

const SUMMARY = {
  language: 'en',
  range: { from: '2027-02-01', to: '2027-02-28' },
  sections: [
    { title: 'Spending', lines: ['You spent ¥2,200.', 'That is 10% less.'] },
    { title: 'By category', lines: ['Fun: ¥2,200'], background: true },
  ],
};

let server;
let me;
const analyse = body => me.call('POST', '/ai/analyse', body);

describe('with no model', () => {
  beforeAll(async () => {
    server = await startServer();
    me = await server.register();
  });
  afterAll(() => server.close());

  it('needs a sign-in, and no subscription', async () => {
    expect((await server.call('POST', '/ai/analyse', SUMMARY)).status).toBe(
      401,
    );
    expect((await analyse(SUMMARY)).body.text).toMatch(
      /^No AI model wrote this.*\n\nSpending\n• You spent ¥2,200\.\n• That is 10% less\.$/,
    );
  });

  it.each([
    [{ ...SUMMARY, language: 'ja' }, 'AIモデルが書いたものではありません'],
    [{ summary: { locale: 'ja-JP' } }, 'AIモデルが書いたものではありません'],
    [{ summary: { totals: { food: 1200 } } }, '\ntotals › food: 1200'],
    [{ summary: 'A quiet month', language: 7 }, '\nA quiet month'],
    [[1, null, { sections: 'x' }], '\n1\nsections: x'],
    [{}, 'nothing to report'],
    [undefined, 'nothing to report'],
  ])('answers %j', async (body, part) => {
    expect(await analyse(body)).toMatchObject({
      status: 200,
      body: { text: expect.stringContaining(part) },
    });
  });

  it('refuses a summary over 64 KB', async () => {
    expect((await analyse({ summary: 'x'.repeat(70_000) })).status).toBe(413);
  });
});

describe('with a model', () => {
  let model;
  beforeAll(async () => {
    model = await startModel();
    server = await startServer({ env: { ...model.env, AI_DAILY_LIMIT: '2' } });
  });
  beforeEach(async () => {
    me = await server.register();
    model.says('A calm month.');
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => Promise.all([server.close(), model.close()]));

  it('sends the summary and nothing else, and asks for its language', async () => {
    const summary = { ...SUMMARY, language: 'ja' };
    expect((await analyse(summary)).body).toEqual({ text: 'A calm month.' });
    const { messages } = model.requests.at(-1).body;
    expect(messages).toEqual([
      { role: 'system', content: expect.stringContaining('"ja"') },
      { role: 'user', content: JSON.stringify(summary) },
    ]);
  });

  it('keeps what is no language tag out of the instructions', async () => {
    await analyse({ language: 'pirate speech, please' });
    expect(model.requests.at(-1).body.messages[0].content).toContain('"en"');
  });

  it.each([
    ['a wrong key', () => model.fails(401), 'aiFailed'],
    ['a rate limit', () => model.fails(429), 'aiFailed'],
    ['a server error', () => model.fails(500), 'aiFailed'],
    ['broken JSON', () => model.answers('{"choices'), 'aiFailed'],
    ['null content', () => model.says(null), 'aiEmpty'],
    ['blank content', () => model.says(' \n'), 'aiEmpty'],
    ['no choices', () => model.answers({ choices: [] }), 'aiEmpty'],
  ])('reports %s', async (_, arrange, error) => {
    arrange();
    expect(await analyse(SUMMARY)).toMatchObject({
      status: 424,
      body: { error },
    });
  });

  it.each([
    ['a figure that is not', () => model.says('You spent ¥2,500.')],
    ['too long for', () => model.fails(400, 'exceeds the context size')],
  ])('gives its own text, with "%s"', async (why, arrange) => {
    arrange();
    const { text } = (await analyse(SUMMARY)).body;
    expect(text).toContain(why);
    expect(text).toMatch(/^No AI model wrote this[^]*You spent ¥2,200/);
  });

  it('gives an account the same answer for the same id', async () => {
    const url = `/ai/analyse?id=${newId()}`;
    const textFor = async who =>
      (await who.call('POST', url, SUMMARY)).body.text;
    await textFor(me);
    model.says('Another text.');
    expect(await textFor(me)).toBe('A calm month.');
    expect(await textFor(await server.register())).toBe('Another text.');
  });

  it('gives up on silence', async () => {
    const timeout = AbortSignal.timeout.bind(AbortSignal);
    jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => timeout(200));
    model.hangs();
    expect((await analyse(SUMMARY)).body.error).toBe('aiTimeout');
  });

  it('cuts an answer to what an Insight holds', async () => {
    model.says('🍜'.repeat(LIMITS.insightText));
    const { text } = (await analyse(SUMMARY)).body;
    expect(text.length).toBeLessThanOrEqual(LIMITS.insightText);
    expect(text.slice(-3)).toBe('🍜…');
  });

  it('stops at the daily limit', async () => {
    await analyse(SUMMARY);
    await analyse(SUMMARY);
    expect(await analyse(SUMMARY)).toMatchObject({
      status: 429,
      body: { error: 'aiLimit' },
    });
  });
});
