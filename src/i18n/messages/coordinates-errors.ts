import type { CoordinatesError } from '@/domain/coordinates-input/coordinates-result';

import { isolateLeftToRight } from '../bidi';
import { defineMessages } from '../define-messages';

export const EXAMPLE_COORDINATES = '32.687,\u00a035.390';
const ISOLATED_EXAMPLE = isolateLeftToRight(EXAMPLE_COORDINATES);

export const coordinatesErrorMessages = defineMessages<Record<CoordinatesError, string>>({
  en: {
    empty: 'Enter coordinates, or paste a map link.',
    unrecognized: `These couldn’t be read as coordinates. Write them like ${EXAMPLE_COORDINATES}.`,
    incomplete: 'That’s only one coordinate. Enter both latitude and longitude.',
    ambiguous: `The commas can be read in more than one way. Write it like ${EXAMPLE_COORDINATES}.`,
    conflictingHemispheres: 'Use one N or S and one E or W, with no minus signs.',
    minutesOutOfRange: 'Minutes and seconds must be less than 60.',
    latitudeOutOfRange: 'Latitude can’t be more than 90 degrees. Check that it comes first.',
    longitudeOutOfRange: 'Longitude can’t be more than 180 degrees.',
    linkWithoutCoordinates:
      'No coordinates could be read from this link. Open it, touch and hold the spot, and copy the numbers.',
  },
  he: {
    empty: 'הזינו קואורדינטות או הדביקו קישור למפה.',
    unrecognized: `לא זוהו קואורדינטות. כתבו אותן כך: ${ISOLATED_EXAMPLE}`,
    incomplete: 'זו קואורדינטה אחת בלבד. הזינו גם קו רוחב וגם קו אורך.',
    ambiguous: `אפשר להבין את הפסיקים ביותר מדרך אחת. כתבו כך: ${ISOLATED_EXAMPLE}`,
    conflictingHemispheres: 'ציינו פעם אחת N או S ופעם אחת E או W, בלי סימן מינוס.',
    minutesOutOfRange: 'הדקות והשניות צריכות להיות קטנות מ־60.',
    latitudeOutOfRange: 'קו רוחב לא יכול לעלות על 90 מעלות. ודאו שהוא מופיע ראשון.',
    longitudeOutOfRange: 'קו אורך לא יכול לעלות על 180 מעלות.',
    linkWithoutCoordinates:
      'לא זוהו קואורדינטות בקישור. פתחו אותו, לחצו לחיצה ארוכה על הנקודה והעתיקו את המספרים.',
  },
  ar: {
    empty: 'أدخل الإحداثيات أو الصق رابط خريطة.',
    unrecognized: `تعذّرت قراءة الإحداثيات. اكتبها هكذا: ${ISOLATED_EXAMPLE}`,
    incomplete: 'هذا إحداثي واحد فقط. أدخل خط العرض وخط الطول معًا.',
    ambiguous: `يمكن فهم الفواصل بأكثر من طريقة. اكتبها هكذا: ${ISOLATED_EXAMPLE}`,
    conflictingHemispheres: 'استخدم N أو S مرة واحدة، ثم E أو W مرة واحدة، دون إشارة سالب.',
    minutesOutOfRange: 'يجب أن تكون الدقائق والثواني أقل من 60.',
    latitudeOutOfRange: 'لا يتجاوز خط العرض 90 درجة. تأكد من كتابته أولًا.',
    longitudeOutOfRange: 'لا يتجاوز خط الطول 180 درجة.',
    linkWithoutCoordinates:
      'تعذّرت قراءة إحداثيات من هذا الرابط. افتحه واضغط مطولًا على النقطة، ثم انسخ الأرقام.',
  },
});
