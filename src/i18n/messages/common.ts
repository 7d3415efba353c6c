import { defineMessages } from '../define-messages';

export const commonMessages = defineMessages({
  en: {
    appName: 'Camera Place Labeler',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    retry: 'Try again',
    needsInternet: 'Needs internet',
  },
  he: {
    appName: 'Camera Place Labeler',
    cancel: 'ביטול',
    close: 'סגירה',
    continue: 'המשך',
    retry: 'ניסיון נוסף',
    needsInternet: 'נדרש חיבור לאינטרנט',
  },
  ar: {
    appName: 'Camera Place Labeler',
    cancel: 'إلغاء',
    close: 'إغلاق',
    continue: 'متابعة',
    retry: 'إعادة المحاولة',
    needsInternet: 'يلزم اتصال بالإنترنت',
  },
});
