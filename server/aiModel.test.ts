import { startServer } from './testing';
import { askModel, hasModel } from './aiModel';
import { startModel } from './testing/aiStandIn';

const QUESTION = { system: 'Be brief.', text: 'What stands out?' };

let model, server, user;

const ask = (who = user, timeoutMs?) =>
  askModel(server.context, who.id, QUESTION, timeoutMs);

beforeEach(async () => {
  model = await startModel();
  server = await startServer({
    env: { ...model.env, AI_API_KEY: 'test-key', AI_DAILY_LIMIT: '2' },
  });
  user = await server.register();
});

afterEach(() => Promise.all([server.close(), model.close()]));

it('asks the named model with the named key', async () => {
  model.says('<think>Let me see.</think>\n Fridays.');
  expect(await ask()).toBe('Fridays.');
  expect(model.requests).toMatchObject([
    {
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'stand-in',
        messages: [
          { role: 'system', content: QUESTION.system },
          { role: 'user', content: QUESTION.text },
        ],
      },
    },
  ]);
});

it('has no model until an endpoint is named', () => {
  expect(hasModel(server.context)).toBe(true);
  expect(hasModel({ config: { AI_MODEL: 'any', AI_API_KEY: 'k' } })).toBe(
    false,
  );
});

it.each([
  ['an error', () => model.fails(401, 'Bad key test-key'), 'aiFailed'],
  ['broken JSON', () => model.answers('{"choi'), 'aiFailed'],
  ['a redirect', () => model.answers({}, 307, { location: '/b' }), 'aiFailed'],
  [
    'a model without vision',
    () => model.fails(500, 'image input is not supported'),
    'aiNoImages',
  ],
  ['no choices', () => model.answers({}), 'aiEmpty'],
  ['null', () => model.says(null), 'aiEmpty'],
  ['blank text', () => model.says(' \n'), 'aiEmpty'],
])('refuses after %s, having asked once', async (_, arrange, code) => {
  arrange();
  await expect(ask()).rejects.toMatchObject({
    status: 424,
    code,
    message: expect.not.stringContaining('test-key'),
  });
  expect(model.requests).toHaveLength(1);
});

it('gives up on an answer that never ends', async () => {
  model.hangs();
  await expect(ask(user, 300)).rejects.toMatchObject({ code: 'aiTimeout' });
});

it('gives back as many time-outs and empty answers as a day has calls', async () => {
  model.hangs();
  await expect(ask(user, 300)).rejects.toMatchObject({ code: 'aiTimeout' });
  model.says('');
  for (const code of ['aiEmpty', 'aiEmpty', 'aiEmpty', 'aiLimit']) {
    await expect(ask()).rejects.toMatchObject({ code });
  }
});

it('asks again without a schema that the endpoint refuses', async () => {
  model.fails(400, 'This response_format type is unavailable');
  await expect(
    askModel(server.context, user.id, { ...QUESTION, schema: {} }),
  ).rejects.toMatchObject({ code: 'aiFailed' });
  expect(model.requests.map(({ body }) => body.response_format?.type)).toEqual([
    'json_schema',
    undefined,
  ]);
});

it('limits each account by the day, and does not count errors', async () => {
  model.fails();
  await expect(ask()).rejects.toMatchObject({ code: 'aiFailed' });
  model.says('Yes');
  await ask();
  await ask();
  await expect(ask()).rejects.toMatchObject({ status: 429, code: 'aiLimit' });
  expect(model.requests).toHaveLength(3);
  expect(await ask(await server.register())).toBe('Yes');
  server.skip(86_400_000);
  expect(await ask()).toBe('Yes');
});
