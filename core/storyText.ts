import type { AidedText, AidedWord, Anchor, Paragraph, Sentence, Story, Token } from './story';

export function surfaceOf(words: readonly AidedWord[]): string {
  return words.map(word => word.surface).join('');
}

export function plainText(text: AidedText): string {
  return text.map(piece => (typeof piece === 'string' ? piece : piece.surface)).join('');
}

export function isWord(token: Token): boolean {
  return token.pos !== 'punctuation';
}

export function sentenceAround(paragraph: Paragraph, token: number): Sentence {
  return paragraph.sentences.find(sentence => token < sentence.end) ?? paragraph.sentences.at(-1)!;
}

export interface Quotation {
  text: AidedText;
  translation: string;
}

/** The sentence that holds an anchor, with the anchor's words marked. */
export function quote(story: Pick<Story, 'paragraphs'>, anchor: Anchor): Quotation {
  const paragraph = story.paragraphs[anchor.paragraph]!;
  const { start, end, translation } = sentenceAround(paragraph, anchor.tokens[0]!);
  const text = paragraph.tokens.slice(start, end).map(({ surface, ruby, romaji }, offset) => ({
    surface,
    ruby,
    romaji,
    marked: anchor.tokens.includes(start + offset) || undefined,
  }));
  return { text, translation };
}
