export { createAnnotator, type AnnotatorOptions } from './annotator';
export { loadLexicon, type Lexicon, type LexiconEntry, type LexiconProblem } from './dictionary/lexicon';
export { splitSentences } from './script/sentences';
export type * from './types';
