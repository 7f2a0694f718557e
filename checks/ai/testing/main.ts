/** Both AI calls against a real `llama-server`: see docs/receipts.md. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { LIMITS } from '@domain/limits';

import { startServer } from '../../../server/testing';
import { startLlama } from './llama';

const SUMMARY = {
  language: 'en',
  range: { from: '2027-02-01', to: '2027-02-28' },
  sections: [{ title: 'Spending', lines: ['You spent ¥2,200.'] }],
};
const TRUE_TEXT = '"February cost ¥2,200."';

const start = async (t, model, env = {}) => {
  const llama = await startLlama(model);
  t.after(llama.close);
  const server = await startServer({
    env: { ...llama.env, ALLOW_LOCAL_PURCHASE: 'true', ...env },
  });
  t.after(server.close);
  const me = await server.register();
  await me.call('POST', '/subscription');

  const form = new FormData();
  const photo = await readFile('server/receipts/testing/english.png');
  form.append('file', new Blob([photo]), 'receipt.png');
  const upload = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${me.accessToken}` },
    body: form,
  });
  const { path } = await upload.json();

  return {
    llama,
    analyse: (summary = SUMMARY, query = '') =>
      me.call('POST', `/ai/analyse${query}`, summary),
    read: () => me.call('POST', '/ai/receipt', { path }),
  };
};

test('a text that keeps to the summary is shown', async t => {
  const { analyse } = await start(t, { says: TRUE_TEXT });
  assert.deepEqual((await analyse()).body, { text: 'February cost ¥2,200.' });
});

test('a text with a figure of its own is not', async t => {
  const { analyse } = await start(t, { says: '"You spent ¥" [3-9] "00."' });
  assert.match((await analyse()).body.text, /a figure that[^]*¥2,200\.$/);
});

test('a wrong key is a failure', async t => {
  const { analyse } = await start(t, {}, { AI_API_KEY: 'wrong' });
  assert.equal((await analyse()).body.error, 'aiFailed');
});

test('the schema makes even random weights answer a receipt in JSON', async t => {
  const { read } = await start(t, { takesImages: true });
  const { status, body } = await read();
  assert.equal(status, 200, body.message);
  assert.equal(Object.keys(body).join(), 'amount,currency,date,category,note');
  assert.notEqual(body.amount, 2035, 'OCR read it');
});

test('OCR reads a receipt when the model takes no images', async t => {
  const { read } = await start(t, {});
  assert.equal((await read()).body.amount, 2035);
});

test('an overlong prompt gives the app’s own text', async t => {
  const { analyse } = await start(t, { says: TRUE_TEXT });
  const lines = Array(400).fill('You spent ¥2,200.');
  const { body } = await analyse({
    ...SUMMARY,
    sections: [{ title: 'Spending', lines }],
  });
  assert.match(body.text, /too long for/);
});

test('so does an answer that fills the context', async t => {
  const { analyse } = await start(t, { says: '"a" root' });
  assert.match((await analyse()).body.text, /too long for/);
});

test('a slow model fails a receipt at no cost, and is in time for Analyse', async t => {
  const { llama, analyse, read } = await start(
    t,
    { says: TRUE_TEXT },
    { AI_DAILY_LIMIT: '2' },
  );
  const query = `?id=${randomUUID()}`;
  llama.pause();
  setTimeout(llama.resume, LIMITS.requestMs + 5_000);
  const first = analyse(SUMMARY, query);
  assert.equal((await read()).body.error, 'aiTimeout');
  const answers = await Promise.all([first, analyse(SUMMARY, query)]);
  answers.push(await analyse());
  for (const { body } of answers) {
    assert.deepEqual(body, { text: 'February cost ¥2,200.' });
  }
  assert.equal((await analyse()).body.error, 'aiLimit');
});
