import * as v from 'valibot';

import {
  createArticleUrl,
  isArticleUrl,
  type WikipediaArticle,
} from '@/domain/links/wikipedia-urls';

export type ParsedSummary =
  { status: 'found'; extract: string; url: string } | { status: 'missing' } | { status: 'failed' };

const pageLinkSchema = v.fallback(
  v.optional(v.object({ page: v.pipe(v.string(), v.check(isArticleUrl)) })),
  undefined,
);

const summarySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    type: v.picklist(['standard', 'disambiguation', 'no-extract', 'mainpage']),
    extract: v.optional(v.pipe(v.string(), v.trim()), ''),
    content_urls: v.nullish(
      v.partial(v.object({ mobile: pageLinkSchema, desktop: pageLinkSchema })),
    ),
  }),
);

/** Reads the body of a `page/summary` response. Any other body, such as HTML, gives `failed`. */
export function parseSummary(body: Uint8Array, article: WikipediaArticle): ParsedSummary {
  const result = v.safeParse(summarySchema, new TextDecoder().decode(body));
  if (!result.success) {
    return { status: 'failed' };
  }

  const { type, extract, content_urls: links } = result.output;
  if (type !== 'standard' || extract === '') {
    return { status: 'missing' };
  }
  const url = links?.mobile?.page ?? links?.desktop?.page ?? createArticleUrl(article);
  return { status: 'found', extract, url };
}
