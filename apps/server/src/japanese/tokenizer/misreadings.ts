export interface Misreading {
  spellings: string;
  /** The text on either side, and the morpheme's part of speech, in which it cannot be meant. */
  before?: RegExp;
  after?: RegExp;
  pos?: string;
}

/** Morphemes that IPADIC favours in places where they are wrong. */
const ROWS: Misreading[] = [
  { spellings: 'ものの', after: /^(?!、)/ },
  { spellings: 'はいら はいり はいれ はいられ はいる', before: /(ずに|ばかり|[えけせてねべめれっいしん]て|[なん]で)$/ },
  { spellings: 'どうし', after: /^(た|て|よう|ま[すしせ])/ },
  { spellings: 'か', before: /[いなのる]$/, after: /^さ(?:[をがはのにもでと、。]|$)/ },
  { spellings: 'それで', after: /^(いい|よ[いかろ]|良[いか]|十分|大丈夫|終わり|おしまい)/ },
  { spellings: 'それに', after: /^(は|も、|気づ|気が|答え|対し|ついて)/ },
  { spellings: 'の', before: /を\s?$/ },
  { spellings: 'じゃ', before: /[んい]$/, after: /^(う|った|って|いま|わな)/ },
  { spellings: 'でしょ', after: /^うがな[いかく]/ },
  { spellings: 'です', after: /^ん[でだ]/ },
  { spellings: 'みたい', before: /(楽し|たのし)$/ },
  { spellings: 'ので んで', after: /^あ(る|った|ろう|り)(?=[。、まかが]|$)/ },
  { spellings: 'よけれ', pos: '動詞', before: /(^|[^を])$/ },
  { spellings: 'しろ', pos: '名詞', before: /を$/, after: /^[。！」よと]/ },
];

export const MISREADINGS: ReadonlyMap<string, Misreading> = new Map(
  ROWS.flatMap(row => row.spellings.split(' ').map(spelling => [spelling, row])),
);

export function holdsAround({ before, after }: Misreading, text: string, start: number, end: number): boolean {
  const fitsBefore = before?.test(text.slice(Math.max(0, start - 4), start)) ?? true;
  return fitsBefore && (after?.test(text.slice(end, end + 6)) ?? true);
}
