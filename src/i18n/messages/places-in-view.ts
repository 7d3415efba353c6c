import { defineMessages } from '../define-messages';

export const placesInViewMessages = defineMessages({
  en: {
    title: 'Places in view',
    sides: {
      ahead: 'Ahead',
      right: 'To your right',
      left: 'To your left',
      behind: 'Behind you',
      around: 'All around',
    },
    empty: 'No places are in view from here.',
  },
  he: {
    title: 'מקומות בטווח הראייה',
    sides: {
      ahead: 'מלפנים',
      right: 'מימין',
      left: 'משמאל',
      behind: 'מאחור',
      around: 'מסביב',
    },
    empty: 'לא רואים מכאן אף מקום.',
  },
  ar: {
    title: 'الأماكن في مرمى النظر',
    sides: {
      ahead: 'أمامك',
      right: 'على يمينك',
      left: 'على يسارك',
      behind: 'خلفك',
      around: 'من حولك',
    },
    empty: 'لا تظهر أي أماكن من هنا.',
  },
});
