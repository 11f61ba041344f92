import type { Token } from '@core/story';
import type { Sense } from './dictionary/entry';
import type { Context } from './meaning/context';
import { chooseSense, sensesFor } from './meaning/senses';
import { stepsOf } from './meaning/steps';
import { roleOf } from './particles/functionWords';
import { rubyOf } from './script/ruby';
import { senseNamed } from './words/hints';
import { romajiOf } from './words/pronunciation';
import { labelOf, usageOf } from './words/usage';
import { isVerbalNoun, type Word } from './words/word';

const MOST_OTHER_MEANINGS = 4;

const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function tokenOf(word: Word, context: Context, at: number): Token {
  const { match, hint } = word;
  const { entry, surface, reading } = match;
  const usage = usageOf(match, word, context.words[at - 1], context.words[at + 1]);
  const pos = labelOf(usage);
  if (usage === 'punctuation' || !reading) {
    const gloss = hint?.gloss ?? '';
    return { surface, lemma: surface, lemmaReading: '', pos, gloss };
  }

  const senses = sensesFor(entry, usage);
  const named: Sense | undefined = hint?.sense
    ? (senseNamed({ ...entry, senses }, hint.sense) ?? senseNamed(entry, hint.sense))
    : undefined;
  const sense =
    named ?? (entry.source === 'function' ? roleOf(entry, context, at) : chooseSense(entry, usage, context, at));
  const romaji = usage === 'name' ? capitalize(romajiOf(word)) : romajiOf(word);
  const gloss = hint?.gloss ?? sense?.gloss ?? (usage === 'name' ? `${romaji} (a name)` : '');
  const otherMeanings = (entry.source === 'function' && usage !== 'noun' ? [] : senses)
    .filter(other => other.gloss !== gloss && !other.rare)
    .slice(0, MOST_OTHER_MEANINGS)
    .map(other => other.gloss);
  const suru = isVerbalNoun(match) ? 'する' : '';
  const ruby = rubyOf(surface, reading);
  const steps = stepsOf(match, context, at);

  return {
    surface,
    reading,
    ...(ruby && { ruby }),
    romaji,
    lemma: entry.word + suru,
    lemmaReading: entry.reading + suru,
    pos: (entry.source === 'function' && sense?.pos?.[0]) || pos,
    gloss,
    ...(otherMeanings.length > 0 && { otherMeanings }),
    ...(entry.level && { level: entry.level }),
    ...(steps.length > 0 && { steps }),
  };
}
