import { defineMessages } from '../define-messages';

export const bannerMessages = defineMessages({
  en: {
    cameraFailed: 'The camera didn’t start. Close other apps that use it.',
    calibrationNotSaved: 'The calibration works now, but couldn’t be saved for next time.',
    freezeFailed: 'The picture couldn’t be frozen.',
    shareFailed: 'This view couldn’t be shared.',
    sceneFailed: 'The places around you couldn’t be loaded.',
    locating: 'Finding your location…',
    locationUnavailable: 'Still no location. Move to where you can see the sky.',
    positionJumped: (distance: string) =>
      `Your GPS position jumped ${distance}. The signal may be disrupted, so labels use your last position.`,
    useNewPosition: 'Use the new position',
    lowCompassAccuracy: 'Low compass accuracy — move phone in a figure-eight',
    magneticDisturbance: 'Compass disturbed — move away from metal, magnets and cars',
    lowGpsAccuracy: (accuracy: string) => `Labels may be approximate (GPS\u00A0±${accuracy})`,
    emptyView: {
      filters: 'Your filters hide every place around you.',
      range: 'No places within the farthest distance you chose.',
      terrain: 'Terrain hides every place around you. Try higher ground.',
    },
    emptyViewRemedy: {
      filters: 'Change filters',
      range: 'Increase distance',
      terrain: 'Choose a viewpoint',
    },
  },
  he: {
    cameraFailed: 'המצלמה לא הופעלה. סגרו אפליקציות שמשתמשות בה.',
    calibrationNotSaved: 'הכיול פעיל, אבל לא הצלחנו לשמור אותו לפעם הבאה.',
    freezeFailed: 'לא הצלחנו להקפיא את התמונה.',
    shareFailed: 'לא הצלחנו לשתף את הנוף.',
    sceneFailed: 'לא הצלחנו לטעון את המקומות שסביבכם.',
    locating: 'מאתרים את המיקום שלכם…',
    locationUnavailable: 'עדיין אין מיקום. עברו למקום שרואים ממנו את השמיים.',
    positionJumped: (distance) =>
      `מיקום ה־GPS קפץ ב־${distance}. ייתכן שהאות משובש, ולכן התוויות מוצגות לפי המיקום הקודם.`,
    useNewPosition: 'שימוש במיקום החדש',
    lowCompassAccuracy: 'דיוק המצפן נמוך — הניעו את הטלפון בצורת שמונה',
    magneticDisturbance: 'יש הפרעה למצפן — התרחקו ממתכת, ממגנטים וממכוניות',
    lowGpsAccuracy: (accuracy) => `ייתכן שהתוויות אינן מדויקות (סטיית GPS עד ${accuracy})`,
    emptyView: {
      filters: 'הסינון מסתיר את כל המקומות שסביבכם.',
      range: 'אין מקומות בטווח המרחק שבחרתם.',
      terrain: 'פני השטח מסתירים את כל המקומות שסביבכם. נסו מקום גבוה יותר.',
    },
    emptyViewRemedy: {
      filters: 'שינוי הסינון',
      range: 'הגדלת המרחק',
      terrain: 'בחירת נקודת תצפית',
    },
  },
  ar: {
    cameraFailed: 'تعذّر تشغيل الكاميرا. أغلق التطبيقات الأخرى التي تستخدمها.',
    calibrationNotSaved: 'المعايرة مفعّلة الآن، لكن تعذّر حفظها للمرة القادمة.',
    freezeFailed: 'تعذّر تجميد الصورة.',
    shareFailed: 'تعذّرت مشاركة هذا المشهد.',
    sceneFailed: 'تعذّر تحميل الأماكن من حولك.',
    locating: 'جارٍ تحديد موقعك…',
    locationUnavailable: 'لم يُحدَّد موقعك بعد. انتقل إلى مكان مكشوف.',
    positionJumped: (distance) =>
      `تغيّر موقع GPS فجأة بمقدار ${distance}. قد تكون الإشارة مشوَّشة، لذا تعتمد التسميات على موقعك السابق.`,
    useNewPosition: 'استخدام الموقع الجديد',
    lowCompassAccuracy: 'دقة البوصلة منخفضة — حرّك الهاتف على شكل الرقم 8',
    magneticDisturbance: 'تشويش على البوصلة — ابتعد عن المعادن والمغناطيس والسيارات',
    lowGpsAccuracy: (accuracy) => `قد تكون التسميات تقريبية (خطأ GPS حتى ${accuracy})`,
    emptyView: {
      filters: 'التصفية تخفي كل الأماكن من حولك.',
      range: 'لا توجد أماكن ضمن المسافة التي اخترتها.',
      terrain: 'التضاريس تحجب كل الأماكن من حولك. جرّب مكانًا أعلى.',
    },
    emptyViewRemedy: {
      filters: 'تغيير التصفية',
      range: 'زيادة المسافة',
      terrain: 'اختيار نقطة مشاهدة',
    },
  },
});
