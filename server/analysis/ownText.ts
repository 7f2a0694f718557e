import { summarySchema } from '@domain/analysis';

const WORDS = {
  en: {
    notice:
      'No AI model wrote this: this server has none, so these are the app’s own findings.',
    nothing: 'The summary holds nothing to report yet.',
  },
  ja: {
    notice:
      'この文章はAIモデルが書いたものではありません。このサーバーにはAIが設定されていないため、アプリが見つけたことをまとめています。',
    nothing: 'お伝えできる内容はまだありません。',
  },
};

/** Any JSON as lines of `path: value`. */
const outline = (value: unknown, path: string[] = []): string[] => {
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

/** The analysis when no model is named: the summary's findings, under a line that says so. */
export const ownText = (summary: unknown, language: string): string => {
  const words = /^ja\b/i.test(language) ? WORDS.ja : WORDS.en;
  const sections = summarySchema.safeParse(summary).data?.sections;
  const paragraphs = sections
    ? sections
        .filter(({ background, lines }) => !background && lines.length > 0)
        .map(({ title, lines }) => [title, ...lines].join('\n• '))
    : [outline(summary).join('\n')];
  return `${words.notice}\n\n${paragraphs.join('\n\n') || words.nothing}`;
};
