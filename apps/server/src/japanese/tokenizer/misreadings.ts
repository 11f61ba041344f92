/** Morphemes that IPADIC favours where they cannot be meant: spellings, then what stands before and after them there. */
const MISREADINGS: [spellings: string, before: RegExp, after: RegExp][] = [
  ['ものの', /(?:)/, /^(?!、)/],
  ['はいら はいり はいれ はいられ はいる', /(ずに|ばかり|[えけせてねべめれっいしん]て|[なん]で)$/, /(?:)/],
  ['どうし', /(?:)/, /^(た|て|よう|ま[すしせ])/],
  ['か', /[いなのる]$/, /^さ(?:[をがはのにもでと、。]|$)/],
  ['でしょ', /(?:)/, /^うがな[いかく]/],
  ['です', /(?:)/, /^ん[でだ]/],
  ['みたい', /(楽し|たのし)$/, /(?:)/],
  ['ので んで', /(?:)/, /^あ[るっろり](?!日|がと|かた)(?=[。、たうまかが]|$)/],
];

const BY_SPELLING = new Map(
  MISREADINGS.flatMap(([spellings, ...around]) => spellings.split(' ').map(spelling => [spelling, around])),
);

export function isMisreading(text: string, start: number, surface: string): boolean {
  const [before, after] = BY_SPELLING.get(surface) ?? [];
  const end = start + surface.length;
  return Boolean(before?.test(text.slice(Math.max(0, start - 4), start)) && after?.test(text.slice(end, end + 6)));
}
