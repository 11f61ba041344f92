import type { Token } from '@core/story';
import type { Annotation, Annotator, Hint } from '../japanese';
import { isKana } from '../japanese/script/kana';
import { rangesOf } from '../stories/ranges';
import { isEnglishProse } from './answerText';
import { ask, BadAnswer } from './model';
import { GLOSSARY, type Prose } from './tasks';
import type { Desk } from './writer';

const WORDS_A_CALL = 25;
const ROUNDS = 2;
const LONGEST_GLOSS = 80;
export const NO_MEANING = '(no meaning found)';

export type Glossary = Map<string, { gloss: string; reading: string }>;

/** The indices of the tokens that neither the lexicon nor JMdict knows. */
function unknownIn({ doubts }: Annotation): Set<number> {
  return new Set(
    doubts.filter(({ kind }) => kind === 'unknown-word' || kind === 'no-reading').map(({ token }) => token),
  );
}

/** Has the model gloss the words that the annotator can't. A word that it leaves out is asked for once more. */
export async function writeGlossary(prose: Prose, annotator: Annotator, { model, signal }: Desk): Promise<Glossary> {
  const sentenceOf = new Map<string, string>();
  for (const { text, translation } of [...prose.paragraphs.flat(), prose.title]) {
    const annotation = annotator.annotate(text, { translation, names: prose.names });
    for (const index of unknownIn(annotation)) {
      const { surface } = annotation.tokens[index]!;
      if (!sentenceOf.has(surface)) sentenceOf.set(surface, text);
    }
  }

  const glossary: Glossary = new Map();
  for (let round = 0; round < ROUNDS; round++) {
    const missing = [...sentenceOf].filter(([word]) => !glossary.has(word));
    while (missing.length > 0) {
      const words = missing.splice(0, WORDS_A_CALL).map(([word, sentence], at) => ({ number: at + 1, word, sentence }));
      const given = await ask(model, GLOSSARY, { words }, { signal, tries: 1, use: answer => answer.words }).catch(
        (error: unknown) => {
          if (error instanceof BadAnswer) return [];
          throw error;
        },
      );
      for (const { number, gloss, reading } of given) {
        const asked = words[number - 1];
        if (asked && isEnglishProse(gloss) && gloss.length <= LONGEST_GLOSS)
          glossary.set(asked.word, { gloss, reading });
      }
    }
  }
  return glossary;
}

/** The tokenizer's reading is kept where it has one: it is more often right than a model's. */
function hintFor(token: Token, glossary: Glossary): Pick<Hint, 'gloss' | 'reading'> {
  const { gloss = token.gloss || NO_MEANING, reading = '' } = glossary.get(token.surface) ?? {};
  return { gloss, ...(!token.reading && isKana(reading) && { reading }) };
}

/** The same annotator, with the glossary speaking for unknown words as an author's marks would. */
export function withGlossary(annotator: Annotator, glossary: Glossary): Annotator {
  return {
    annotate(text, context) {
      const first = annotator.annotate(text, context);
      const ranges = rangesOf(first.tokens);
      const hints = [...unknownIn(first)].map(index => ({
        ...ranges[index]!,
        ...hintFor(first.tokens[index]!, glossary),
      }));
      return hints.length > 0
        ? annotator.annotate(text, { ...context, hints: [...(context?.hints ?? []), ...hints] })
        : first;
    },
  };
}
