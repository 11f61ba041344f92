/** Props that make screen readers use a Japanese voice: `lang` in a browser, `accessibilityLanguage` on iOS. */
export const JAPANESE = { lang: 'ja', accessibilityLanguage: 'ja' } as const;
