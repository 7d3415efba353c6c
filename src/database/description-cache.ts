import { and, eq } from 'drizzle-orm';

import type { WikipediaArticle } from '@/domain/links/wikipedia-urls';

import type { AppDatabase } from './app-database';
import { descriptionCache } from './schema/description-cache';

export type Description = typeof descriptionCache.$inferSelect;

function matchArticle({ language, title }: WikipediaArticle) {
  return and(eq(descriptionCache.language, language), eq(descriptionCache.title, title));
}

export async function readCachedDescription(
  database: AppDatabase,
  article: WikipediaArticle,
): Promise<Description | undefined> {
  const [description] = await database.select().from(descriptionCache).where(matchArticle(article));
  return description;
}

export async function writeCachedDescription(
  database: AppDatabase,
  description: Description,
): Promise<void> {
  await database
    .insert(descriptionCache)
    .values(description)
    .onConflictDoUpdate({
      target: [descriptionCache.language, descriptionCache.title],
      set: description,
    });
}
