import { type Reply, startTestService } from './test-service';

export type Dictionary = Record<string, { he?: string; ar?: string }>;

/** Serves LibreTranslate's `POST /translate`. Like the real models, it copies unknown text. */
export function startTranslationService(dictionary: Dictionary, requiredApiKey?: string) {
  return startTestService(({ url, body }): Reply => {
    const { q: texts, source, target, format, api_key: apiKey } = JSON.parse(body);
    if (url.pathname !== '/translate' || source !== 'en' || format !== 'text') {
      return { status: 400, body: JSON.stringify({ error: 'Invalid request' }) };
    }
    if (apiKey !== requiredApiKey) {
      return { status: 403, body: JSON.stringify({ error: 'Invalid API key' }) };
    }
    const translatedText = texts.map(
      (text: string) => dictionary[text]?.[target as 'he' | 'ar'] ?? text,
    );
    return { body: JSON.stringify({ translatedText }) };
  });
}
