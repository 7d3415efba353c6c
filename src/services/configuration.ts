/** Build-time settings. No URL ends with a slash. */
export interface Configuration {
  appVersion: string;
  /** Base URL of the purchase API. */
  backendUrl: string;
  /** Directory that holds the catalog and the packs. */
  packsUrl: string;
  /** Directory that holds Terrarium tiles as `{z}/{x}/{y}.png`. */
  terrainUrl: string;
  /** Origin of a Wikipedia edition, with `{language}` in place of its language code. */
  wikipediaUrlTemplate: string;
  /** The publisher's contact URL and e-mail address, which Wikimedia requires in the User-Agent. */
  contact: string;
}
