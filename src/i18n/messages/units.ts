import { defineMessages } from '../define-messages';

export const unitMessages = defineMessages({
  en: {
    km: 'km',
    mi: 'mi',
    m: 'm',
    ft: 'ft',
    megabytes: 'MB',
    gigabytes: 'GB',
    compassPoints: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  },
  he: {
    km: 'ק״מ',
    mi: 'מייל',
    m: 'מ׳',
    ft: 'רגל',
    megabytes: 'מ״ב',
    gigabytes: 'ג״ב',
    compassPoints: {
      n: 'צפון',
      ne: 'צפון־מזרח',
      e: 'מזרח',
      se: 'דרום־מזרח',
      s: 'דרום',
      sw: 'דרום־מערב',
      w: 'מערב',
      nw: 'צפון־מערב',
    },
  },
  ar: {
    km: 'كم',
    mi: 'ميل',
    m: 'م',
    ft: 'قدم',
    megabytes: 'م.ب',
    gigabytes: 'غ.ب',
    compassPoints: {
      n: 'شمال',
      ne: 'شمال شرق',
      e: 'شرق',
      se: 'جنوب شرق',
      s: 'جنوب',
      sw: 'جنوب غرب',
      w: 'غرب',
      nw: 'شمال غرب',
    },
  },
});
