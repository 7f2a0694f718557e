import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Stands in for an OpenAI-compatible endpoint. Give a server its `env`, set what it does
 * with `says`, `answers`, `fails` or `hangs`, and read what it was sent in `requests`.
 */
export const startModel = async () => {
  const requests = [];
  let respond;

  const answers = (body, status = 200, headers = {}) => {
    respond = response =>
      response
        .writeHead(status, { 'content-type': 'application/json', ...headers })
        .end(typeof body === 'string' ? body : JSON.stringify(body));
  };
  const says = content =>
    answers({
      id: 'chatcmpl-1',
      object: 'chat.completion',
      created: 0,
      model: 'stand-in',
      choices: [
        {
          index: 0,
          finish_reason: 'stop',
          logprobs: null,
          message: { role: 'assistant', content, refusal: null },
        },
      ],
    });
  says('An answer');

  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, headers, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    env: {
      AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      AI_MODEL: 'stand-in',
    },
    requests,
    says,
    answers,
    fails: (status = 500, message = 'The model failed') =>
      answers({ error: { message, type: 'server_error' } }, status),
    /** Sends its headers and then nothing. */
    hangs: () => {
      respond = response =>
        response
          .writeHead(200, { 'content-type': 'application/json' })
          .flushHeaders();
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
