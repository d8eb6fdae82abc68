export interface Locale {
  /** The device's ISO 639 language codes, most preferred first. */
  getLanguageCodes: () => string[];
}
