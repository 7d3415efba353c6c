import { defineMessages } from '../define-messages';

export const privacyMessages = defineMessages({
  en: {
    title: 'What leaves your phone',
    summary:
      'No account, no ads, no analytics. The camera picture is only shown to you, unless you share it. The app never sends your exact location.',
    recipients: {
      appServer: {
        name: 'Our server',
        data: 'Which regions you download. If you buy or restore, the store’s proof of purchase, and later checks that it’s still valid.',
      },
      terrainHost: {
        name: 'Amazon Web Services',
        data: 'Which squares of terrain you download. They can reveal your area to within about 30\u00A0km (20\u00A0miles).',
      },
      wikipedia: { name: 'Wikipedia', data: 'The places whose details you open.' },
      maps: { name: 'Google Maps', data: 'The destination, when you tap Navigate.' },
      store: {
        name: 'App Store or Google Play',
        data: 'Price requests and your purchase. We never see your payment details.',
      },
    },
    addressNote: 'Like any website, each of them also sees your IP address.',
  },
  he: {
    title: 'איזה מידע יוצא מהטלפון',
    summary:
      'בלי חשבון, בלי פרסומות ובלי מעקב. תמונת המצלמה מוצגת רק לכם, אלא אם תשתפו אותה. האפליקציה לעולם לא שולחת את מיקומכם המדויק.',
    recipients: {
      appServer: {
        name: 'השרת שלנו',
        data: 'אילו אזורים הורדתם. ברכישה או בשחזור: אישור הרכישה מהחנות, ובהמשך בדיקות שהוא עדיין בתוקף.',
      },
      terrainHost: {
        name: 'שירותי הענן של אמזון',
        data: 'אילו משבצות שטח הורדתם. אפשר להסיק מהן היכן אתם, ברמת דיוק של כ־30 ק״מ (20 מייל).',
      },
      wikipedia: { name: 'ויקיפדיה', data: 'המקומות שאת פרטיהם פתחתם.' },
      maps: { name: 'מפות Google', data: 'היעד, כשאתם מקישים על ״ניווט״.' },
      store: {
        name: 'החנות של Apple או של Google',
        data: 'בדיקת המחיר והרכישה עצמה. פרטי התשלום שלכם לא מגיעים אלינו.',
      },
    },
    addressNote: 'כמו בכל אתר, כל אחד מהם רואה גם את כתובת ה־IP שלכם.',
  },
  ar: {
    title: 'ما يُرسَل من هاتفك',
    summary:
      'بلا حساب ولا إعلانات ولا تتبّع. صورة الكاميرا تُعرض لك وحدك ما لم تشاركها. لا يرسل التطبيق موقعك الدقيق أبدًا.',
    recipients: {
      appServer: {
        name: 'خادمنا',
        data: 'المناطق التي تنزّلها. وعند الشراء أو الاستعادة: إثبات الشراء من المتجر، ثم التحقق لاحقًا من سريانه.',
      },
      terrainHost: {
        name: 'خدمات أمازون السحابية',
        data: 'مربعات التضاريس التي تنزّلها. قد تكشف منطقتك بدقة تقارب 30 كم (20 ميلًا).',
      },
      wikipedia: { name: 'ويكيبيديا', data: 'الأماكن التي تفتح تفاصيلها.' },
      maps: { name: 'خرائط Google', data: 'الوجهة، عندما تضغط على «الملاحة».' },
      store: {
        name: 'متجر Apple أو Google',
        data: 'طلب السعر وعملية الشراء. لا تصلنا بيانات الدفع أبدًا.',
      },
    },
    addressNote: 'وكأي موقع على الإنترنت، يرى كل منها عنوان IP الخاص بك.',
  },
});
