import type { DeepDive, DeepDiveRequest } from '@core/premiumGeneration';
import type { Annotator, LexiconEntry } from '../japanese';
import { ask } from './model';
import { DEEP_DIVE, type Explanation } from './tasks';
import type { Desk } from './writer';

const USUAL_ANSWER_LENGTH = 1500;
const MOST_PHRASES = 5;

function entryFor({ lemma, lemmaReading }: DeepDiveRequest, lexicon: readonly LexiconEntry[]): object | undefined {
  const entry = ['', 'する']
    .map(ending => lexicon.find(({ word, reading }) => word + ending === lemma && reading + ending === lemmaReading))
    .find(Boolean);
  if (!entry) return undefined;
  const { word, reading, pos, level, senses, note } = entry;
  return { word, reading, pos, level, meanings: senses.map(({ gloss }) => gloss), note };
}

/** The model's words are text, whatever signs they hold. */
const escaped = (words: string): string => words.replace(/[!-/:-@[-`{-~]/g, '\\$&');

function toMarkdown(
  { inSentence, nuance, collocations, nearSynonyms, examples }: Explanation,
  annotator: Annotator,
): string {
  // Readings are the annotator's, as in the Reader, and never the model's.
  const item = ({ japanese, english }: Explanation['examples'][number]): string => {
    const { tokens } = annotator.annotate(japanese, { translation: english });
    const reading = tokens
      .map(({ surface, ruby }) => ruby?.map(part => part.reading ?? part.text).join('') ?? surface)
      .join('');
    const lines = [japanese, ...(reading === japanese ? [] : [reading]), english];
    return `- ${lines.map((line, at) => (at ? escaped(line) : `**${escaped(line)}**`)).join('  \n  ')}`;
  };
  const list = (phrases: Explanation['examples']): string => phrases.slice(0, MOST_PHRASES).map(item).join('\n');
  const sections = {
    'In this sentence': escaped(inSentence),
    Nuance: escaped(nuance),
    'Often used with': list(collocations),
    'Near-synonyms': list(nearSynonyms),
    Examples: list(examples),
  };
  return Object.entries(sections)
    .flatMap(([heading, body]) => (body ? `## ${heading}\n\n${body}` : []))
    .join('\n\n');
}

export async function writeDeepDive(
  request: DeepDiveRequest,
  { id, model, language, now, signal, report }: Desk,
): Promise<DeepDive> {
  const { storyId, ...word } = request;
  const { lexicon, tools } = await language();
  const content = await ask(
    model,
    DEEP_DIVE,
    { ...word, dictionary: entryFor(request, lexicon) },
    {
      signal,
      onText: ({ length }) => report({ stage: 'writing', fraction: Math.min(0.95, length / USUAL_ANSWER_LENGTH) }),
      use: explanation => toMarkdown(explanation, tools.annotator),
    },
  );
  const createdAt = now().getTime();
  return { id, lemma: word.lemma, storyId, sentence: word.sentence, content, createdAt, updatedAt: createdAt };
}
