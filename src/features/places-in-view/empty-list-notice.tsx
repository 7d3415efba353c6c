import { Notice } from '@/components/notice';
import { useDownloadBanner } from '@/features/downloads/use-download-banner';
import { useEmptyViewBanner } from '@/features/live-view/banners/use-empty-view-banner';
import { placesInViewMessages } from '@/i18n/messages/places-in-view';
import { useMessages } from '@/i18n/use-messages';

/** Gives the same cause and remedy as Live View's banner. */
export function EmptyListNotice() {
  const messages = useMessages(placesInViewMessages);
  const emptyViewBanner = useEmptyViewBanner();
  const downloadBanner = useDownloadBanner();
  const banner = emptyViewBanner ?? downloadBanner;

  return <Notice text={banner?.text ?? messages.empty} action={banner?.action} />;
}
