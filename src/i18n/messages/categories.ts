import type { Category } from '@camera-place-labeler/contracts/category';

import { defineMessages } from '../define-messages';

/** `singular` describes one place; `plural` names the filter. */
export const categoryMessages = defineMessages<
  Record<Category, { singular: string; plural: string }>
>({
  en: {
    mountain: { singular: 'Mountain', plural: 'Mountains' },
    city: { singular: 'Town or village', plural: 'Towns and villages' },
    water: { singular: 'Lake or sea', plural: 'Lakes and seas' },
    ruin: { singular: 'Ruin', plural: 'Ruins' },
    castle: { singular: 'Castle', plural: 'Castles' },
    religious: { singular: 'Religious site', plural: 'Religious sites' },
    monument: { singular: 'Monument', plural: 'Monuments' },
    museum: { singular: 'Museum', plural: 'Museums' },
    reserve: { singular: 'Nature reserve', plural: 'Nature reserves' },
    landmark: { singular: 'Landmark', plural: 'Landmarks' },
  },
  he: {
    mountain: { singular: 'הר', plural: 'הרים' },
    city: { singular: 'יישוב', plural: 'ערים ויישובים' },
    water: { singular: 'אגם או ים', plural: 'אגמים וימים' },
    ruin: { singular: 'אתר עתיקות', plural: 'אתרי עתיקות' },
    castle: { singular: 'מבצר', plural: 'מבצרים וטירות' },
    religious: { singular: 'אתר דתי', plural: 'אתרים דתיים' },
    monument: { singular: 'אנדרטה', plural: 'אנדרטאות' },
    museum: { singular: 'מוזיאון', plural: 'מוזיאונים' },
    reserve: { singular: 'שמורת טבע', plural: 'שמורות טבע' },
    landmark: { singular: 'נקודת עניין', plural: 'נקודות עניין' },
  },
  ar: {
    mountain: { singular: 'جبل', plural: 'جبال' },
    city: { singular: 'مدينة أو قرية', plural: 'مدن وقرى' },
    water: { singular: 'بحيرة أو بحر', plural: 'بحيرات وبحار' },
    ruin: { singular: 'موقع أثري', plural: 'مواقع أثرية' },
    castle: { singular: 'قلعة', plural: 'قلاع' },
    religious: { singular: 'موقع ديني', plural: 'مواقع دينية' },
    monument: { singular: 'نصب تذكاري', plural: 'نُصُب تذكارية' },
    museum: { singular: 'متحف', plural: 'متاحف' },
    reserve: { singular: 'محمية طبيعية', plural: 'محميات طبيعية' },
    landmark: { singular: 'مَعلَم', plural: 'معالم' },
  },
});
