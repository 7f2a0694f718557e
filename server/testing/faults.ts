import { setTimeout as sleep } from 'node:timers/promises';

/**
 * The stand-in's switches. Each takes `{path, times}`: the start of the paths that it
 * hits (default: all) and how many calls (default: until `clear()`).
 */
export const addFaults = app => {
  let faults = [];
  const waits = new AbortController();

  const set = (kind, value, { path = '/', times = Infinity } = {}) => {
    faults.push({ kind, value, path, times });
  };
  const take = (kind, request) => {
    const fault = faults.find(
      each =>
        each.kind === kind &&
        each.times > 0 &&
        request.url.startsWith(each.path),
    );
    if (fault) {
      fault.times -= 1;
    }
    return fault;
  };
  const hangUp = reply => reply.hijack().raw.destroy();

  app.addHook('preHandler', async (request, reply) => {
    const delay = take('delay', request);
    if (delay) {
      await sleep(delay.value, null, { signal: waits.signal });
    }
    if (take('dropRequest', request)) {
      return hangUp(reply);
    }
    const failure = take('fail', request);
    if (failure) {
      const error = failure.value === 401 ? 'unauthorized' : 'internal';
      return reply
        .status(failure.value)
        .send({ error, message: 'Set to fail' });
    }
  });
  app.addHook('onSend', async request => {
    if (take('dropAnswer', request)) {
      request.raw.socket.destroy();
    }
  });
  app.addHook('preClose', async () => waits.abort());

  return {
    delay: (ms, options?) => set('delay', ms, options),
    fail: (options?) => set('fail', options?.status ?? 500, options),
    unauthorized: (options?) => set('fail', 401, options),
    /** Hangs up before doing the work. */
    dropRequest: (options?) => set('dropRequest', null, options),
    /** Does the work, then hangs up. */
    dropAnswer: (options?) => set('dropAnswer', null, options),
    clear: () => {
      faults = [];
    },
  };
};
