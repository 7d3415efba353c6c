export const LANGUAGES = ['en', 'he', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];
