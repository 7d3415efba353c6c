import { defineMessages } from '../define-messages';

export const searchMessages = defineMessages({
  en: {
    title: 'Search',
    fieldLabel: 'Place name',
    placeholder: 'Mountain, town, lake…',
    guideHint:
      'Type a name in English, Hebrew or Arabic. Pick a place, and an arrow shows you which way to turn.',
    noMatch: (query: string) =>
      `No place named “${query}” in your downloads. Try another spelling, or just the first letters.`,
    noData: 'Search looks through the regions on this phone, and none is downloaded yet.',
    failed: 'The places on this phone couldn’t be read.',
    atViewpoint: 'You are here',
    openDownloads: 'Download a region',
  },
  he: {
    title: 'חיפוש',
    fieldLabel: 'שם המקום',
    placeholder: 'הר, יישוב, אגם…',
    guideHint: 'הקלידו שם בעברית, בערבית או באנגלית. בחרו מקום, וחץ יראה לכם לאן להסתובב.',
    noMatch: (query) =>
      `לא נמצא מקום בשם ״${query}״ באזורים שהורדתם. נסו כתיב אחר, או רק את האותיות הראשונות.`,
    noData: 'החיפוש פועל באזורים ששמורים בטלפון, ועדיין לא הורד אף אזור.',
    failed: 'לא הצלחנו לקרוא את המקומות ששמורים בטלפון.',
    atViewpoint: 'אתם כאן',
    openDownloads: 'הורדת אזור',
  },
  ar: {
    title: 'بحث',
    fieldLabel: 'اسم المكان',
    placeholder: 'جبل، بلدة، بحيرة…',
    guideHint: 'اكتب اسمًا بالعربية أو العبرية أو الإنجليزية. اختر مكانًا وسيدلّك سهم على اتجاهه.',
    noMatch: (query) =>
      `لا يوجد مكان باسم «${query}» في المناطق المنزّلة. جرّب تهجئة أخرى أو اكتب الأحرف الأولى فقط.`,
    noData: 'يشمل البحث المناطق المحفوظة على هذا الهاتف، ولم تُنزَّل أي منطقة بعد.',
    failed: 'تعذّرت قراءة الأماكن المحفوظة على هذا الهاتف.',
    atViewpoint: 'أنت هنا',
    openDownloads: 'تنزيل منطقة',
  },
});
