import type { FunctionWord } from './functionWord';

export const FUNCTION_WORDS: readonly FunctionWord[] = [
  ...'は が を に で と も の へ から まで より か ね よ や ん な ので のに けど し て だけ しか など'
    .split(' ')
    .map((spellings): FunctionWord => ({ spellings, level: 'N5', roles: { particle: '(particle)' } })),
  ...'だ です でした だった でしょう だろう ではない じゃない ではありません じゃありません'
    .split(' ')
    .map((spellings): FunctionWord => ({ spellings, level: 'N5', pos: 'copula', roles: { is: 'is' } })),
];
