import { defineMessages } from '../define-messages';

export const warningMessages = defineMessages({
  en: {
    title: 'Stop, then look',
    surroundings: 'Stay aware of your surroundings: cliffs, traffic and other people.',
    walking: 'Do not walk or drive while looking at the screen.',
    children: 'Children should use the app only with a parent or guardian.',
    acknowledge: 'I understand',
  },
  he: {
    title: 'קודם עוצרים, אחר כך מביטים',
    surroundings: 'שימו לב לסביבה: מצוקים, כלי רכב ואנשים אחרים.',
    walking: 'אל תלכו ואל תנהגו כשאתם מביטים במסך.',
    children: 'ילדים ישתמשו באפליקציה רק בליווי הורה או אפוטרופוס.',
    acknowledge: 'הבנתי',
  },
  ar: {
    title: 'توقّف، ثم انظر',
    surroundings: 'انتبه لما حولك: المنحدرات الحادة وحركة السير والمارّة.',
    walking: 'لا تمشِ ولا تقُد السيارة وأنت تنظر إلى الشاشة.',
    children: 'ينبغي ألا يستخدم الأطفال التطبيق إلا برفقة أحد الوالدين أو وليّ الأمر.',
    acknowledge: 'فهمت',
  },
});

export const languageMessages = defineMessages({
  en: { title: 'Language and units' },
  he: { title: 'שפה ויחידות' },
  ar: { title: 'اللغة والوحدات' },
});

export const permissionMessages = defineMessages({
  en: {
    title: 'Camera and location',
    cameraUse: 'The camera shows the view behind the labels. Nothing is recorded or sent.',
    locationUse: 'Your location tells the app which places are around you.',
    openSettings: 'Open system settings',
    requestFailed: 'The phone did not respond. Try again.',
    problems: {
      cameraDenied: 'Camera access is off. Allow it to see labels over the view.',
      locationDenied: 'Location access is off. Allow it to find the places around you.',
      locationApproximate:
        'An approximate location can be kilometers off, which puts labels on the wrong places. Turn on precise location.',
      locationServicesOff: 'Location services are off on this phone. Turn them on to continue.',
    },
  },
  he: {
    title: 'מצלמה ומיקום',
    cameraUse: 'המצלמה מציגה את הנוף שמאחורי התוויות. שום דבר לא מוקלט ולא נשלח.',
    locationUse: 'לפי המיקום שלכם האפליקציה יודעת אילו מקומות נמצאים סביבכם.',
    openSettings: 'פתיחת הגדרות המערכת',
    requestFailed: 'הטלפון לא הגיב. נסו שוב.',
    problems: {
      cameraDenied: 'הגישה למצלמה חסומה. אשרו אותה כדי לראות תוויות על גבי הנוף.',
      locationDenied: 'הגישה למיקום חסומה. אשרו אותה כדי למצוא את המקומות שסביבכם.',
      locationApproximate:
        'מיקום משוער עלול לסטות בקילומטרים, ואז התוויות יופיעו על מקומות שגויים. הפעילו מיקום מדויק.',
      locationServicesOff: 'שירותי המיקום בטלפון כבויים. הפעילו אותם כדי להמשיך.',
    },
  },
  ar: {
    title: 'الكاميرا والموقع',
    cameraUse: 'تعرض الكاميرا المشهد خلف التسميات. لا يُسجَّل أي شيء ولا يُرسَل.',
    locationUse: 'يستخدم التطبيق موقعك لمعرفة الأماكن من حولك.',
    openSettings: 'فتح إعدادات النظام',
    requestFailed: 'لم يستجب الهاتف. حاول مرة أخرى.',
    problems: {
      cameraDenied: 'إذن الكاميرا غير مفعّل. فعّله لرؤية التسميات فوق المشهد.',
      locationDenied: 'إذن الموقع غير مفعّل. فعّله للعثور على الأماكن من حولك.',
      locationApproximate:
        'قد يخطئ الموقع التقريبي بعدة كيلومترات، فتظهر التسميات على أماكن خاطئة. فعّل الموقع الدقيق.',
      locationServicesOff: 'خدمات الموقع متوقفة على هذا الهاتف. فعّلها للمتابعة.',
    },
  },
});
