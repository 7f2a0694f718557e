import type {
  ChatCompletion,
  ChatCompletionMessageParam,
} from 'openai/resources/chat/completions';

import { DAY_MS } from '@domain/dates/days';
import { LIMITS } from '@domain/limits';

import type { Context } from './context';
import { Refusal } from './http/errors';
import { type Limit, refund, spend } from './limits';

/** The server gives up this long before the app does, so that the app hears why. */
export const HEAD_START_MS = 3_000;
export const ANSWER_MS = LIMITS.requestMs - HEAD_START_MS;

type Question = {
  system: string;
  text: string;
  jpeg?: Buffer;
  /** A JSON Schema for the answer. */
  schema?: Record<string, unknown>;
};

/** What an endpoint answered with. It has no status if there was no answer. */
type EndpointError = { status?: number; message: string };

export const hasModel = ({ config }: Pick<Context, 'config'>): boolean =>
  config.AI_BASE_URL !== undefined;

const dailyLimit = ({ config }: Context, key: string): Limit => ({
  key,
  max: config.AI_DAILY_LIMIT,
  windowMs: DAY_MS,
  error: 'aiLimit',
  message: `An account can make ${config.AI_DAILY_LIMIT} AI calls a day`,
});

const messagesOf = ({
  system,
  text,
  jpeg,
}: Question): ChatCompletionMessageParam[] => [
  { role: 'system', content: system },
  {
    role: 'user',
    content: jpeg
      ? [
          { type: 'text', text },
          {
            type: 'image_url',
            image_url: {
              url: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
            },
          },
        ]
      : text,
  },
];

const timedOut = (): Refusal =>
  new Refusal(424, 'aiTimeout', 'The AI endpoint took too long');

const tooLong = (): Refusal =>
  new Refusal(424, 'aiTooLong', 'The AI model’s context is too short');

/** Names the cause without the endpoint's own words, which can quote its key. */
const failureOf = ({ status, message }: EndpointError): Refusal => {
  if (status === 400 && /context (size|length|window)/i.test(message)) {
    return tooLong();
  }
  if (status && /image|multimodal/i.test(message) && /support/i.test(message)) {
    return new Refusal(424, 'aiNoImages', 'The AI model takes no images');
  }
  const cause = status
    ? `answered with status ${status}`
    : 'could not be reached or understood';
  return new Refusal(424, 'aiFailed', `The AI endpoint ${cause}`);
};

/** Whether a question failed because this model cannot take it, however often it is asked. */
export const isBeyondModel = (error: unknown): boolean =>
  error instanceof Refusal && ['aiTooLong', 'aiNoImages'].includes(error.code);

const complete = async (
  context: Context,
  { schema, ...question }: Question,
  signal: AbortSignal,
): Promise<ChatCompletion> => {
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = context.config;
  if (!AI_BASE_URL || !AI_MODEL) {
    throw new Error('No AI endpoint is named');
  }
  const { OpenAI } = await import('openai');
  // Each is given, or the client would take it from an OPENAI_ variable.
  const client = new OpenAI({
    baseURL: AI_BASE_URL,
    apiKey: AI_API_KEY ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    fetchOptions: { redirect: 'error' },
  });
  return client.chat.completions
    .create(
      {
        model: AI_MODEL,
        messages: messagesOf(question),
        response_format: schema && {
          type: 'json_schema',
          json_schema: { name: 'answer', schema },
        },
      },
      { signal },
    )
    .catch((error: EndpointError) => {
      // An endpoint without structured output still has the instructions.
      if (schema && /response_format|json_schema/.test(error.message)) {
        return complete(context, question, signal);
      }
      throw error;
    });
};

const textOf = (completion: ChatCompletion | null): string => {
  const choice = completion?.choices?.[0];
  if (choice?.finish_reason === 'length') {
    throw tooLong();
  }
  const content: unknown = choice?.message?.content;
  // Reasoning models served by llama.cpp or Ollama can leave their thoughts in the text.
  const text =
    typeof content === 'string'
      ? content.replace(/^\s*<think>[^]*?(<\/think>|$)/, '').trim()
      : '';
  if (!text) {
    throw new Refusal(424, 'aiEmpty', 'The AI endpoint gave an empty answer');
  }
  return text;
};

/**
 * Gives back a call that the model worked on to no use. That work may have cost the operator
 * money, so only as many are given back as the day allows calls.
 */
const giveBackWasted = async (
  context: Context,
  limit: Limit,
): Promise<void> => {
  try {
    await spend(context, dailyLimit(context, `wasted-${limit.key}`));
    await refund(context, limit);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  }
};

/**
 * Asks the operator's model on behalf of a user, and returns its text. Refuses with `aiLimit`
 * (429), or `aiFailed`, `aiTimeout`, `aiEmpty` or what `isBeyondModel` (424). Check `hasModel` first.
 */
export const askModel = async (
  context: Context,
  userId: string,
  question: Question,
  timeoutMs: number = ANSWER_MS,
): Promise<string> => {
  const limit = dailyLimit(context, `ai:${userId}`);
  await spend(context, limit);

  // The client's own time-out ends at the headers; a signal covers the body too.
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return textOf(await complete(context, question, signal));
  } catch (error) {
    if (error instanceof Refusal || signal.aborted) {
      await giveBackWasted(context, limit);
      throw error instanceof Refusal ? error : timedOut().because(error);
    }
    await refund(context, limit);
    throw failureOf(error as EndpointError).because(error);
  }
};
