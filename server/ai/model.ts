import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';

import { LIMITS } from '@domain/limits';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { type Limit, refund, spend } from '../limits';

/** Ends before the app gives up, so that it hears why. */
export const ANSWER_MS = LIMITS.requestMs - 3_000;

const DAY_MS = 86_400_000;

type Question = { system: string; text: string; jpeg?: Buffer };

export const hasModel = ({ config }: Pick<Context, 'config'>): boolean =>
  config.AI_BASE_URL !== undefined;

const dailyLimit = ({ config }: Context, userId: string): Limit => ({
  key: `ai:${userId}`,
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

/** Names the cause without the endpoint's own words, which can quote its key. */
const failureOf = (error: unknown): Refusal => {
  const { status } = error as { status?: number };
  const cause = status
    ? `answered with status ${status}`
    : 'could not be reached or understood';
  return new Refusal(424, 'aiFailed', `The AI endpoint ${cause}`);
};

/**
 * Asks the operator's model on behalf of a user, and returns its text. Refuses with
 * `aiLimit` (429), or `aiFailed`, `aiTimeout` or `aiEmpty` (424). Check `hasModel` first.
 */
export const askModel = async (
  context: Context,
  userId: string,
  question: Question,
  timeoutMs: number = ANSWER_MS,
): Promise<string> => {
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = context.config;
  if (!AI_BASE_URL || !AI_MODEL) {
    throw new Error('No AI endpoint is named');
  }
  const limit = dailyLimit(context, userId);
  await spend(context, limit);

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
  // The client's own time-out ends at the headers; a signal covers the body too.
  const signal = AbortSignal.timeout(timeoutMs);
  const completion = await client.chat.completions
    .create({ model: AI_MODEL, messages: messagesOf(question) }, { signal })
    .catch(async (error: unknown) => {
      if (signal.aborted) {
        throw new Refusal(
          424,
          'aiTimeout',
          'The AI endpoint took too long',
        ).because(error);
      }
      await refund(context, limit);
      throw failureOf(error).because(error);
    });

  const content: unknown = completion?.choices?.[0]?.message?.content;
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
