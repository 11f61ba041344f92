import type { Paragraph, QuizQuestion, Story, Token } from '@core/story';

function word(surface: string, reading: string, romaji: string, gloss: string, more: Partial<Token> = {}): Token {
  const ruby = surface === reading ? undefined : [{ text: surface, reading }];
  return { surface, reading, romaji, ruby, lemma: surface, lemmaReading: reading, pos: 'noun', gloss, ...more };
}

const particle = (surface: string, romaji: string, gloss: string): Token =>
  word(surface, surface, romaji, gloss, { pos: 'particle' });
const STOP: Token = { surface: '。', lemma: '。', lemmaReading: '', pos: 'punctuation', gloss: '' };

export const UMBRELLA = word('傘', 'かさ', 'kasa', 'umbrella');
export const STATION = word('駅', 'えき', 'eki', 'station');
export const FORGOT = word('忘れました', 'わすれました', 'wasuremashita', 'to leave behind', {
  ruby: [{ text: '忘', reading: 'わす' }, { text: 'れました' }],
  lemma: '忘れる',
  lemmaReading: 'わすれる',
  pos: 'verb',
});

function paragraph(index: number, translation: string, tokens: Token[]): Paragraph {
  return { index, tokens, translation, sentences: [{ start: 0, end: tokens.length, translation }], grammar: [] };
}

const QUESTIONS: [prompt: string, options: string[], correctIndex: number][] = [
  ['What was left behind?', ['An umbrella', 'A bag', 'A ticket', 'A book'], 0],
  ['Where was it left?', ['At school', 'On a train', 'In a shop', 'At home'], 1],
  ['Where did it turn up?', ['In a park', 'In a taxi', 'At the station', 'At work'], 2],
  ['How does it end?', ['It is lost', 'It is sold', 'It breaks', 'It is found'], 3],
];

function quiz(storyId: string): QuizQuestion[] {
  return QUESTIONS.map(([prompt, options, correctIndex], nth) => {
    const explanation = `The story says so in paragraph ${nth < 2 ? 1 : 2}.`;
    const aided = { prompt: [prompt], options: options.map(option => [option]), explanation: [explanation] };
    const anchor = { paragraph: nth < 2 ? 0 : 1, tokens: [0] };
    return { id: `q${nth}`, storyId, prompt, options, correctIndex, explanation, anchor, aided };
  });
}

export const sampleId = (nth: number): string => `00000000-0000-4000-8000-${String(nth).padStart(12, '0')}`;

/** A valid two-sentence story with a four-question quiz. */
export function sampleStory(overrides: Partial<Story> = {}): Story {
  const id = overrides.id ?? sampleId(1);
  return {
    id,
    kind: 'daily',
    level: 'N4',
    edition: 'umbrella',
    date: '2027-01-06',
    title: '駅の傘',
    titleTokens: [STATION, particle('の', 'no', 'of'), UMBRELLA],
    titleTranslation: 'The Umbrella at the Station',
    minutes: 2,
    paragraphs: [
      paragraph(0, 'I left my umbrella on the train.', [
        word('電車', 'でんしゃ', 'densha', 'train'),
        particle('に', 'ni', 'on'),
        UMBRELLA,
        particle('を', 'o', 'marks the object'),
        FORGOT,
        STOP,
      ]),
      paragraph(1, 'It was at the station.', [
        STATION,
        particle('に', 'ni', 'at'),
        word('ありました', 'ありました', 'arimashita', 'to be', { lemma: 'ある', lemmaReading: 'ある', pos: 'verb' }),
        STOP,
      ]),
    ],
    grammarPoints: [],
    patterns: [],
    notes: [],
    quiz: quiz(id),
    chapter: 1,
    createdAt: '2027-01-06T00:00:00.000Z',
    ...overrides,
  };
}
