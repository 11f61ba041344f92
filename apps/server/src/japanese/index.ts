export { createAnnotator, LONGEST_TEXT, TextTooLongError, type AnnotatorOptions } from './annotator';
export type { Dictionary, Entry } from './dictionary/entry';
export { loadLexicon, type Lexicon, type LexiconEntry, type LexiconProblem } from './dictionary/lexicon';
export { DictionaryError } from './jmdict/indexFile';
export { findJmdict, openJmdict } from './jmdict/open';
export { splitSentences } from './script/sentences';
export type * from './types';
