import { existsSync } from 'node:fs';
import type { LexiconEntry } from '../japanese';
import { StartupError } from '../startupError';
import type { StoryTools } from '../stories/compileStory';

export interface Language {
  tools: StoryTools;
  lexicon: readonly LexiconEntry[];
}

export type LanguageSource = () => Promise<Language>;

async function load(jmdictPath: string | undefined): Promise<Language> {
  const [{ createAnnotator, loadLexicon }, { loadCatalogue }, { createStoryTools }] = await Promise.all([
    import('../japanese'),
    import('../japanese/grammar'),
    import('../stories/tools'),
  ]);
  const lexicon = loadLexicon();
  const annotator = await createAnnotator({ jmdictPath, lexicon });
  return { tools: createStoryTools(annotator, loadCatalogue()), lexicon: lexicon.entries };
}

/** The tokenizer takes about 400 MB, so it is loaded when the first job needs it. */
export function lazyLanguage(jmdictPath?: string): LanguageSource {
  if (jmdictPath && !existsSync(jmdictPath))
    throw new StartupError(`JMDICT_PATH names ${jmdictPath}, which is missing.`);
  let loading: Promise<Language> | undefined;
  return () =>
    (loading ??= load(jmdictPath).catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}
