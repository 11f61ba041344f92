import { NOT_FIRST, type FunctionWord } from './functionWord';

const ERRAND =
  '漁 催促 買い物 散歩 旅行 食事 勉強 仕事 見学 見物 見舞い お見舞い 迎え 釣り 練習 相談 取材 手伝い 遊び お参り 花見 お花見 調査 修理 挨拶 あいさつ 応援 出張 キャンプ ハイキング スキー';
const GOING =
  '行く 来る 出かける 帰る 戻る 出る 寄る いらっしゃる 参る 伺う 訪れる 通う やってくる 走る 向かう 誘う 連れていく 立ち寄る';

/** The two particles with the most roles. */
export const NI_AND_DE: readonly FunctionWord[] = [
  {
    spellings: 'に',
    level: 'N5',
    roles: {
      target: 'to, at, on (what it is directed at)',
      time: 'at, on, in (when it happens)',
      place: 'in, at, on (where it is)',
      destination: 'to, into (where it goes)',
      put: 'on, in (where it is put or left)',
      to: 'to (the person on the receiving end)',
      meet: '(marks who or what is met or matched)',
      ride: 'on, onto (what is boarded)',
      from: 'from (who it comes from)',
      by: 'by (who or what does it)',
      doer: '(marks who is made or allowed to do it)',
      purpose: 'to, for (the purpose)',
      result: '(marks what it becomes, is made or is decided to be)',
      for: 'for, to (who or what it holds for)',
      as: 'as, for (the part it plays)',
      per: 'per, in each',
      cause: 'at, with (what causes it)',
      manner: 'in, -ly (how it is done)',
      and: 'and (adds to a list)',
    },
    rules: [
      ['result', { next: 'なる する&!@passive 決める 決まる' }],
      ['purpose', { prev: 'ため の&@非自立' }],
      ['destination', { prev: '@noun', next: '戻る' }],
      ['purpose', { prev: `@stem ${ERRAND}`, verb: GOING }],
      [
        'result',
        {
          prev: '@number&!@time&!@place&!@person 半分 倍',
          verb: '上げる 下げる 上がる 下がる 増やす 減らす 増える 減る 改定 縮める できる',
        },
      ],
      ['per', { prev: '@number&@duration 週 月 年 日', next: '@number&!@time 一度 一回 一日 何度' }],
      [
        'as',
        {
          prev: 'お土産 土産 お礼 記念 プレゼント お祝い 代わり おわび 褒美 ご褒美 朝ご飯 昼ご飯 晩ご飯 おやつ デザート 例 証拠 お返し 手がかり 頼り',
        },
      ],
      ['time', { prev: '@time&!@place&!時間 たび' }],
      [
        'time',
        {
          prev: '前 後 間 うち 中&@接尾 先',
          prev2: '@plain @number @time @event 食事 その&!@place',
          verb: '!@existence&!@placing&!@motion',
        },
      ],
      ['time', { prev: '前 間 うち', prev2: '@plain @number' }],
      ['time', { prev: '時間', next: '!間に合う&!遅れる' }],
      [
        'manner',
        {
          prev: '@adverb @na-adj まま とおり 通り どおり ふう 風 的 ごと おき 順 順番 ぶり 久しぶり 中心 なし @形容動詞語幹',
        },
      ],
      ['from', { prev: '@person', verb: '@getting' }],
      ['by', { prev: '@person', verb: '@receiving' }],
      ['by', { prev: '!@place', verb: '@passive&!@placing&!@becoming' }],
      ['by', { prev: '@person', verb: '@passive' }],
      ['doer', { prev: '@person', verb: '@causative' }],
      ['ride', { verb: '乗る 乗り換える 乗り込む 飛び乗る' }],
      ['meet', { verb: '@meeting' }],
      ['to', { prev: '@person', verb: '@telling @giving 書く かける 出す' }],
      ['result', { verb: '@becoming&!なる' }],
      ['result', { verb: 'なる', prev: '!@person&!@place' }],
      ['for', { prev: '@person', verb: '@suiting @liking @potential ある いる ない 見える 聞こえる 買う 作る' }],
      ['as', { prev: '!@place&!@person', next: '見える 聞こえる 思える 思う 感じる 選ぶ' }],
      ['place', { verb: '@existence&!@going&!@coming' }],
      [
        'place',
        {
          verb: '入る&@ongoing 落ちる&@ongoing 出る&@ongoing @placing&@done @placing&@passive かかる&@ongoing つく&@ongoing',
        },
      ],
      ['destination', { verb: '@motion @going' }],
      ['destination', { prev: '@place', verb: '@telling @coming 出す 呼ぶ' }],
      ['put', { verb: '@placing&!かかる&!持つ&!つく', prev: '!@person' }],
      ['cause', { verb: '@feeling' }],
      ['for', { verb: '@suiting' }],
      ['by', { prev: '@person', later: '@passive @receiving' }],
      ['from', { prev: '@person', later: '@getting' }],
      ['to', { prev: '@person', later: '@telling' }],
      ['place', { prev: '@place', next: 'は も' }],
      ['place', { prev: '@place', verb: '!向く&!向ける&!面する&!近い&!詳しい&!慣れる' }],
    ],
  },
  {
    spellings: 'で',
    level: 'N5',
    after: NOT_FIRST,
    copulaRoles: ['is'],
    roles: {
      with: 'with, by, in (how, or in what circumstances)',
      place: 'at, in (where it happens)',
      means: 'by, with, in (what is used)',
      cause: 'because of, from',
      state: 'in, with, as (the state or group it is done in)',
      limit: 'at, in, for (the time, age or amount)',
      among: 'in, among (the range compared)',
      is: 'is, and (て-form of だ)',
      and: 'and (て-form ending)',
    },
    rules: [
      ['and', { self: '@接続助詞' }],
      ['among', { next: '一番 最も いちばん' }],
      ['among', { prev: '中', later: '一番 最も' }],
      ['cause', { prev: 'せい おかげ 理由 原因 影響 都合 事情 きっかけ' }],
      [
        'is',
        {
          next: '@comma',
          prev: '!@place&!@manner&!@cause&!@means&!@vehicle&!@number&!@event&!@time&!こと&!だけ',
          earlier: 'は が も',
        },
      ],
      ['is', { next: '@comma', prev: '@number&@time&!@duration はず わけ' }],
      ['is', { next: 'は も', next2: 'ある ない' }],
      ['is', { next: 'ある ございます いる', prev: '!@place&!@event&!@manner' }],
      ['state', { prev: '@manner' }],
      ['means', { prev: '@vehicle', verb: '@motion @going @coming 送る 迎える' }],
      ['place', { prev: '@place @event @vehicle 途中' }],
      ['means', { prev: '@means' }],
      ['cause', { prev: '@cause' }],
      [
        'cause',
        {
          prev: '!@number&!@time',
          next: 'いっぱい 満員 有名 忙しい @feeling もめる 汚れる 壊れる けんか 倒れる 亡くなる 死ぬ 遅れる',
        },
      ],
      ['limit', { prev: '@duration @time @price 少し' }],
      ['with', { prev: '@number' }],
      ['is', { self: '@助動詞', prev: '!だけ&!こと&!これ&!それ' }],
      ['means', { verb: '作る 書く 切る 洗う 包む 払う 拭く できる 調べる 送る 描く 測る' }],
    ],
  },
];
