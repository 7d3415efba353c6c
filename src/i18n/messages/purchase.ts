import { isolateText } from '../bidi';
import { defineMessages } from '../define-messages';
import { selectPluralForm } from '../plural';

export const purchaseMessages = defineMessages({
  en: {
    disclosure:
      'Everything is free for 7 days. After that, the labels need a one-time purchase, at the price shown in Settings. You are never charged automatically.',
    paywallTitle: 'Name every view, for\u00a0good',
    trialEnded: 'Your free trial has ended.',
    benefits: {
      payOnce: 'Pay once. No subscription, no ads, no account.',
      worldwide: 'Peaks, lakes, towns and ruins worldwide. Downloaded areas need no signal.',
    },
    buy: 'Buy',
    buyFor: (price: string) => `Buy for ${price}`,
    checkAgain: 'Check again',
    restore: 'Restore purchase',
    links: { settings: 'Settings', downloads: 'Downloads', about: 'About' },
    sectionTitle: 'Full version',
    daysLeft: (dayCount: number) =>
      selectPluralForm('en', dayCount, {
        one: '1 day left in your free trial',
        other: `${dayCount} days left in your free trial`,
      }),
    statuses: {
      purchased: 'Unlocked for good. Thank you!',
      cancelled: 'Cancelled. You have not been charged.',
      pending:
        'Your payment is waiting for approval. The app will unlock as soon as it goes through.',
      deferred: 'Your request was sent for approval. The app will unlock once it is approved.',
      nothingToRestore:
        'No purchase was found. Check that you are signed in to the store account you bought with.',
      unreachable: 'The store can’t be reached. Check your connection and try again.',
      declined:
        'The store couldn’t take the payment. Check your payment method, and that purchases are allowed on this phone.',
      unrecorded:
        'Your payment is safe, but our server can’t be reached to confirm it. The app will unlock by itself once it connects, and you won’t be charged again.',
      refunded: 'Your purchase was refunded. You can buy again at any time.',
      rejected:
        'We couldn’t verify this purchase. Try Restore purchase later, or ask the store for a refund.',
    },
  },
  he: {
    disclosure:
      'הכול בחינם למשך 7 ימים. לאחר מכן, הצגת התוויות דורשת רכישה חד־פעמית, במחיר שמופיע בהגדרות. אין שום חיוב אוטומטי.',
    paywallTitle: 'שם לכל נוף, לתמיד',
    trialEnded: 'תקופת הניסיון הסתיימה.',
    benefits: {
      payOnce: 'משלמים פעם אחת. בלי מינוי, בלי פרסומות, בלי חשבון.',
      worldwide: 'פסגות, אגמים, יישובים ועתיקות בכל העולם. אזורים שהורדתם זמינים גם בלי קליטה.',
    },
    buy: 'רכישה',
    buyFor: (price) => `רכישה ב־${isolateText(price)}`,
    checkAgain: 'בדיקה נוספת',
    restore: 'שחזור רכישה',
    links: { settings: 'הגדרות', downloads: 'הורדות', about: 'אודות' },
    sectionTitle: 'הגרסה המלאה',
    daysLeft: (dayCount) =>
      selectPluralForm('he', dayCount, {
        one: 'נותר יום אחד לתקופת הניסיון',
        two: 'נותרו יומיים לתקופת הניסיון',
        other: `נותרו ${dayCount} ימים לתקופת הניסיון`,
      }),
    statuses: {
      purchased: 'האפליקציה שלכם לתמיד. תודה!',
      cancelled: 'הפעולה בוטלה. לא חויבתם.',
      pending: 'התשלום ממתין לאישור. האפליקציה תיפתח ברגע שיאושר.',
      deferred: 'הבקשה נשלחה לאישור. האפליקציה תיפתח ברגע שהבקשה תאושר.',
      nothingToRestore: 'לא נמצאה רכישה. ודאו שאתם מחוברים לחשבון החנות שבו רכשתם.',
      unreachable: 'אין גישה לחנות. בדקו את החיבור ונסו שוב.',
      declined:
        'החנות לא הצליחה לגבות את התשלום. בדקו את אמצעי התשלום ושמותר לבצע רכישות בטלפון הזה.',
      unrecorded:
        'התשלום שלכם שמור, אבל אין גישה לשרת שלנו כדי לאשר אותו. האפליקציה תיפתח מעצמה כשתתחבר, ולא תחויבו שוב.',
      refunded: 'קיבלתם החזר על הרכישה. אפשר לרכוש שוב בכל עת.',
      rejected: 'לא הצלחנו לאמת את הרכישה. נסו לשחזר אותה מאוחר יותר, או בקשו החזר מהחנות.',
    },
  },
  ar: {
    disclosure:
      'كل شيء مجاني لمدة 7 أيام. بعد ذلك يتطلب عرض التسميات شراءً لمرة واحدة، بالسعر الظاهر في الإعدادات. لن يُخصم منك أي مبلغ تلقائيًا.',
    paywallTitle: 'اسم لكل مشهد، للأبد',
    trialEnded: 'انتهت فترتك التجريبية المجانية.',
    benefits: {
      payOnce: 'ادفع مرة واحدة. بلا اشتراك ولا إعلانات ولا حساب.',
      worldwide: 'قمم وبحيرات وبلدات وآثار حول العالم. المناطق التي نزّلتها تعمل دون تغطية.',
    },
    buy: 'شراء',
    buyFor: (price) => `شراء بسعر ${isolateText(price)}`,
    checkAgain: 'التحقق مجددًا',
    restore: 'استعادة الشراء',
    links: { settings: 'الإعدادات', downloads: 'التنزيلات', about: 'حول التطبيق' },
    sectionTitle: 'النسخة الكاملة',
    daysLeft: (dayCount) =>
      selectPluralForm('ar', dayCount, {
        one: 'بقي يوم واحد من الفترة التجريبية',
        two: 'بقي يومان من الفترة التجريبية',
        few: `بقيت ${dayCount} أيام من الفترة التجريبية`,
        other: `بقي ${dayCount} يومًا من الفترة التجريبية`,
      }),
    statuses: {
      purchased: 'التطبيق لك إلى الأبد. شكرًا لك!',
      cancelled: 'أُلغيت العملية، ولم يُخصم منك أي مبلغ.',
      pending: 'دفعتك بانتظار الموافقة. سيُفتح التطبيق فور إتمامها.',
      deferred: 'أُرسل طلبك للموافقة. سيُفتح التطبيق فور الموافقة عليه.',
      nothingToRestore:
        'لم نعثر على عملية شراء. تأكد من تسجيل الدخول إلى حساب المتجر الذي اشتريت به.',
      unreachable: 'تعذّر الوصول إلى المتجر. تحقق من الاتصال وحاول مجددًا.',
      declined:
        'تعذّر على المتجر تحصيل المبلغ. تحقق من طريقة الدفع ومن السماح بالشراء على هذا الهاتف.',
      unrecorded:
        'دفعتك محفوظة، لكن تعذّر الوصول إلى خادمنا لتأكيدها. سيُفتح التطبيق تلقائيًا عند الاتصال، ولن يُخصم المبلغ مرة أخرى.',
      refunded: 'تم ردّ ثمن الشراء إليك. يمكنك الشراء مجددًا في أي وقت.',
      rejected:
        'تعذّر التحقق من عملية الشراء. جرّب استعادتها لاحقًا، أو اطلب استرداد المبلغ من المتجر.',
    },
  },
});
