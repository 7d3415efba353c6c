import { isolateLeftToRight } from '../bidi';
import { defineMessages } from '../define-messages';
import { selectPluralForm } from '../plural';

export const overlayMessages = defineMessages({
  en: {
    compass: 'Compass. Calibrate',
    calibratedCompass: (offset: string) => `Compass, corrected by ${offset}. Calibrate`,
    morePlaces: (count: number) =>
      selectPluralForm('en', count, { one: '1 more place', other: `${count} more places` }),
    visibilityNotes: { unknown: 'May be hidden', hidden: 'Behind terrain' },
  },
  he: {
    compass: 'מצפן. כיול',
    calibratedCompass: (offset) => `מצפן, עם תיקון של ${isolateLeftToRight(offset)}. כיול`,
    morePlaces: (count) =>
      selectPluralForm('he', count, {
        one: 'עוד מקום אחד',
        two: 'עוד שני מקומות',
        other: `עוד ${count} מקומות`,
      }),
    visibilityNotes: { unknown: 'ייתכן שמוסתר', hidden: 'מוסתר מאחורי השטח' },
  },
  ar: {
    compass: 'البوصلة. معايرة',
    calibratedCompass: (offset) => `البوصلة، مصحّحة بمقدار ${isolateLeftToRight(offset)}. معايرة`,
    morePlaces: (count) =>
      selectPluralForm('ar', count, {
        one: 'مكان آخر',
        two: 'مكانان آخران',
        few: `${count} أماكن أخرى`,
        many: `${count} مكانًا آخر`,
        other: `${count} مكان آخر`,
      }),
    visibilityNotes: { unknown: 'قد يكون محجوبًا', hidden: 'خلف التضاريس' },
  },
});
