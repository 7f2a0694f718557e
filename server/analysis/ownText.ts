import { summarySchema } from '@domain/analysis';

const WORDS = {
  en: {
    noModel:
      'No AI model wrote this: this server has none, so these are the app’s own findings.',
    strayFigure:
      'No AI model wrote this: the model’s text held a figure that is not in your summary, so these are the app’s own findings.',
    tooLong:
      'No AI model wrote this: the summary and its answer are too long for this server’s model, so these are the app’s own findings.',
    nothing: 'The summary holds nothing to report yet.',
  },
  ja: {
    noModel:
      'この文章はAIモデルが書いたものではありません。このサーバーにはAIが設定されていないため、アプリが見つけたことをまとめています。',
    strayFigure:
      'この文章はAIモデルが書いたものではありません。AIの文章に要約にない数字があったため、アプリが見つけたことをまとめています。',
    tooLong:
      'この文章はAIモデルが書いたものではありません。このサーバーのAIには要約と回答が長すぎるため、アプリが見つけたことをまとめています。',
    nothing: 'お伝えできる内容はまだありません。',
  },
};

export type WhyOwnText = 'noModel' | 'strayFigure' | 'tooLong';

/** Any JSON as lines of `path: value`. */
export const outline = (value: unknown, path: string[] = []): string[] => {
  if (Array.isArray(value)) {
    return value.flatMap(item => outline(item, path));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, item]) =>
      outline(item, [...path, key]),
    );
  }
  if (value === null || value === '') {
    return [];
  }
  return [path.length > 0 ? `${path.join(' › ')}: ${value}` : String(value)];
};

/** The analysis in place of a model's: the summary's findings, under a line that says why. */
export const ownText = (
  summary: unknown,
  language: string,
  why: WhyOwnText,
): string => {
  const words = /^ja\b/i.test(language) ? WORDS.ja : WORDS.en;
  const sections = summarySchema.safeParse(summary).data?.sections;
  const paragraphs = sections
    ? sections
        .filter(({ background, lines }) => !background && lines.length > 0)
        .map(({ title, lines }) => [title, ...lines].join('\n• '))
    : [outline(summary).join('\n')];
  return `${words[why]}\n\n${paragraphs.join('\n\n') || words.nothing}`;
};
