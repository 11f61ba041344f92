import type { Entry, PartOfSpeech, Sense } from '../dictionary/entry';
import { senseNamed } from '../words/hints';
import type { Context } from './context';
import { evidenceFor } from './evidence';
import { SENSE_RULES } from './senseRules';

/** What a later sense must overcome, which a bracketed aside alone does not. */
const FIRST_SENSE_LEAD = 0.36;
const LEAD_PER_PLACE = 0.01;
const RARE_SENSE_HANDICAP = 0.5;

const isVerbSense = ({ gloss }: Sense): boolean => /^(\(.*?\) )?to /.test(gloss);

/** The senses that suit the word's use: 勉強 is "study" and 勉強する "to study". */
export function sensesFor(entry: Entry, usage: PartOfSpeech | 'verb'): readonly Sense[] {
  const suits = (sense: Sense): boolean => {
    if (entry.source !== 'jmdict' || !sense.pos)
      return !entry.pos.includes('suru') || isVerbSense(sense) === (usage === 'verb');
    if (usage === 'verb') return sense.pos.some(pos => /^(suru|godan|ichidan|irregular)$/.test(pos));
    return sense.pos.includes(usage === 'suru' ? 'noun' : usage);
  };
  const suited = entry.senses.filter(suits);
  return suited.length ? suited : entry.senses;
}

/** The sense that the grammar calls for, or else the one with the best evidence, or else the commonest. */
export function chooseSense(entry: Entry, senses: readonly Sense[], context: Context, at: number): Sense | undefined {
  if (senses.length < 2) return senses[0];
  const called = context.decide(at, SENSE_RULES[entry.word] ?? []);
  const ruled = called && senseNamed({ ...entry, senses }, called);
  if (ruled) return ruled;
  // A number's senses are already ordered by its context.
  if (entry.source === 'number' && !entry.word.endsWith('日')) return senses[0];
  const scores = senses.map((sense, nth) => {
    const handicap = (nth ? FIRST_SENSE_LEAD + nth * LEAD_PER_PLACE : 0) + (sense.rare ? RARE_SENSE_HANDICAP : 0);
    return evidenceFor(sense, context, at) - handicap;
  });
  return senses[scores.indexOf(Math.max(...scores))];
}
