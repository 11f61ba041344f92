import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { createAnnotator, DictionaryError, TextTooLongError, type Annotator } from '../japanese';

const requestSchema = z.object({ text: z.string(), translation: z.string().nullish() });

class LineError extends Error {}

function answer(annotator: Annotator, line: string, number: number): string {
  try {
    const { text, translation } = requestSchema.parse(JSON.parse(line));
    const { tokens, grammar } = annotator.annotate(text, { translation: translation ?? undefined });
    return `${JSON.stringify({ tokens, grammar })}\n`;
  } catch (error) {
    if (error instanceof TextTooLongError) throw new LineError(`Line ${number}: ${error.message}`);
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    const cause = error instanceof SyntaxError ? 'is not JSON' : 'has the wrong shape';
    throw new LineError(`Line ${number} ${cause}. Each line is {"text": "…"}, with an optional "translation" string.`);
  }
}

async function* answers(annotator: Annotator): AsyncGenerator<string> {
  let number = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    number++;
    if (line.trim()) yield answer(annotator, line.trim(), number);
  }
}

try {
  const annotator = await createAnnotator({ jmdictPath: process.env.JMDICT_PATH?.trim() });
  await pipeline(answers(annotator), process.stdout, { end: false });
} catch (error) {
  // A reader such as `head` may close the pipe early.
  if ((error as NodeJS.ErrnoException).code !== 'EPIPE') {
    if (!(error instanceof LineError || error instanceof DictionaryError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
  process.stdin.destroy();
}
