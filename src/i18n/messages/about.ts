import { defineMessages } from '../define-messages';
import { selectPluralForm } from '../plural';

export const aboutMessages = defineMessages({
  en: {
    title: 'About',
    version: (version: string) => `Version ${version}`,
    translations: 'Translations',
    machineTranslation:
      'Some names and descriptions are machine-translated and may contain errors. The app’s own Hebrew and Arabic text was written by a language model.',
    credits: 'Sources and credits',
    creditSubjects: {
      geoNames: 'Places and their names, selected and merged for this app',
      wikipedia: 'Descriptions, by Wikipedia’s contributors',
      wikidata: 'Names in other languages, and one-line summaries',
      naturalEarth: 'Outlines of seas and large lakes',
      magneticModel: 'Magnetic north',
      borders: 'Region outlines, used only to choose downloads',
      countryNames: 'Region names',
      latinFont: 'English lettering',
      rightToLeftFont: 'Hebrew and Arabic lettering',
      icons: 'Icons',
      terrain: 'Elevations, with the sea floor and data spikes removed',
    },
    terrainCredits: 'Terrain sources',
    licenses: 'Open-source licenses',
    packageCount: (count: number) =>
      selectPluralForm('en', count, { one: '1 library', other: `${count} libraries` }),
  },
  he: {
    title: 'אודות',
    version: (version) => `גרסה ${version}`,
    translations: 'תרגומים',
    machineTranslation:
      'חלק מהשמות ומהתיאורים תורגמו אוטומטית וייתכנו בהם שגיאות. הטקסט של האפליקציה עצמה בעברית ובערבית נכתב בידי מודל שפה.',
    credits: 'מקורות וקרדיטים',
    creditSubjects: {
      geoNames: 'מקומות ושמותיהם, לאחר סינון ואיחוד לאפליקציה',
      wikipedia: 'תיאורים, מאת כותבי ויקיפדיה',
      wikidata: 'שמות בשפות נוספות ותקצירים בשורה אחת',
      naturalEarth: 'קווי המתאר של ימים ואגמים גדולים',
      magneticModel: 'הצפון המגנטי',
      borders: 'תחומי האזורים, לבחירת הורדות בלבד',
      countryNames: 'שמות האזורים',
      latinFont: 'הגופן באנגלית',
      rightToLeftFont: 'הגופן בעברית ובערבית',
      icons: 'סמלים',
      terrain: 'נתוני גובה, ללא קרקעית הים וללא ערכים חריגים',
    },
    terrainCredits: 'מקורות נתוני השטח',
    licenses: 'רישיונות קוד פתוח',
    packageCount: (count) =>
      selectPluralForm('he', count, {
        one: 'ספרייה אחת',
        two: 'שתי ספריות',
        other: `${count} ספריות`,
      }),
  },
  ar: {
    title: 'حول التطبيق',
    version: (version) => `الإصدار ${version}`,
    translations: 'الترجمات',
    machineTranslation:
      'بعض الأسماء والأوصاف مترجمة آليًا وقد تحتوي على أخطاء. أما نصوص التطبيق نفسه بالعربية والعبرية فقد كتبها نموذج لغوي.',
    credits: 'المصادر والحقوق',
    creditSubjects: {
      geoNames: 'الأماكن وأسماؤها، بعد انتقائها ودمجها لهذا التطبيق',
      wikipedia: 'الأوصاف، بقلم المساهمين في ويكيبيديا',
      wikidata: 'الأسماء بلغات أخرى وملخصات من سطر واحد',
      naturalEarth: 'حدود البحار والبحيرات الكبيرة',
      magneticModel: 'الشمال المغناطيسي',
      borders: 'نطاقات المناطق، لاختيار التنزيلات فقط',
      countryNames: 'أسماء المناطق',
      latinFont: 'خط النصوص الإنجليزية',
      rightToLeftFont: 'خط النصوص العربية والعبرية',
      icons: 'الأيقونات',
      terrain: 'الارتفاعات، بعد استبعاد قاع البحر والقيم الشاذة',
    },
    terrainCredits: 'مصادر بيانات التضاريس',
    licenses: 'تراخيص البرامج مفتوحة المصدر',
    packageCount: (count) =>
      selectPluralForm('ar', count, {
        one: 'مكتبة واحدة',
        two: 'مكتبتان',
        few: `${count} مكتبات`,
        other: `${count} مكتبة`,
      }),
  },
});
