import type { Language } from '@camera-place-labeler/contracts/language';

export const WIKIPEDIA_LICENSE = {
  name: 'CC BY-SA 4.0',
  url: 'https://creativecommons.org/licenses/by-sa/4.0/',
};

export interface WikipediaArticle {
  language: Language;
  title: string;
}

const ARTICLE_URL_PATTERN =
  /^https:\/\/[a-z-]+(?:\.m)?\.wikipedia\.org\/wiki\/[\w%!$&'()*+,./:;=@~-]+$/;

function encodeTitle(title: string): string {
  return encodeURIComponent(title.replaceAll(' ', '_'));
}

/** `originTemplate` has `{language}` in place of the edition's language code. */
export function createSummaryUrl(originTemplate: string, article: WikipediaArticle): string {
  const origin = originTemplate.replace('{language}', article.language);
  return `${origin}/api/rest_v1/page/summary/${encodeTitle(article.title)}`;
}

export function createArticleUrl({ language, title }: WikipediaArticle): string {
  return `https://${language}.wikipedia.org/wiki/${encodeTitle(title)}`;
}

export function createSearchUrl(language: Language, query: string): string {
  // Without `fulltext`, Wikipedia opens any article of that title, whatever its subject.
  return `https://${language}.wikipedia.org/w/index.php?fulltext=1&search=${encodeURIComponent(query)}`;
}

/** Tells whether `url`, which came from the network, is an HTTPS link to a Wikipedia article. */
export function isArticleUrl(url: string): boolean {
  return ARTICLE_URL_PATTERN.test(url);
}
