const KATAKANA_TO_HIRAGANA = 0x60;

export const KANJI: RegExp = /[\p{Script=Han}々〆]/u;

export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

export const hasKanji = (text: string): boolean => /[^ぁ-ー]/.test(text) && KANJI.test(text);
export const isHiragana = (text: string): boolean => /^[ぁ-ゖー]+$/.test(text);
export const isKatakana = (text: string): boolean => /^[ァ-ヺー]+$/.test(text);
export const isKana = (text: string): boolean => /^[ぁ-ゖァ-ヺ][ぁ-ゖァ-ヺー]*$/.test(text);
export const isJapanese = (text: string): boolean => /[ぁ-ゖァ-ヺ一-鿿]/.test(text) || hasKanji(text);

/** か becomes が. A kana that has no voiced form stays as it is. */
export function voiceFirst(kana: string, mark: '\u3099' | '\u309a' = '\u3099'): string {
  const voiced = (kana.charAt(0) + mark).normalize('NFC');
  return voiced.length === 1 ? voiced + kana.slice(1) : kana;
}

export const halfVoiceFirst = (kana: string): string => voiceFirst(kana, '\u309a');

/** び becomes ひ, as a word is read when it stands alone. */
export const unvoice = (kana: string): string => kana.charAt(0).normalize('NFD').charAt(0) + kana.slice(1);
