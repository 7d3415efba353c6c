export interface LinkService {
  /** Opens `url` in the app that handles it, such as a maps app. */
  openExternalUrl: (url: string) => Promise<void>;
  openInAppBrowser: (url: string) => Promise<void>;
}
