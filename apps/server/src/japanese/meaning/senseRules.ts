import type { Condition } from './context';

/** Words of a lexicon sense, as a mark would name it, and the grammar that calls for it. */
export type SenseRule = readonly [sense: string, Condition];

/** Senses of everyday words that the sentence's structure decides more surely than its translation does. */
const TABLE: Record<string, readonly SenseRule[]> = {
  する: [
    ['decide', { prev: 'に', prev2: 'こと どれ これ それ 何' }],
    ['try', { prev: 'と', prev2: '@volitional' }],
    ['sure', { prev: 'ように' }],
    ['make', { prev: '@adverbial&!@auxiliary' }],
    ['make', { prev: 'に', earlier: 'を' }],
    ['decide', { prev: 'に', prev2: '!@time&!@person&!@place' }],
    ['look', { prev: 'を', prev2: '顔 目 色 形 表情 姿 格好' }],
    ['pass', { prev: 'しばらく 少し @number&@duration&!一度&!@person', self: '@te @conditional @dictionary' }],
    ['sensed', { prev: 'が' }],
    ['do', { prev: '@tari' }],
    ['work', { prev: 'を', prev2: '@person&!@number', self: '@ongoing' }],
    ['do', { prev2: '仕事 宿題 勉強 練習 掃除 準備 買い物 何 こと 話 料理 洗濯 散歩 アルバイト 手伝い' }],
  ],
  なる: [
    ['decided', { prev: 'に', prev2: 'こと' }],
    ['come', { prev: 'ように' }],
  ],
  ある: [
    ['have', { prev2: 'こと' }],
    ['have', { prev: 'こと' }],
  ],
  いい: [
    ['better', { prev: 'が', prev2: '方' }],
    ['fine', { prev: 'で でも @temo' }],
  ],
  聞く: [
    ['ask', { prev: 'と', prev2: 'か ？' }],
    ['ask', { prev2: '番号 道 名前 理由 値段', earlier: 'に' }],
    ['listen', { prev: 'を', prev2: '音楽 ラジオ 歌 曲' }],
  ],
  方: [
    ['way', { prev: '@verb&@linking' }],
    ['comparison', { next: 'が' }],
    ['direction', { next: 'へ を に から で', prev: 'の', verb: '@motion @existence 見る 向く 向ける' }],
  ],
  前: [
    ['before', { prev: '@verb&@plain' }],
    ['before', { prev: 'の', prev2: '@event @time @サ変接続&!@place&!@person', next: 'に は から まで' }],
    ['ago', { prev: '@number&@duration ずっと 少し ほど くらい', english: 'ago' }],
    ['ago', { prev: '@number&@duration', lacks: 'before earlier previous' }],
    ['before', { prev: '@number' }],
    ['before', { next: 'から より', prev: '!の' }],
    ['front', { prev: 'の', prev2: '@place @person' }],
    ['front', { prev: 'の', verb: '立つ 座る 置く 並ぶ 止まる 通る' }],
  ],
  もう: [
    ['already', { next: '@number&@time' }],
    ['another', { next: '@number&!@time 少し ちょっと 一度 一つ 一人 一回 一杯' }],
    ['any', { verb: '@negative ない' }],
    ['already', { verb: '@past @ongoing @i-adj @copula 分かる' }],
  ],
  全く: [['completely', { verb: '!@negative&!ない' }]],
  後: [
    ['behind', { next: 'を', next2: '追う つける 追いかける' }],
    ['more', { next: '@number 少し もう' }],
    ['after', { prev: '@past の その' }],
  ],
  必要: [['necessary', { self: '@na-adj' }]],
  よく: [
    ['often', { english: 'often frequently' }],
    [
      'well',
      {
        next: '見える 分かる 知る 考える 似る 眠る 寝る できる 覚える 聞こえる 響く 合う 晴れる 効く 見る&!@ongoing 聞く&@command 読む&@command 通る',
      },
    ],
  ],
  早く: [['quickly', { verb: '@command @volitional @wanting @must' }]],
  出る: [
    ['leave', { prev: 'を', prev2: '@place&!大学' }],
    ['appear', { prev: 'が は も', prev2: '@noun&!@person&!@vehicle&!@time&!熱&!元気&!料理&!勇気' }],
  ],
  まだ: [
    ['yet', { verb: '@negative' }],
    ['yet', { english: 'yet never' }],
    ['still', { verb: '@predicate' }],
  ],
  用: [['for', { prev: '@noun&!@time' }]],
  結構: [['no', { self: '@polite', prev: 'で もう @comma' }]],
  すぐ: [['once', { next: '!@place' }]],
  顔: [
    ['face', { next: 'を', next2: '上げる 洗う 見る 出す 見合わせる のぞく' }],
    ['face', { next: 'が に' }],
  ],
  持つ: [['have', { self: '@ongoing @dictionary @stem', lacks: 'hold carry bring take' }]],
  あまり: [['not', { verb: '@negative ない' }]],
  なかなか: [['not', { verb: '@negative' }]],
  いくら: [['matter', { verb: '@temo' }]],
  どんなに: [['matter', { verb: '@temo' }]],
  間: [
    ['while', { prev: '@verb @auxiliary' }],
    ['period', { prev: '@i-adj' }],
    ['between', { prev: 'の', prev2: '@place @person' }],
  ],
  一人: [['alone', { next: 'で' }]],
  一番: [['most', { next: '@i-adj @na-adj @adverb @verb' }]],
  目: [['th', { prev: '@number' }]],
  ください: [['give', { prev: 'を @number' }]],
  そう: [['right', { next: 'です だ', prev: '@edge ああ はい ええ' }]],
};

export const SENSE_RULES: ReadonlyMap<string, readonly SenseRule[]> = new Map(Object.entries(TABLE));
