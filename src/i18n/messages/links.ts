import { defineMessages } from '../define-messages';

export const linkMessages = defineMessages({
  en: { openFailed: 'No app on this phone could open the link.' },
  he: { openFailed: 'אף אפליקציה בטלפון לא הצליחה לפתוח את הקישור.' },
  ar: { openFailed: 'لم يتمكن أي تطبيق على هذا الهاتف من فتح الرابط.' },
});
