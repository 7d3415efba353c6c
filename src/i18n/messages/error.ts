import { defineMessages } from '../define-messages';

export const errorMessages = defineMessages({
  en: {
    title: 'Something went wrong',
    explanation:
      'Nothing has been deleted. Try again. If it keeps happening, check that the phone has free storage space, then restart the app.',
  },
  he: {
    title: 'משהו השתבש',
    explanation:
      'שום דבר לא נמחק. נסו שוב. אם התקלה חוזרת, ודאו שיש בטלפון מקום אחסון פנוי והפעילו את האפליקציה מחדש.',
  },
  ar: {
    title: 'حدث خطأ ما',
    explanation:
      'لم يُحذف أي شيء. حاول مرة أخرى. إذا تكرر الخطأ، فتأكد من وجود مساحة تخزين كافية على الهاتف، ثم أعد تشغيل التطبيق.',
  },
});
