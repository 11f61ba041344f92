- id: atte-no
  pattern: 〜あっての
  level: N1
  covers: [あっての]
  meaning: that exists only thanks to
  formation: Noun A + あっての + noun B.
  nuance: B could not exist without A, so A deserves care or gratitude. It is a favourite of speeches and of advice about what should come first.
  match:
    - '<noun> あっての'
  examples:
    - お客様あっての商売だということを忘れてはいけない。 | Never forget that there is no business without customers.
    - 健康あっての仕事ですから、今日は休んでください。 | You can't work without your health, so please take today off.
  counterexamples:
    - 彼と会っての感想を聞いた。

- id: katagata
  pattern: 〜かたがた
  level: N1
  covers: [かたがた]
  meaning: also by way of
  formation: Noun for a social errand (お礼, お詫び, ご挨拶, ご報告) + かたがた + a verb of visiting or writing.
  nuance: One visit or letter serves two courteous purposes. It belongs to business letters and formal greetings.
  unlike: 〜がてら | is the everyday equivalent, used of walks and shopping.
  match:
    - '<noun> かたがた'
  examples:
    - お礼かたがた、先生のお宅に伺いました。 | I called at my teacher's home, partly to say thank you.
    - ご報告かたがた、ご挨拶申し上げます。 | I am writing with this news and to send my regards.
  counterexamples:
    - 地域のかたがたに感謝します。

- id: katawara
  pattern: 〜かたわら
  level: N1
  covers: [かたわら]
  meaning: alongside one's main work
  formation: Dictionary form, or noun + の, + かたわら. The main occupation comes first.
  nuance: Someone keeps up a second activity over months or years. It is written language, common in profiles and biographies.
  unlike: 〜ながら | can join two actions of the same moment, which かたわら cannot.
  match:
    - '<verb.dictionary> かたわら|傍ら !に !で !を !の'
    - '<サ変接続>|(仕事)|(業)|(本業)|(農業)|(学業)|(家事)|(育児)|(勤め)|(子育て) の かたわら|傍ら !に !を !の'
  examples:
    - 彼女は銀行に勤めるかたわら、小説を書いている。 | She writes novels alongside her job at a bank.
    - 父は農業のかたわら、子供たちに剣道を教えてきた。 | Besides farming, my father has long taught kendo to children.
  counterexamples:
    - 道のかたわらに花が咲いていた。

- id: kara-aru
  pattern: 〜からある／〜からの
  level: N1
  covers: [からある, からの]
  meaning: no less than, a good
  formation: Amount + からある (size, weight, distance) or からの (people, money) + noun.
  nuance: The speaker gives a round figure, implies that the truth may be higher, and finds it impressive. It is never used of a small amount.
  match:
    - '<number> (キロ)|(トン)|(メートル)|(センチ)|(ページ)|(段)|(冊)|(枚)|(個)|(人)|(キロメートル)|(キログラム)|(kg)|(km)|(cm)|(m)|(頁)|(件)|(通)|(巻) からある|からいる'
    - '<number> (人)|(名)|(トン)|(キロ)|(頭)|(冊)|(台) からの'
    - '(万)|(億) (円)? からの|からある'
  examples:
    - 祖父は三十キロからある米袋を軽々と担いだ。 | My grandfather easily shouldered a sack of rice weighing a good thirty kilos.
    - 広場には五千人からの観客が集まった。 | No fewer than five thousand spectators gathered in the square.
  counterexamples:
    - 友人からの手紙を読んだ。
    - 会議は三時からある。

- id: kara-suru
  pattern: 〜からする
  level: N1
  covers: [からする]
  meaning: costing at least
  formation: Price + からする, usually before a noun.
  nuance: The figure is the very least that the thing costs, and the speaker thinks it steep. The する is the one in 千円する, to cost a thousand yen.
  unlike: 〜からすると | means judging from, and follows evidence or a point of view.
  match:
    - '(円)|(ドル)|(万)|(億)|(ユーロ) から する~'
  examples:
    - 彼は三百万円からする時計をしている。 | He wears a watch that costs three million yen at the very least.
    - この辺りの家は一億円からします。 | Houses around here cost a hundred million yen and up.
  counterexamples:
    - 空の様子からすると、雨になりそうだ。

- id: kare-kare
  pattern: 〜かれ〜かれ
  level: N1
  covers: [かれ〜かれ]
  meaning: whether one way or the other
  formation: Two opposite い-adjectives, each with かれ in place of い.
  nuance: The difference between the two makes no difference to the outcome. It survives in a few set pairs, chiefly 遅かれ早かれ, 多かれ少なかれ and 良かれ悪しかれ.
  match:
    - '遅かれ早かれ|早かれ遅かれ|多かれ少なかれ|良かれ悪しかれ|よかれあしかれ|善かれ悪しかれ|よかれ悪しかれ|良かれ悪かれ|おそかれはやかれ|高かれ安かれ|暑かれ寒かれ'
  examples:
    - 遅かれ早かれ、真実は明らかになる。 | Sooner or later the truth will come out.
    - 人は多かれ少なかれ、悩みを抱えているものだ。 | Everyone has worries, to a greater or lesser degree.

- id: gatera
  pattern: 〜がてら
  level: N1
  covers: [がてら]
  meaning: while one is at it, partly for
  formation: Action noun or verb stem + がてら, usually with a verb of going or coming after it.
  nuance: A single outing serves two purposes. The tone is relaxed, and the first purpose is often a pleasant one such as a walk.
  unlike: 〜ついでに | adds a separate errand to the main one, and need not involve going anywhere.
  match:
    - 'がてら'
  examples:
    - 散歩がてら、パンを買ってきます。 | I'll go for a walk and pick up some bread while I'm out.
    - 友達を駅まで送りがてら、本屋に寄った。 | While seeing my friend to the station, I stopped at the bookshop.

- id: koto-tote
  pattern: 〜こととて
  level: N1
  covers: [こととて]
  meaning: since (offered as an excuse)
  formation: Plain form, or noun + の, + こととて. The old negative ぬ is common before it.
  nuance: It gives the circumstances that excuse a failing, and an apology usually follows. It is old-fashioned and very formal.
  match:
    - 'こととて|事とて'
  examples:
    - 慣れぬこととて、ご迷惑をおかけしました。 | Being new to this, I am afraid I have caused you trouble.
    - 急なこととて、何のおもてなしもできません。 | As this is so sudden, I have nothing proper to offer you.
  counterexamples:
    - そんなこととても言えない。

- id: zukume
  pattern: 〜ずくめ
  level: N1
  covers: [ずくめ]
  meaning: entirely, nothing but
  formation: Noun + ずくめ.
  nuance: Everything is of one colour, or one event of the same kind follows another. It goes with a small set of nouns, such as 黒, いいこと, 規則 and 異例.
  unlike: 〜だらけ | complains that something is full of unwanted things, while ずくめ is often happy.
  match:
    - 'ずくめ|尽くめ'
  examples:
    - 黒ずくめの男が門の前に立っていた。 | A man dressed all in black stood at the gate.
    - 今年はいいことずくめだった。 | This year brought nothing but good things.

- id: zu-jimai
  pattern: 〜ずじまい
  level: N1
  covers: [ずじまい]
  meaning: never got to do it in the end
  formation: ない-stem + ずじまい. する becomes せずじまい.
  nuance: The speaker meant to do something, and the chance has now gone. It carries regret and often comes with 結局 or とうとう.
  match:
    - 'ずじまい|ず仕舞い|ずじまいだ'
  examples:
    - 結局、彼女の名前は聞けずじまいだった。 | In the end I never managed to ask her name.
    - せっかく買った本も、読まずじまいになっている。 | I went and bought the book, and never did read it.

- id: zu-ni-wa-okanai
  pattern: 〜ずにはおかない／〜ないではおかない
  level: N1
  covers: [ずにはおかない, ないではおかない]
  meaning: is bound to; will not rest until
  formation: ない-stem + ずにはおかない or ないではおかない. する becomes せずには.
  nuance: With a thing as subject, it says that an effect on people is inevitable, often after a causative. With a person as subject, it is a vow to see something done. Both are forceful and literary.
  unlike: 〜ずにはいられない | describes the person who cannot hold back, not the thing that moves them.
  match:
    - 'ずには|ないでは おか|おき|置か|置き <+negative>'
  examples:
    - この映画は、見る人を感動させずにはおかない。 | This film cannot fail to move those who see it.
    - 今度こそ本当のことを言わせないではおかないぞ。 | This time I will get the truth out of him, whatever it takes.

- id: soba-kara
  pattern: 〜そばから
  level: N1
  covers: [そばから]
  meaning: no sooner done than undone
  formation: Dictionary form or た-form + そばから.
  nuance: Each time one thing is done, another at once cancels it. The cycle repeats, and the speaker is usually exasperated.
  unlike: 〜が早いか | tells of one occasion, not of something that keeps happening.
  match:
    - '<verb.dictionary>|<past> そばから'
    - '<verb.dictionary> 側から|傍から'
  examples:
    - 単語を覚えるそばから忘れてしまう。 | I forget words as fast as I learn them.
    - 片付けたそばから、子供がおもちゃを散らかす。 | No sooner have I tidied up than the children scatter their toys again.
  counterexamples:
    - 母のそばから離れない。

- id: ta-ga-saigo
  pattern: 〜たが最後／〜たら最後
  level: N1
  covers: [たが最後, たら最後]
  meaning: once it happens, there is no going back
  formation: た-form + が最後, or the たら-form + 最後.
  nuance: A single step leads to a result that nobody can stop, nearly always a bad one. たら最後 is the more conversational of the two.
  match:
    - '<+past> が 最後|さいご !の !に !だ !まで !です'
    - 'たら|だら 最後|さいご !の !に !まで !は !だ !です'
  examples:
    - 部長はマイクを握ったが最後、誰にも渡さない。 | Once the boss gets hold of the microphone, nobody else gets a turn.
    - この本は読み始めたら最後、朝までやめられない。 | Start this book and you won't put it down until morning.
  counterexamples:
    - 始めたら最後までやりなさい。

- id: tsu-tsu
  pattern: 〜つ〜つ
  level: N1
  covers: [つ〜つ]
  meaning: now one, now the other
  formation: Verb stem + つ, twice, with opposite verbs or an active and its passive.
  nuance: Two actions alternate again and again. It is literary and lives mostly in set phrases such as 行きつ戻りつ and 持ちつ持たれつ.
  unlike: 〜たり〜たり | works with any verbs and is the everyday form.
  match:
    - '行きつ戻りつ|持ちつ持たれつ|もちつもたれつ|抜きつ抜かれつ|追いつ追われつ|差しつ差されつ|さしつさされつ|押しつ押されつ|浮きつ沈みつ|見えつ隠れつ|組んずほぐれつ|ためつすがめつ|行きつもどりつ'
    - '<verb.stem> つ <verb> れ? つ'
  examples:
    - 二人は抜きつ抜かれつの接戦を繰り広げた。 | The two ran a close race, with the lead changing again and again.
    - 彼は店の前を行きつ戻りつしていた。 | He was pacing back and forth in front of the shop.

- id: te-kara-to-iu-mono
  pattern: 〜てからというもの
  level: N1
  covers: [てからというもの, というもの]
  meaning: ever since
  formation: て-form + からというもの. それからというもの opens a sentence.
  nuance: An event changed things, and they have stayed changed. The speaker feels the difference keenly, so what follows is a lasting state, never a single act.
  unlike: 〜て以来 | marks the same starting point without the emotion.
  match:
    - '<+te> からというもの'
    - 'それからというもの'
  examples:
    - 犬を飼い始めてからというもの、毎朝五時に起きている。 | Ever since we got the dog, I have been up at five every morning.
    - 娘が生まれてからというもの、夫はまっすぐ家に帰るようになった。 | Ever since our daughter was born, my husband has come straight home.

- id: to-iu-mono-period
  pattern: 〜というもの
  level: N1
  covers: [というもの]
  meaning: for this whole time
  formation: A length of time, often after この or ここ, + というもの.
  nuance: It makes the period feel long, and what follows held true for all of it. The speaker is usually describing a hardship.
  unlike: 〜というものだ | ends a sentence with a judgement of what something really is.
  match:
    - '(週間)|(年間)|(日間)|(か月)|(ヶ月)|(カ月)|(年)|(日)|(月)|(間)|(半年)|(時間) というもの !だ !です !で !が !を'
  examples:
    - この一週間というもの、ろくに寝ていない。 | For this whole week I have hardly slept.
    - ここ十年というもの、故郷には帰っていません。 | I haven't been back to my hometown in all of ten years.
  counterexamples:
    - それが親というものだ。

- id: te-yamanai
  pattern: 〜てやまない
  level: N1
  covers: [てやまない]
  meaning: with all one's heart, unceasingly
  formation: て-form of a verb of feeling (願う, 祈る, 愛する, 期待する) + やまない.
  nuance: The feeling is deep and never lets up. It is ceremonial, at home in speeches and formal letters, and does not suit passing emotions.
  unlike: 〜てならない | is for feelings that well up unbidden, such as worry or regret.
  match:
    - '<+te> やま|やみ|止ま|止み <+negative>'
  examples:
    - お二人の幸せを願ってやみません。 | I wish you both happiness with all my heart.
    - ここは祖父が愛してやまなかった町だ。 | This is the town that my grandfather loved so dearly.
  counterexamples:
    - 雨が降っていて、なかなかやまない。

- id: to-areba
  pattern: 〜とあれば
  level: N1
  covers: [とあれば]
  meaning: if it is a matter of
  formation: Noun or plain form + とあれば, very often as のためとあれば.
  nuance: The condition is special enough to justify any effort. What follows is usually a readiness to act or an admission that one cannot refuse.
  unlike: 〜とあって | explains something that has really happened.
  match:
    - 'とあれば|とあらば'
  examples:
    - 子供のためとあれば、どんな苦労もいとわない。 | If it is for my children, no hardship is too much.
    - 恩師の頼みとあれば、断るわけにはいきません。 | If it is my old teacher who is asking, I can hardly refuse.
  counterexamples:
    - 困ったことあれば、言ってね。

- id: to-kitara
  pattern: 〜ときたら
  level: N1
  covers: [ときたら]
  meaning: as for that (exasperating) one
  formation: Noun + ときたら.
  nuance: It brings up someone or something close to the speaker in order to complain. It is conversational, and can sound fond as well as fed up.
  match:
    - '<noun>|<pronoun>|<name> ときたら'
    - '<noun>|<pronoun>|<name> と来たら <comma>'
  examples:
    - うちの息子ときたら、一日中ゲームばかりしている。 | That son of mine does nothing but play games all day.
    - この店の料理ときたら、高いだけで少しもおいしくない。 | As for the food here, it's expensive and not the least bit good.
  counterexamples:
    - 春がきたら旅に出よう。

- id: tokoro-o
  pattern: 〜ところを
  level: N1
  covers: [ところを]
  meaning: at a time when you are (busy, tired)
  formation: お忙しい, お休みの, お疲れの or a similar phrase + ところを + thanks, an apology or a request.
  nuance: The speaker acknowledges that the other person's situation made this inconvenient. It is a standard courtesy in business and at ceremonies.
  match:
    - '(忙しい)|(お忙しい)|(いそがしい)|(遠い)|(暑い)|(寒い) ところを|所を'
    - '(休み)|(お休み)|(疲れ)|(お疲れ)|(急ぎ)|(多忙)|(多用)|(くつろぎ)|(楽しみ)|(お楽しみ)|(中) の ところを|所を'
    - '(べき) ところを'
    - 'ところを … (すみません)|(申し訳)|(ありがとう)|(恐縮)|(恐れ入り)'
  examples:
    - お忙しいところをお集まりいただき、ありがとうございます。 | Thank you for coming when you are all so busy.
    - お休みのところを申し訳ありません。 | I am sorry to disturb you on your day off.
  counterexamples:
    - わからないところを先生に聞いた。

- id: nai-made-mo
  pattern: 〜ないまでも
  level: N1
  covers: [ないまでも]
  meaning: if not that, then at least
  formation: ない-form + までも. とは言わないまでも is a common frame.
  nuance: It gives up the ideal and holds on to something smaller. せめて or くらい often appears in the second half.
  unlike: 〜までもない | says that something is too obvious to need doing.
  match:
    - 'ないまでも|ぬまでも'
  examples:
    - 毎日とは言わないまでも、週に一度は運動したい。 | I'd like to exercise once a week at least, if not every day.
    - 優勝できないまでも、決勝には残りたい。 | Even if we can't win, I want us to reach the final.

- id: nari-nari
  pattern: 〜なり〜なり
  level: N1
  covers: [なり〜なり]
  meaning: either this or that, or whatever
  formation: Dictionary form or noun (with its particle) + なり, twice, often followed by する.
  nuance: It offers sample options and urges that one be taken. It goes with advice and requests, not past facts, and can sound impatient toward a superior.
  unlike: 〜とか〜とか | just lists examples, and can describe the past.
  match:
    - '<verb.dictionary> なり … <verb.dictionary> なり'
    - '<noun> なり <comma>? <noun> なり'
    - '<noun> (に)|(で)|(へ) なり:particle … なり:particle'
    - '<noun> なり:particle … <noun> なり:particle'
  examples:
    - 分からなければ、辞書を引くなり人に聞くなりしなさい。 | If you don't know, look it up or ask somebody.
    - 電話なりメールなりで知らせてください。 | Let me know by phone or email or something.
  counterexamples:
    - 兄は医者になり、弟は教師になりました。

- id: ni-shite-only
  pattern: 〜にして
  level: N1
  covers: [にして]
  meaning: only at; even for
  formation: An age, a number of tries or a kind of person + にして.
  nuance: It marks the stage at which something happens as remarkable, whether late, early or high. It is written language, often followed by 初めて or ようやく.
  match:
    - '(歳)|(才)|(目) にして !は !も !みれ !いる !おく'
    - '<noun> にして (初めて)|(はじめて)|(ようやく)|(やっと)'
    - '(一瞬)|(一夜)|(一朝)|(今)|(幸い)|(不幸) にして !は !も'
    - '(この) <noun> にして (この)'
  examples:
    - 父は六十歳にして初めて海外へ行った。 | My father went abroad for the first time at the age of sixty.
    - 三度目にしてようやく試験に合格した。 | Only on my third try did I finally pass the exam.
  counterexamples:
    - 部屋をきれいにしてください。
    - 五歳にしては背が高い。

- id: ni-shite-both
  pattern: 〜にして
  level: N1
  covers: [にして]
  meaning: at once this and that
  formation: Noun or な-adjective + にして + another noun or adjective.
  nuance: One person or thing has two qualities together, often an unexpected pair. It is a literary version of であり.
  match:
    - '(者)|(家)|(医師)|(教授)|(詩人)|(最初)|(最大)|(簡潔)|(教師)|(母)|(医者)|(大胆)|(最高) にして <comma>? <noun>|<na-adj>'
  examples:
    - 彼は医師にして詩人でもあった。 | He was at once a doctor and a poet.
    - それが二人の最初にして最後の旅だった。 | That was their first and last journey together.
  counterexamples:
    - 息子を医者にしてやりたい。

- id: ni-wa-oyobanai
  pattern: 〜には及ばない
  level: N1
  covers: [には及ばない]
  meaning: there is no need to
  formation: Dictionary form or an action noun (心配, 礼, 遠慮) + には及ばない.
  nuance: It courteously tells someone not to go to the trouble. It is more formal than なくてもいい and is not used of one's own actions.
  match:
    - '<verb.dictionary>|(心配)|(礼)|(お礼)|(遠慮)|(それ)|(返事)|(返信)|(気遣い)|(連絡)|(説明)|(謝罪) には|に 及ば|及び|およば|および <+negative>'
  examples:
    - わざわざお越しいただくには及びません。 | There is no need for you to come all this way.
    - 軽いけがですから、ご心配には及びません。 | It is a minor injury, so there is no cause for worry.
  counterexamples:
    - 料理の腕では母には及ばない。

- id: ni-wa-oyobanai-match
  pattern: 〜には及ばない
  level: N1
  covers: [には及ばない]
  meaning: is no match for
  formation: Noun + には及ばない. 遠く及ばない widens the gap.
  nuance: The subject does not reach the level of the one named. Said of oneself, it is a modest way to praise another.
  match:
    - '!(心配) !(礼) !(お礼) !(遠慮) !(それ) !(返事) !(返信) !(気遣い) !(連絡) !(説明) !(謝罪) !<verb> には (遠く)|(到底)|(とても)? 及ば|及び|およば|および <+negative>'
  examples:
    - 料理の腕では、まだ母には及ばない。 | As a cook I am still no match for my mother.
    - どんな写真も実物の美しさには及びません。 | No photograph comes up to the beauty of the real thing.
  counterexamples:
    - ご心配には及びません。

- id: ni-sokushite
  pattern: 〜に即して
  level: N1
  covers: [に即して, に即した]
  meaning: in keeping with (the facts)
  formation: Noun + に即して, or に即した before a noun.
  nuance: An action is fitted closely to how things really are, so the noun is typically 事実, 現実, 実情 or 経験. It is formal.
  unlike: 〜に則って | follows a rule or tradition, not the facts on the ground.
  match:
    - 'に 即して|即した|即し|そくして|そくした|則して|則した'
  examples:
    - 事実に即して説明してください。 | Please explain it in keeping with the facts.
    - 地域の実情に即した対策が必要だ。 | We need measures that fit local conditions.

- id: ni-iwasereba
  pattern: 〜に言わせれば／〜に言わせると
  level: N1
  covers: [に言わせれば, に言わせると]
  meaning: if you ask, in the opinion of
  formation: Person + に言わせれば, に言わせると or に言わせたら.
  nuance: It introduces a firm personal opinion, often a critical one that others may not share. 私に言わせれば is distinctly assertive.
  unlike: 〜によると | names a source of information, not the holder of an opinion.
  match:
    - 'に|から 言わせれば|言わせると|言わせたら|いわせれば|いわせると|言わせりゃ'
  examples:
    - 祖母に言わせれば、最近の野菜は味が薄いそうだ。 | If you ask my grandmother, vegetables these days have no flavour.
    - 専門家に言わせると、この計画は甘すぎる。 | In the experts' view, this plan is far too optimistic.

- id: ni-kagitta-koto-dewa-nai
  pattern: 〜に限ったことではない
  level: N1
  covers: [に限ったことではない]
  meaning: is not only true of
  formation: Noun + に限ったことではない.
  nuance: Something, usually a problem, is more widespread than the case at hand suggests. 何も often comes before it to correct the listener's impression.
  match:
    - 'に 限った|かぎった こと|事|話 では|じゃ|でも ない~|無い~|ありません'
  examples:
    - 彼が遅刻するのは、今日に限ったことではない。 | Today is hardly the only time that he has been late.
    - 人手不足は地方に限ったことではありません。 | Labour shortages are not confined to the regions.

- id: no-kiwami
  pattern: 〜の極み
  level: N1
  covers: [の極み]
  meaning: the height of
  formation: Noun for a state or feeling + の極み.
  nuance: The state could go no further, whether good (贅沢, 感激) or bad (疲労, 痛恨). It is formal and somewhat dramatic.
  unlike: 〜の至り | is mostly kept for the speaker's own feelings in ceremonial phrases.
  match:
    - 'の 極み|きわみ'
  examples:
    - 昼間から温泉に入るとは、贅沢の極みだ。 | A hot spring in the middle of the day is the height of luxury.
    - 救助隊員は疲労の極みに達していた。 | The rescuers had reached the point of utter exhaustion.

- id: no-itari
  pattern: 〜の至り
  level: N1
  covers: [の至り]
  meaning: the utmost (honour, shame)
  formation: One of a few nouns (光栄, 恐縮, 感激, 赤面, 若気) + の至り.
  nuance: It voices the speaker's deep feeling in speeches and formal letters. 若気の至り is a set phrase for the follies of youth.
  unlike: 〜の極み | can also describe outward states such as luxury or exhaustion.
  match:
    - '<noun> の 至り|いたり'
  examples:
    - このような賞をいただき、光栄の至りです。 | I am deeply honoured to receive such an award.
    - 若気の至りで、父にひどいことを言ってしまった。 | In the folly of youth I said terrible things to my father.

- id: wa-sateoki
  pattern: 〜はさておき
  level: N1
  covers: [はさておき, はさておいて]
  meaning: leaving aside for now
  formation: Noun, or a question ending in か, + はさておき.
  nuance: It shelves one topic so as to reach a more pressing one. 冗談はさておき and 何はさておき (before anything else) are everyday phrases.
  unlike: 〜はともかく | says that the first matter counts for less, not that it can wait.
  match:
    - 'は さておき|さておいて|さて置き|さて置いて'
  examples:
    - 冗談はさておき、本題に入りましょう。 | Joking aside, let's get down to business.
    - 費用の問題はさておいて、まず行き先を決めよう。 | Let's leave the cost aside and first decide where to go.

- id: o-motte-means
  pattern: 〜をもって
  level: N1
  covers: [をもって]
  meaning: by means of, with
  formation: Noun + をもって.
  nuance: It is a formal で for abstract means and attitudes, such as 書面, 誠意 or 実力, never for everyday tools. 身をもって means through one's own experience.
  match:
    - '(書面)|(文書)|(誠意)|(実力)|(身)|(努力)|(拍手)|(発送)|(成績)|(力)|(能力)|(技術)|(死)|(態度)|(毒)|(投票)|(経験)|(覚悟)|(メール)|(何) を もって|以て|以って !いる~ !い !ない !くる~'
    - 'を もってすれば|もってしても|以てすれば|以てしても'
  examples:
    - 結果は書面をもってお知らせします。 | You will be informed of the result in writing.
    - 自然の恐ろしさを身をもって知った。 | I learned at first hand how frightening nature can be.
  counterexamples:
    - 彼は高い能力をもっている。

- id: o-motte-time
  pattern: 〜をもって／〜をもちまして
  level: N1
  covers: [をもって, をもちまして]
  meaning: as of, with this
  formation: A time, or これ or 以上, + をもって. をもちまして is politer.
  nuance: It formally declares the moment at which something ends or begins. You hear it in announcements and at the close of ceremonies.
  match:
    - 'を もちまして'
    - '(本日)|(今日)|(日)|(月)|(今月)|(末)|(時)|(以上)|(今回)|(年度)|(末日)|(付)|(付け)|(今年)|(分) を もって|以て|以って'
    - '(これ) を もって … (終了)|(閉会)|(終わり)|(終わら)|(お開き)'
  examples:
    - 当店は三月末をもって閉店いたします。 | This shop will close for good at the end of March.
    - 以上をもちまして、本日の式を終了いたします。 | That concludes today's ceremony.
  counterexamples:
    - これをもって帰ってください。

- id: o-yoso-ni
  pattern: 〜をよそに
  level: N1
  covers: [をよそに]
  meaning: heedless of
  formation: Noun such as 心配, 期待 or 反対 + をよそに.
  nuance: Someone carries on as though other people's feelings, or the commotion around, had nothing to do with them. The speaker is often critical or amazed.
  unlike: 〜をものともせず | admires someone for overcoming a real obstacle.
  match:
    - 'をよそに|を余所に'
  examples:
    - 親の心配をよそに、息子は一人で旅に出た。 | Heedless of his parents' worries, the son set off travelling alone.
    - 住民の反対をよそに、工事は進められた。 | Construction went ahead in spite of the residents' objections.

- id: o-yoginaku-sareru
  pattern: 〜を余儀なくされる
  level: N1
  covers: [を余儀なくされる]
  meaning: be forced into
  formation: Action noun + を余儀なくされる.
  nuance: Circumstances such as a disaster or illness leave the subject no other course. It is the language of news reports.
  unlike: 〜を余儀なくさせる | makes the cause the subject.
  match:
    - 'を 余儀なく|よぎなく|余儀無く さ れる~'
  examples:
    - 大雨のため、住民は避難を余儀なくされた。 | The heavy rain forced residents to evacuate.
    - 彼はけがで引退を余儀なくされました。 | He was forced into retirement by injury.

- id: o-yoginaku-saseru
  pattern: 〜を余儀なくさせる
  level: N1
  covers: [を余儀なくさせる]
  meaning: force, make unavoidable
  formation: Cause + は or が, then an action noun + を余儀なくさせる.
  nuance: An event is presented as the thing that forces an unwelcome step. It is stiff written language.
  unlike: 〜を余儀なくされる | makes the one who suffers the subject, and is far more common.
  match:
    - 'を 余儀なく|よぎなく さ せる~'
    - 'を 余儀なく|よぎなく させる~'
  examples:
    - 台風の接近は、計画の変更を余儀なくさせた。 | The approaching typhoon forced a change of plan.
    - 不況が多くの工場に閉鎖を余儀なくさせている。 | The recession is forcing many factories to close.

- id: o-kinjienai
  pattern: 〜を禁じ得ない
  level: N1
  covers: [を禁じ得ない]
  meaning: cannot help feeling
  formation: Noun of emotion (怒り, 驚き, 同情, 涙) + を禁じ得ない.
  nuance: The feeling rises however one tries to hold it down. It is formal, and normally speaks of the writer's own reaction.
  match:
    - 'を 禁じ得|禁じえ|きんじえ <+negative>'
  examples:
    - 被害者の話を聞き、怒りを禁じ得なかった。 | Hearing the victims' story, I could not contain my anger.
    - 突然の発表に驚きを禁じ得ません。 | I cannot help being astonished at the sudden announcement.

- id: o-hete
  pattern: 〜を経て
  level: N1
  covers: [を経て]
  meaning: after going through, by way of
  formation: Noun for a stage, a period or a place + を経て.
  nuance: It names what was passed through on the way to a result. It is formal, and suits careers, procedures and long stretches of time.
  match:
    - 'を経て|をへて'
  examples:
    - 三年の交際を経て、二人は結婚した。 | The two married after three years together.
    - 新しい薬は厳しい審査を経て承認されます。 | New drugs are approved after a strict review.

- id: o-fumaete
  pattern: 〜を踏まえて
  level: N1
  covers: [を踏まえて]
  meaning: in light of, taking into account
  formation: Noun + を踏まえて or を踏まえ, or を踏まえた before a noun.
  nuance: Results, opinions or experience become the footing for the next decision. It is very common in meetings and reports.
  unlike: 〜に基づいて | makes something the direct basis, not just a thing to bear in mind.
  match:
    - 'を 踏まえる~|ふまえる~ て?'
  examples:
    - 調査の結果を踏まえて、計画を見直します。 | We will review the plan in light of the survey results.
    - 前回の反省を踏まえた提案をしたい。 | I want to make a proposal that reflects what we learned last time.

- id: o-kagiri-ni
  pattern: 〜を限りに／〜限りで
  level: N1
  covers: [を限りに, 限りで]
  meaning: with this as the last
  formation: A time word such as 今日 or 今回 + を限りに or 限りで.
  nuance: Something that has gone on until now stops at that point, often by a firm decision. 声を限りに is a separate idiom for at the top of one's voice.
  match:
    - '!(声) を 限りに|かぎりに'
    - '(今日)|(本日)|(今回)|(今月)|(今年)|(年度)|(今季)|(シーズン)|(月)|(今週)|(日)|(今期) 限りで|かぎりで !す'
  examples:
    - 今日を限りに、たばこをやめます。 | As of today, I am giving up smoking.
    - その選手は今年限りで引退する。 | That player is retiring at the end of this year.
  counterexamples:
    - 私の知る限りでは、彼は独身だ。

- id: n-bakari
  pattern: 〜んばかり
  level: N1
  covers: [んばかりに]
  meaning: as if about to
  formation: ない-stem + んばかりに, んばかりの or んばかりだ. する becomes せんばかり.
  nuance: It does not really happen, but the sight is so intense that it nearly seems to. It is descriptive writing, used of other people and things.
  unlike: 〜ばかりに | after a past form gives the one cause of a bad result.
  match:
    - '<verb> んばかり に|の?'
    - '溢れんばかり|あふれんばかり|割れんばかり|せんばかり に|の?'
  examples:
    - 少女は今にも泣き出さんばかりの顔をしていた。 | The girl looked as if she might burst into tears at any moment.
    - 知らせを聞いて、母は飛び上がらんばかりに喜んだ。 | At the news, my mother all but jumped for joy.
  counterexamples:
    - 赤ちゃんばかり見ている。

- id: kiwamarinai
  pattern: 〜極まりない／〜極まる
  level: N1
  covers: [極まりない, 極まる]
  meaning: extremely, utterly
  formation: な-adjective stem + 極まりない or 極まる, or an adjective + こと極まりない.
  nuance: The two forms look like opposites but mean the same. They are formal and nearly always condemn something as rude, dangerous or tedious.
  match:
    - '極まりない~|きわまりない~'
    - '極まり|きわまり ない~|無い~|ありません'
    - '!(感) <na-adj>|(迷惑)|(失礼)|(退屈) 極まる|きわまる'
  examples:
    - 夜の山道を一人で歩くのは危険極まりない。 | Walking a mountain path alone at night is extremely dangerous.
    - 店員の失礼極まる態度に腹が立った。 | I was furious at the assistant's utterly rude manner.
  counterexamples:
    - 感極まって泣いた。

- id: ka-to-omoikiya
  pattern: 〜かと思いきや
  level: N1
  covers: [かと思いきや]
  meaning: just when one thought
  formation: Plain form or noun + かと思いきや or と思いきや.
  nuance: It sets up a natural expectation and overturns it. Though classical in origin, it now has a light, storytelling ring.
  match:
    - 'か? と 思いきや|おもいきや'
  examples:
    - 断られるかと思いきや、あっさり許可が出た。 | I expected to be turned down, but permission came just like that.
    - やっと晴れたと思いきや、また降り出した。 | Just when I thought it had cleared up, it started raining again.

- id: ga-hayai-ka
  pattern: 〜が早いか
  level: N1
  covers: [が早いか]
  meaning: the instant that
  formation: Dictionary form, or sometimes た-form, + が早いか.
  nuance: The second action comes so fast that it is hard to say which was first. It narrates what was seen, often someone's eagerness, and cannot lead to a request or a plan.
  unlike: 〜そばから | describes something that happens over and over.
  match:
    - '<verb.dictionary>|<past> が 早いか|はやいか'
  examples:
    - ベルが鳴るが早いか、生徒たちは教室を飛び出した。 | The instant the bell rang, the pupils shot out of the classroom.
    - 弟は席に着くが早いか、料理に手を伸ばした。 | My brother had barely sat down before he reached for the food.
  counterexamples:
    - どちらが早いか比べよう。

- id: gotoki-belittling
  pattern: 〜ごとき
  level: N1
  covers: [ごとき, 如き]
  meaning: the likes of
  formation: Noun or pronoun + ごとき, then a particle.
  nuance: It treats the one named as beneath notice. Used of others it is contemptuous, and used of oneself it is very humble.
  unlike: 〜のごとき | stands before a noun and simply means like.
  match:
    - '<noun>|<pronoun>|<name> ごとき|如き'
  examples:
    - 私ごときにそんな大役は務まりません。 | Someone like me is not up to such an important role.
    - 風邪ごときで休むわけにはいかない。 | I can't take time off for a mere cold.
  counterexamples:
    - 夢のごとき日々だった。

- id: gotoku
  pattern: 〜ごとく／〜ごとき／〜ごとし
  level: N1
  covers: [ごとく, ごとき, ごとし, 如く, 如き, 如し]
  meaning: like, as
  formation: Noun + の, or a verb (+ が or かの), + ごとく before a verb, ごとき before a noun, ごとし at the end.
  nuance: These are the classical counterparts of ように, ような and ようだ. They give weight to literary prose and proverbs.
  match:
    - 'の|が|かの? ごとく|如く|ごとし|如し'
    - 'の|が|かの ごとき|如き'
    - '<plain> ごとき|如き'
  examples:
    - 月日は矢のごとく過ぎていった。 | The months and years flew by like an arrow.
    - 彼はすべてを知っているかのごとき口ぶりだった。 | He spoke as though he knew everything.

- id: sura
  pattern: 〜すら／〜ですら
  level: N1
  covers: [すら, ですら]
  meaning: even
  formation: Noun (with any particle but が or を) + すら. A subject often takes ですら.
  nuance: It picks the most basic or least likely case and leaves the rest to be inferred. It is bookish and tends to come with a negative.
  unlike: 〜さえ | is commoner in speech, and only さえ forms the if only pattern with ば.
  match:
    - 'で? すら:particle'
    - '<noun> で? すら'
  examples:
    - 疲れ切って、立つことすらできなかった。 | I was so exhausted that I couldn't even stand.
    - 専門家ですら、この問題には答えられない。 | Even experts cannot answer this question.
  counterexamples:
    - 英語をすらすら話す。

- id: zu-tomo
  pattern: 〜ずとも
  level: N1
  covers: [ずとも]
  meaning: even without doing
  formation: ない-stem + ずとも. する becomes せずとも.
  nuance: It is a literary なくても. What follows is typically わかる or よい, saying that the action is unnecessary.
  match:
    - 'ずとも'
  examples:
    - 言わずとも、君の気持ちは分かっている。 | I know how you feel without your saying it.
    - そんなに急がずとも、十分間に合います。 | You will be in plenty of time without hurrying so.

- id: ta-tokoro-de
  pattern: 〜たところで
  level: N1
  covers: [たところで]
  meaning: even if (it would be no use)
  formation: た-form + ところで, followed by a negative or dismissive judgement.
  nuance: The speaker has already decided that the effort would change little. いくら, 今さら and どんなに often lead in, and no wish or request can follow.
  unlike: 〜ても | is neutral about whether trying is worthwhile.
  match:
    - '<+past> ところで … <negative>|(無駄)|(むだ)|(無理)|(無意味)|(同じ)|(まい)|(だけ)|(しれ)|(知れ)|(せいぜい)|(しかたない)|(仕方ない)|(しょうがない)|(遅い)|(手遅れ)'
    - '(いくら)|(今さら)|(今更)|(いまさら)|(どんなに)|(たとえ) … <+past> ところで'
  examples:
    - 今さら謝ったところで、許してはもらえないだろう。 | Even if I apologised now, I doubt I'd be forgiven.
    - いくら悩んだところで、結果は同じだ。 | Fret all you like; the result will be the same.
  counterexamples:
    - 話が終わったところで、お茶にしましょう。

- id: tara-tade
  pattern: 〜たら〜たで
  level: N1
  covers: [たら〜たで]
  meaning: if it does happen, that has its own side
  formation: The same verb or adjective twice, as 〜たら〜たで or 〜ば〜たで.
  nuance: Either the hoped-for state brings troubles of its own, or the feared one can be lived with. It is conversational and a little resigned.
  match:
    - 'たら|だら|ば <verb>|<i-adj> <verb>|<auxiliary>? <+past> で'
    - 'なければ ない で'
    - 'たら|だら <noun> <verb> <+past> で'
  examples:
    - '車はあったらあったで、お金がかかる。 | Having a car brings its own problem: it costs money.'
    - 失敗したら失敗したで、またやり直せばいい。 | If it fails, it fails, and we can just start again.
  counterexamples:
    - 着いたら電話してください。

- id: taru
  pattern: 〜たる／〜たるもの
  level: N1
  covers: [たる, たるもの]
  meaning: one who is (and should act like) a
  formation: Noun for a position + たる者 or たるもの, or たる + another noun.
  nuance: It holds up a role and then says what is expected of anyone in it, often with べきだ. It sounds lofty and can be preachy.
  unlike: 〜ともあろう | reproaches a particular person who has already fallen short.
  match:
    - '<noun> たる もの|者'
    - '<noun> たる:auxiliary <noun>'
  examples:
    - 教師たる者、生徒の手本でなければならない。 | Anyone who is a teacher must set an example to pupils.
    - 彼には指導者たる資格がない。 | He is not fit to be a leader.
  counterexamples:
    - 堂々たる態度だった。

- id: dani
  pattern: 〜だに
  level: N1
  covers: [だに, だにしない]
  meaning: even just to; not even
  formation: Dictionary form (考える, 聞く, 想像する) + だに, or a noun (微動, 予想, 想像) + だにしない.
  nuance: With a verb, merely doing that much stirs a strong feeling, usually dread. With a negative it means not in the least. Both are literary and limited to a few words.
  match:
    - '<verb.dictionary> だに'
    - '(微動)|(予想)|(想像)|(夢想)|(一顧)|(一瞥)|(夢に)|(予期)|(思い) だに'
  examples:
    - あの事故のことは、思い出すだに恐ろしい。 | It is terrifying even to recall that accident.
    - 兵士は門の前で微動だにしなかった。 | The soldier stood at the gate without moving a muscle.
  counterexamples:
    - いまだに返事がない。

- id: te-miseru
  pattern: 〜てみせる
  level: N1
  covers: [てみせる]
  meaning: I will do it, just watch; show by doing
  formation: て-form + みせる.
  nuance: Said of one's own future, it is a vow to prove oneself, often with 必ず or 絶対に. Otherwise it means doing something for another person to see.
  unlike: 〜てみる | is trying something to find out for yourself.
  match:
    - '<+te> みせる~'
    - '(必ず)|(絶対)|(きっと)|(こそ) … <+te> 見せる~'
  examples:
    - 来年こそ必ず合格してみせる。 | Next year I will pass, just you watch.
    - 先生はまず自分で踊ってみせた。 | The teacher first showed us the dance herself.
  counterexamples:
    - ちょっと写真をみせてください。

- id: de-are-de-are
  pattern: 〜であれ〜であれ
  level: N1
  covers: [であれ〜であれ]
  meaning: whether this or that
  formation: Noun or な-adjective + であれ, twice. であろうと can be doubled in the same way.
  nuance: The two cases stand for all cases, and the conclusion holds in each. It is a formal でも〜でも.
  match:
    - 'であれ !ば … であれ !ば'
    - 'であろうと|であろうが … であろうと|であろうが'
  examples:
    - 大人であれ子供であれ、規則は守らなければならない。 | Adult or child, everyone has to keep the rules.
    - 晴れであれ雨であれ、試合は予定どおり行う。 | Rain or shine, the match will go ahead as planned.

- id: de-are
  pattern: 〜であれ／〜であろうと
  level: N1
  covers: [であれ, であろうと]
  meaning: even if it is, whatever it is
  formation: Noun or question word + であれ or であろうと, often after たとえ or どんな.
  nuance: No case is an exception, not even the one named. It is formal and suits statements of principle.
  unlike: 〜でも | says the same in everyday speech.
  match:
    - 'であれ !ば'
    - 'であろうと|であろうが !思う~ !考える~ !いう~ !言う~ !する~ !推測 !予想'
  examples:
    - どんな理由であれ、暴力は許されない。 | Whatever the reason, violence is unacceptable.
    - たとえ社長であろうと、この部屋には入れません。 | Not even the president may enter this room.
  counterexamples:
    - 必要であれば連絡します。
    - 彼は無事であろうと思う。

- id: de-nakute-nan-darou
  pattern: 〜でなくてなんだろう
  level: N1
  covers: [でなくてなんだろう]
  meaning: what is this if not
  formation: Abstract noun + でなくてなんだろう or でなくてなんであろう, usually after これが.
  nuance: 'The question is rhetorical: the speaker insists that no other word will do. It is impassioned writing, with nouns such as 愛, 運命 and 奇跡.'
  match:
    - 'でなくて|でなくして なんだろう|何だろう|なんであろう|何であろう|なんでしょう|何でしょう|なんなのだろう|何なのだろう|なんだ|何だ か?'
  examples:
    - 全員が助かった。これが奇跡でなくてなんだろう。 | Everyone survived. What is that if not a miracle?
    - 二十年後の再会が、運命でなくて何であろうか。 | What could meeting again after twenty years be but fate?

- id: dewa-arumai-shi
  pattern: 〜ではあるまいし／〜じゃあるまいし
  level: N1
  covers: [ではあるまいし, じゃあるまいし, でもあるまいし]
  meaning: it's not as if
  formation: Noun, or plain form + の, ん or わけ, + ではあるまいし or じゃあるまいし.
  nuance: It names something that is plainly not the case, to show that a reaction or demand is unreasonable. It is spoken, and usually leads to scolding or advice.
  match:
    - 'では|じゃ|でも あるまいし'
  examples:
    - 子供じゃあるまいし、一人で行けるでしょう。 | You're not a child; surely you can go by yourself.
    - 二度と会えないわけではあるまいし、そんなに泣くな。 | It's not as if we'll never meet again, so don't cry like that.

- id: to-atte
  pattern: 〜とあって
  level: N1
  covers: [とあって]
  meaning: because it is (a special occasion)
  formation: Noun or plain form + とあって.
  nuance: An unusual circumstance explains a scene that the speaker observes, typically a crowd or excitement. It is common in news reports and is not used about oneself.
  unlike: 〜とあれば | supposes a special case and says what one would do.
  match:
    - 'とあって !は !も'
  examples:
    - 連休初日とあって、空港は朝から混雑していた。 | As it was the first day of the holidays, the airport was crowded from morning.
    - 人気歌手が来るとあって、大勢のファンが集まった。 | With a popular singer coming, a great many fans turned up.
  counterexamples:
    - 友達と会って話した。

- id: to-ii-to-ii
  pattern: 〜といい〜といい
  level: N1
  covers: [といい〜といい]
  meaning: whether you look at this or that
  formation: Noun + といい, twice, then an overall judgement.
  nuance: Two features are picked out to suggest that every other one is the same. The verdict can be admiring or damning.
  unlike: 〜といわず〜といわず | says that something happens everywhere or all the time, without judging it.
  match:
    - '<noun>|<pronoun>|<name> といい|と言い … <noun>|<pronoun>|<name> といい|と言い'
  examples:
    - 'この旅館は、料理といい眺めといい、申し分ない。 | The food, the view: everything about this inn is perfect.'
    - 声といい話し方といい、彼は父親にそっくりだ。 | In both his voice and his way of talking, he is just like his father.
  counterexamples:
    - 明日晴れるといいですね。

- id: to-iedomo
  pattern: 〜といえども
  level: N1
  covers: [といえども]
  meaning: even, even though
  formation: Noun or plain form + といえども, often after たとえ, いかに or いくら.
  nuance: It grants a status or fact and denies what would normally follow from it. It is stiff and suits maxims and warnings.
  unlike: 〜とはいえ | only qualifies a real fact, and is less solemn.
  match:
    - 'といえども|と言えども|と雖も|といえど|と言えど'
  examples:
    - 名人といえども、失敗することはある。 | Even a master sometimes makes mistakes.
    - いかに忙しいといえども、食事はとるべきだ。 | However busy you may be, you should eat.

- id: to-ittara-nai
  pattern: 〜といったらない／〜ったらない
  level: N1
  covers: [といったらない, ったらない, といったらありはしない, といったらありゃしない]
  meaning: indescribably
  formation: い-adjective or noun + といったらない. In speech, ったらない or ったらありゃしない.
  nuance: The degree is beyond words. といったらない can praise or complain, while the ありはしない and ありゃしない forms only complain.
  match:
    - 'といったら|と言ったら|ったら ない|なかった|ありません|ありはしない|ありゃしない|ありゃしなかった $'
  examples:
    - 山頂から見た朝日の美しさといったらなかった。 | The beauty of the sunrise from the summit was beyond words.
    - 隣の工事がうるさいったらありゃしない。 | The building work next door is unbelievably noisy.

- id: to-wa-surprise
  pattern: 〜とは
  level: N1
  covers: [とは]
  meaning: to think that
  formation: Plain form or noun + とは, then a word of surprise or nothing at all.
  nuance: The speaker is struck by something unexpected, with admiration or dismay. The sentence often breaks off after とは.
  unlike: 〜なんて | does the same in casual speech.
  match:
    - '<plain> とは $'
    - '<plain> とは <comma>? (驚き)|(驚い)|(意外)|(思わなかっ)|(思いません)|(思っても)|(思いも)|(夢にも)|(信じ)|(知らなかっ)|(知りません)|(想像)|(予想)|(びっくり)|(情けない)|(なんと)|(何事)|(大した)|(たいした)|(さすが)|(残念)|(けしからん)'
    - '(まさか) … とは !いえ !言え !限ら'
    - '<past>|<verb.dictionary> とは <comma>'
  examples:
    - あの二人が結婚するとは、夢にも思わなかった。 | I never dreamed that those two would marry.
    - まさかこんな所で先生に会うとは。 | To think that I'd run into my teacher in a place like this!
  counterexamples:
    - 高い物がいいとは限らない。
    - 彼とは昨日会った。

- id: to-wa-ie
  pattern: 〜とはいえ／〜とは言うものの
  level: N1
  covers: [とはいえ, とは言うものの]
  meaning: although it is true that, that said
  formation: Noun or plain form + とはいえ or とはいうものの. Either can open a sentence.
  nuance: It accepts a fact, then says that reality falls short of what the fact suggests. It is a little formal and very common in essays.
  unlike: 〜のに | carries the speaker's complaint, while とはいえ is a calm reservation.
  match:
    - 'とはいえ|とは言え !<negative> !ませ !ます !る'
    - 'とは いう|言う ものの'
  examples:
    - 春とはいえ、朝晩はまだ冷える。 | It may be spring, but mornings and evenings are still cold.
    - 慣れたとは言うものの、一人暮らしは寂しい。 | Though I say I'm used to it, living alone is lonely.
  counterexamples:
    - この方法は安全とはいえない。

- id: tomo-naku
  pattern: 〜ともなく／〜ともなしに
  level: N1
  covers: [ともなく, ともなしに]
  meaning: without meaning to; from who knows where
  formation: Dictionary form (見る, 聞く, 考える), or a question word with its particle, + ともなく or ともなしに.
  nuance: After a verb it describes doing something absently, and the same verb often follows. After a question word it leaves the source, time or target unclear.
  match:
    - '<verb.dictionary>|(から)|(に)|(へ)|<question> ともなく|ともなしに|とも無く'
  examples:
    - 見るともなく窓の外を見ていると、雪が降り出した。 | I was gazing absently out of the window when it began to snow.
    - どこからともなく、いい匂いがしてきた。 | A lovely smell drifted in from somewhere or other.
  counterexamples:
    - 休むこともなく働いた。

- id: tomo-naru-to
  pattern: 〜ともなると／〜ともなれば
  level: N1
  covers: [ともなると, ともなれば]
  meaning: once it comes to (that level)
  formation: Noun or dictionary form + ともなると or ともなれば.
  nuance: On reaching a certain rank, age or season, things are naturally different. The も marks that stage as well beyond the ordinary.
  unlike: 〜となると | raises a new case without implying a higher stage.
  match:
    - 'ともなると|ともなれば|ともなりますと|ともなったら'
  examples:
    - 週末ともなると、この通りは観光客でいっぱいになる。 | Come the weekend, this street fills with tourists.
    - 社長ともなれば、簡単には休めない。 | Once you are company president, you can't easily take time off.

- id: to-aimatte
  pattern: 〜と相まって
  level: N1
  covers: [と相まって, が相まって, も相まって]
  meaning: combined with
  formation: Noun + と相まって, or two nouns + が相まって. も相まって adds a further factor.
  nuance: Two factors work on each other to produce a greater effect than either alone. It is written language, frequent in reviews and analysis.
  match:
    - 'と|が|も 相まって|あいまって|相俟って|相まった|相まり'
  examples:
    - 紅葉が青空と相まって、見事な景色を作っている。 | The autumn leaves combine with the blue sky to make a splendid view.
    - 才能と努力が相まって、彼女は成功した。 | Talent and hard work together brought her success.

- id: nai-demo-nai
  pattern: 〜ないでもない／〜ないものでもない
  level: N1
  covers: [ないでもない, ないものでもない]
  meaning: might just, not altogether impossible
  formation: ない-form + でもない or ものでもない.
  nuance: The double negative concedes a little without committing the speaker. With ものでもない there is often a condition, and the offer can sound grudging.
  unlike: 〜ないではいられない | means that one cannot help doing something.
  match:
    - 'ない|ぬ もの? でも ない~|無い~|ありません'
    - 'ないではない|ないものではない'
  examples:
    - 君の気持ちも分からないでもない。 | It's not that I can't see how you feel.
    - 条件によっては、引き受けないものでもない。 | Depending on the terms, I might just take it on.

- id: nagara-ni
  pattern: 〜ながらに／〜ながらの
  level: N1
  covers: [ながらに, ながらの]
  meaning: just as it is, unchanged
  formation: One of a few nouns or verb stems + ながらに(して), or ながらの before a noun.
  nuance: 'A state stays as it is. Learn it through its set phrases: 涙ながらに (in tears), 生まれながらに (from birth), 昔ながらの (as of old) and 居ながらにして (without leaving home).'
  unlike: 〜ながら | joins two actions that happen together.
  match:
    - 'ながらにして'
    - '涙ながら|生まれながら|昔ながら|いつもながら|居ながら に|の'
    - '<verb>|<noun> ながらに'
  examples:
    - 彼女は事故の様子を涙ながらに語った。 | She told of the accident in tears.
    - この店は昔ながらの製法を守っている。 | This shop keeps to its time-honoured methods.

- id: nara-dewa
  pattern: 〜ならでは
  level: N1
  covers: [ならでは]
  meaning: unique to, possible only with
  formation: Noun + ならではの + noun, or ならではだ.
  nuance: It praises something that only this person, place or season could offer. Guidebooks and advertisements love it.
  unlike: 〜らしい | says that something is typical, not that it can be found nowhere else.
  match:
    - 'ならでは の?'
  examples:
    - 雪国ならではの料理を楽しんだ。 | We enjoyed dishes that you find only in the snow country.
    - この細かい仕上げは、手作りならではです。 | Only handwork gives such a fine finish.

- id: nari-as-soon-as
  pattern: 〜なり
  level: N1
  covers: [なり]
  meaning: the moment that
  formation: Dictionary form + なり. Both clauses have the same subject.
  nuance: Someone does something abrupt or unexpected straight after the first action. It narrates other people's past behaviour, not the speaker's own.
  unlike: 〜たとたん | allows different subjects and can be used about oneself.
  match:
    - '<verb.dictionary> なり !に !の !と !<verb.dictionary> !なん !何'
  examples:
    - 娘は帰ってくるなり、部屋に閉じこもった。 | The moment she got home, my daughter shut herself in her room.
    - 彼は私の顔を見るなり、笑い出した。 | He took one look at my face and burst out laughing.
  counterexamples:
    - 春になり、暖かくなった。

- id: nari-tomo
  pattern: 〜なりとも
  level: N1
  covers: [なりとも]
  meaning: even if only
  formation: A word for a small amount (多少, わずか, 一目) + なりとも.
  nuance: The speaker modestly asks for or offers the very least. It is a formal でも, and 何なりと (anything at all) comes from the same form.
  unlike: 〜たりとも | goes with a negative and refuses even the smallest amount.
  match:
    - 'なりとも'
    - '何なりと|なんなりと'
  examples:
    - 多少なりともお役に立てれば幸いです。 | I would be glad to be of even a little help.
    - 一目なりとも母に会いたい。 | I want to see my mother, if only for a moment.

- id: nari-ni
  pattern: 〜なりに／〜なりの
  level: N1
  covers: [なりに, なりの]
  meaning: in one's own way
  formation: Noun or plain form + なりに, or なりの before a noun.
  nuance: It admits limits while giving credit for what is done within them. 私なりに is modest, but using it of a superior would be rude.
  match:
    - '<noun>|<pronoun>|<name>|<plain> なり に|の'
    - 'それなり に|の'
  examples:
    - 子供は子供なりに、いろいろ考えている。 | Children think things through in their own way.
    - 私なりの答えを出したつもりです。 | I believe I have reached an answer of my own.
  counterexamples:
    - 家のとなりに公園がある。

- id: ni-o-kasanete
  pattern: 〜に〜を重ねて
  level: N1
  covers: [に〜を重ねて]
  meaning: after repeated, upon
  formation: Noun + に + the same noun + を重ねる.
  nuance: Saying the noun twice piles one effort on another. It goes with 努力, 研究, 改良 and 検討, and usually leads to a hard-won result.
  match:
    - '<サ変接続>|(苦労)|(無理)|(嘘) に <noun> を 重ねる~|かさねる~ て?'
  examples:
    - 改良に改良を重ねて、ようやく製品が完成した。 | After improvement upon improvement, the product was finally ready.
    - 検討に検討を重ねた結果、中止を決めました。 | After long and repeated deliberation, we decided to cancel.
  counterexamples:
    - 棚に皿を重ねて置いた。

- id: ni-atte
  pattern: 〜にあって
  level: N1
  covers: [にあって, にあっては]
  meaning: in (such circumstances)
  formation: Noun for a situation, era or position + にあって, にあっては or にあっても.
  nuance: It is a weighty で that presents the setting as special. What follows is either natural in that setting or admirable in spite of it.
  unlike: 〜において | names a setting neutrally.
  match:
    - '(状況)|(時代)|(下)|(立場)|(逆境)|(社会)|(不況)|(環境)|(時)|(地位)|(現代)|(状態)|(時期)|(事態)|(苦境)|(職)|(世)|(身) にあって は|も? !いる~'
    - '(中) にあって は|も'
  examples:
    - 困難な状況にあっても、彼女は希望を捨てなかった。 | Even in hard circumstances she did not give up hope.
    - 変化の激しい時代にあって、学び続けることは欠かせない。 | In an age of rapid change, it is essential to keep learning.
  counterexamples:
    - 店は駅の前にあって、便利だ。

- id: ni-kakotsukete
  pattern: 〜にかこつけて
  level: N1
  covers: [にかこつけて]
  meaning: on the pretext of
  formation: Noun + にかこつけて.
  nuance: A respectable reason is used as cover for what one really wants to do. The speaker sees through it, or confesses to it.
  unlike: 〜をいいことに | exploits a situation without offering it as an excuse.
  match:
    - 'に かこつけて|かこつけ|託けて'
  examples:
    - 出張にかこつけて、京都を観光してきた。 | I used a business trip as an excuse to see Kyoto.
    - 父は何かにかこつけて酒を飲みたがる。 | My father will seize any pretext for a drink.

- id: ni-todomarazu
  pattern: 〜にとどまらず
  level: N1
  covers: [にとどまらず]
  meaning: not stopping at, beyond
  formation: Noun (+ だけ or のみ) or dictionary form + にとどまらず.
  nuance: Something spreads past a narrow range to a wider one. It is formal, and is typical of influence, damage and activity.
  unlike: 〜に限らず | says that a statement is true of other cases too, with no sense of spreading.
  match:
    - 'に とどまらず|留まらず|止まらず|とどまらない|とどまることなく'
  examples:
    - 被害は国内にとどまらず、海外にも広がった。 | The damage spread beyond the country to other lands.
    - 彼女は歌うだけにとどまらず、作曲も手がける。 | She does not stop at singing; she composes too.

- id: ni-mo-hodo-ga-aru
  pattern: 〜にもほどがある
  level: N1
  covers: [にもほどがある]
  meaning: there is a limit to, that goes too far
  formation: Noun, adjective or dictionary form + にもほどがある.
  nuance: ほど is the proper limit, and the speaker says that it has been passed. It is an indignant remark, mostly spoken.
  match:
    - 'にも ほど|程 が ある~'
  examples:
    - 人の日記を読むなんて、失礼にもほどがある。 | Reading someone's diary is beyond rude.
    - 冗談にもほどがありますよ。 | There is such a thing as taking a joke too far.

- id: ni-mo-mashite
  pattern: 〜にもまして
  level: N1
  covers: [にもまして, にも増して]
  meaning: even more than
  formation: Noun + にもまして. 何にもまして means above all.
  nuance: The point of comparison was already considerable, and this exceeds it. It often follows 以前, 去年 or いつ.
  unlike: 〜より | compares without implying that the other was great too.
  match:
    - 'にも まして|増して'
  examples:
    - 今年の夏は去年にもまして暑い。 | This summer is even hotter than the last.
    - 何にも増して大切なのは、家族の健康だ。 | What matters above all is my family's health.

- id: ni-sakigakete
  pattern: 〜に先駆けて
  level: N1
  covers: [に先駆けて]
  meaning: ahead of, before all others
  formation: Noun + に先駆けて or に先駆け.
  nuance: Someone is first in the field, or something comes ahead of the main event. It has a proud ring and is common in press releases.
  unlike: 〜に先立って | is about what must be done beforehand, not about being first.
  match:
    - 'に 先駆けて|先駆け|さきがけて|先がけて|先駆けた|さきがけ'
  examples:
    - その会社は世界に先駆けて新技術を実用化した。 | The company put the new technology to use ahead of the rest of the world.
    - 全国公開に先駆け、試写会が開かれた。 | A preview was held ahead of the nationwide release.

- id: ni-nottotte
  pattern: 〜に則って
  level: N1
  covers: [に則って, に則り]
  meaning: in accordance with
  formation: Noun for a rule or tradition + に則って or に則り, or に則った before a noun.
  nuance: An established standard is followed faithfully. It is formal, heard in oaths, contracts and ceremonies.
  unlike: 〜に即して | fits an action to the facts, not to a rule.
  match:
    - 'に 則って|則り|則った|のっとって|のっとり|のっとった'
  examples:
    - 式は古い伝統に則って行われた。 | The ceremony was held in accordance with ancient tradition.
    - 法律に則り、適切に処理いたします。 | We will deal with it properly, as the law requires.

- id: ni-itaru-made
  pattern: 〜に至るまで
  level: N1
  covers: [に至るまで]
  meaning: right down to, all the way to
  formation: Noun + に至るまで, often after a starting point with から.
  nuance: It stresses how wide a range is by naming a far or surprisingly small end of it. It is a formal まで.
  match:
    - 'に 至るまで|いたるまで'
  examples:
    - 服装から髪型に至るまで、細かい規則がある。 | There are detailed rules on everything from clothes right down to hairstyles.
    - 原因は今日に至るまで分かっていない。 | To this very day the cause is unknown.

- id: ni-taru
  pattern: 〜に足る／〜に足りる
  level: N1
  covers: [に足る, に足りる]
  meaning: worthy of, sufficient to
  formation: Dictionary form or an action noun (信頼, 尊敬, 満足) + に足る, usually before a noun.
  nuance: Someone or something meets the standard needed for trust or respect. It is formal.
  unlike: 〜に値する | says that something deserves a response, while に足る says that it is enough to justify one.
  match:
    - '<verb.dictionary>|<サ変接続> に 足る|足りる|たる'
  examples:
    - 彼は信頼に足る人物だ。 | He is a man worthy of trust.
    - 犯人だと断定するに足りる証拠はない。 | There is not enough evidence to conclude that he did it.

- id: wa-oroka
  pattern: 〜はおろか
  level: N1
  covers: [はおろか]
  meaning: let alone
  formation: Noun A + はおろか, then noun B + も, さえ or すら, usually with a negative.
  nuance: A is out of the question, and even the much more modest B fails. The order is the reverse of English let alone, and the tone is one of dismay.
  unlike: 〜はもちろん | is neutral, and is at home in positive statements and requests.
  match:
    - 'は おろか !な !だ !で !に'
    - 'は 愚か <comma>'
  examples:
    - 忙しくて、旅行はおろか散歩する時間もない。 | I'm too busy even for a walk, let alone a trip.
    - 当時の私は、漢字はおろか、ひらがなさえ読めなかった。 | Back then I couldn't even read hiragana, let alone kanji.
  counterexamples:
    - 彼はおろかな男だ。

- id: biru
  pattern: 〜びる
  level: N1
  covers: [びる, びた]
  meaning: take on the look of
  formation: One of a few nouns or adjective stems + びる, mostly as びた or びている.
  nuance: Something has naturally come to show a quality. The common words are 大人びる, 古びる and 田舎びる.
  unlike: 〜ぶる | is putting on a quality on purpose.
  match:
    - '大人びる~|古びる~|田舎びる~|ひなびる~|鄙びる~|おとなびる~|ふるびる~'
    - '<noun> びる~'
  examples:
    - しばらく見ないうちに、ずいぶん大人びたね。 | You've come to look so grown-up since I last saw you.
    - 森の奥に古びた小屋があった。 | Deep in the forest stood a weathered old hut.
  counterexamples:
    - 朝、シャワーを浴びた。

- id: buru
  pattern: 〜ぶる
  level: N1
  covers: [ぶる, ぶった, ぶって]
  meaning: put on airs of
  formation: Noun or adjective stem + ぶる, which conjugates as a う-verb.
  nuance: Someone poses as cleverer, grander or nicer than they are. It is always disapproving.
  unlike: 〜ふりをする | is pretending of any kind, and need not be a criticism.
  match:
    - '<noun>|<i-adj>|<na-adj> ぶる~'
    - '偉ぶる~|もったいぶる~|悪ぶる~|大人ぶる~|上品ぶる~|えらぶる~|学者ぶる~'
    - '(先輩)|(子)|(いい子)|(上品)|(大人)|(金持ち)|(優等生)|(善人)|(学者)|(利口) ぶって|ぶった|ぶる'
  examples:
    - 彼は一年早く入っただけで、すぐ先輩ぶる。 | He joined only a year earlier, but he is quick to play the senior.
    - 上品ぶった話し方はやめてください。 | Please drop that affected, genteel way of talking.
  counterexamples:
    - 三年ぶりに会った。

- id: bekarazu
  pattern: 〜べからず
  level: N1
  covers: [べからず]
  meaning: must not
  formation: Dictionary form + べからず. する usually becomes すべからず.
  nuance: It is a classical prohibition, now seen on old-fashioned signs and in sayings. Nobody says it in ordinary conversation.
  match:
    - 'べからず'
  examples:
    - 芝生に入るべからず。 | Keep off the grass.
    - 「初心忘るべからず」が祖父の口癖だった。 | My grandfather was always saying, "Never forget how you felt as a beginner."

- id: bekarazaru
  pattern: 〜べからざる
  level: N1
  covers: [べからざる]
  meaning: that must not or cannot be
  formation: Dictionary form + べからざる + noun.
  nuance: It is the form of べからず that stands before a noun. It is very formal and mostly confined to 欠く, 許す and a few other verbs.
  match:
    - 'べからざる'
  examples:
    - 水は生命にとって欠くべからざるものだ。 | Water is indispensable to life.
    - それは許すべからざる行為である。 | That is an unforgivable act.

- id: beku
  pattern: 〜べく
  level: N1
  covers: [べく]
  meaning: in order to
  formation: Dictionary form + べく. する usually becomes すべく.
  nuance: It gives a determined purpose in formal writing. The subject stays the same, and no request or command can follow.
  unlike: 〜ために | is the neutral form, and can lead to a request.
  match:
    - 'べく !して !も'
  examples:
    - 夢を実現すべく、彼は上京した。 | He moved to Tokyo to make his dream come true.
    - ご期待に応えるべく、努力してまいります。 | We will strive to live up to your expectations.
  counterexamples:
    - なるべく早く来てください。

- id: made-da-resolve
  pattern: 〜までだ／〜までのことだ
  level: N1
  covers: [までだ, までのことだ]
  meaning: will simply (if all else fails)
  formation: Dictionary form + までだ or までのことだ, usually after a condition.
  nuance: If the first plan fails, one course remains, and the speaker is ready to take it without fuss. It sounds resolute or defiant.
  unlike: 〜たまでだ | follows a past form and plays down the reason for what one did.
  match:
    - '(なら)|(ば)|(たら)|(ても)|(でも) … <verb.dictionary> まで のこと? だ|だった|です|でした|である|であった|だろう|でしょう|さ'
    - '<verb.dictionary> までのこと だ|だった|です|でした|である|であった|だろう|でしょう|さ'
  examples:
    - 電車が動かないなら、歩いて帰るまでだ。 | If the trains aren't running, I'll simply walk home.
    - 今年だめなら、来年また受けるまでのことです。 | If I fail this year, I will just take it again next year.
  counterexamples:
    - 授業は三時までだ。

- id: ta-made-da
  pattern: 〜たまでだ
  level: N1
  covers: [たまでだ, までだ, までのことだ]
  meaning: merely did, nothing more to it
  formation: た-form + までだ or までのことだ.
  nuance: The speaker denies having any deeper motive. It can brush off thanks modestly or blame defensively.
  unlike: 〜までだ | after a dictionary form states what one is prepared to do.
  match:
    - '<+past> まで のこと? だ|だった|です|でした|である|であった|だろう|でしょう|で|さ|よ'
  examples:
    - 聞かれたから、本当のことを答えたまでだ。 | I was asked, so I merely told the truth.
    - お礼なんて。当然のことをしたまでです。 | There's no need for thanks. I only did what anyone would.

- id: made-mo-nai
  pattern: 〜までもない
  level: N1
  covers: [までもない, までもなく]
  meaning: there is no need even to
  formation: Dictionary form + までもない, or までもなく in mid-sentence.
  nuance: The matter is so obvious or so slight that the action would be excessive. 言うまでもなく, needless to say, is the commonest case.
  unlike: 〜ないまでも | means if not that, then at least.
  match:
    - '<verb.dictionary> までも ない~|無い~|ありません'
    - '言うまでもない~|いうまでもない~|言うまでもなく'
  examples:
    - この程度のけがなら、病院へ行くまでもない。 | An injury this slight isn't worth going to hospital for.
    - 言うまでもなく、健康が第一です。 | Needless to say, health comes first.

- id: mamire
  pattern: 〜まみれ
  level: N1
  covers: [まみれ]
  meaning: covered in, smeared with
  formation: Noun + まみれ.
  nuance: Something unpleasant such as mud, sweat, blood or dust clings to the whole surface. It extends to debt and lies.
  unlike: 〜だらけ | means that there are many of something, and also suits mistakes, holes and wrinkles.
  match:
    - '<noun> まみれ'
    - '血まみれ|泥まみれ|汗まみれ|血塗れ'
  examples:
    - 子供たちは泥まみれになって遊んでいる。 | The children are playing, covered in mud.
    - 倉庫からほこりまみれのアルバムが出てきた。 | An album thick with dust turned up in the storeroom.

- id: meku
  pattern: 〜めく
  level: N1
  covers: [めく, めいた, めいて]
  meaning: show signs of, have an air of
  formation: Noun + めく, mostly as めいた before a noun or めいてくる.
  nuance: A quality is faintly present without being outright. It goes with seasons and with words such as 謎, 皮肉 and 冗談, and is a little literary.
  unlike: 〜っぽい | is casual, and attaches to far more words.
  match:
    - '<noun> めく~'
    - '春めく~|秋めく~|謎めく~|夏めく~|冬めく~|皮肉めく~'
    - '<noun> めいた|めいて'
  examples:
    - 日差しがだんだん春めいてきた。 | The sunshine is gradually beginning to feel like spring.
    - 彼女は謎めいた言葉を残して去った。 | She left with a few enigmatic words.
  counterexamples:
    - 星がきらめいている。

- id: mo-saru-koto-nagara
  pattern: 〜もさることながら
  level: N1
  covers: [もさることながら]
  meaning: not only that, but still more
  formation: Noun A + もさることながら, then B, often with も.
  nuance: It gives A its due and moves the spotlight to B. It is formal, and is mostly used in praise.
  unlike: 〜はもちろん | takes A for granted without making B the more important.
  match:
    - 'も さることながら|さる事ながら'
  examples:
    - この店は味もさることながら、接客がすばらしい。 | The food here is good, but the service is better still.
    - 結果もさることながら、そこまでの過程が大切だ。 | Results matter, but so, even more, does the way you reach them.

- id: mono-o
  pattern: 〜ものを
  level: N1
  covers: [ものを]
  meaning: if only, when it could have been
  formation: Plain form + ものを, usually after a ば or たら clause.
  nuance: A better outcome was within reach, and the speaker regrets or resents that it was missed. The sentence may stop at ものを.
  unlike: 〜のに | is the everyday form, and also covers simple contradictions.
  match:
    - '(ば)|(たら)|(なら) … <plain> ものを $|<comma>'
    - '(ば) (いい)|(よい)|(良い)|(よかった) ものを'
    - '(だろう) ものを'
  examples:
    - 一言相談してくれれば手伝ったものを。 | If only you had said something, I would have helped.
    - 黙っていればいいものを、彼は余計なことを言った。 | He could have just kept quiet, but he had to go and say it.
  counterexamples:
    - 甘いものを食べた。
    - よければ、好きなものを選んでください。

- id: mo-douzen
  pattern: 〜も同然だ
  level: N1
  covers: [も同然だ]
  meaning: as good as, practically
  formation: Noun or た-form + も同然だ. A noun can take 同然 directly.
  nuance: It is not literally so, but the speaker feels that it makes no difference. ただ同然 means almost free.
  unlike: 〜て当然だ | says that something is only to be expected.
  match:
    - 'も 同然'
    - '<noun> 同然'
  examples:
    - ここまで来れば、勝ったも同然だ。 | Now that we've come this far, we have as good as won.
    - 新品同然の自転車を安く譲ってもらった。 | I got a practically new bicycle for very little.

- id: ya-inaya
  pattern: 〜や否や
  level: N1
  covers: [や否や]
  meaning: as soon as
  formation: Dictionary form + や否や, or just や.
  nuance: The second event follows without a moment's gap. It is written narration of fact, so it cannot lead to a plan or request.
  unlike: 〜次第 | is for what one will do as soon as something is ready.
  match:
    - 'や否や|やいなや'
    - '<verb.dictionary> や:接続助詞 <comma>'
  examples:
    - ドアが開くや否や、客が店内になだれ込んだ。 | As soon as the doors opened, customers poured into the shop.
    - その本は発売されるやいなや、売り切れた。 | The book sold out as soon as it went on sale.

- id: you-ni-yotte-wa
  pattern: 〜ようによっては
  level: N1
  covers: [ようによっては]
  meaning: depending on how one
  formation: Verb stem + ようによっては or ようでは.
  nuance: This よう means way of doing. The same thing can look or turn out quite different if approached differently, and the verb is usually 考える, 見る, やる or 使う.
  match:
    - 'よう|考えよう|見よう|やりよう|使いよう によっては|によって'
    - '様によっては'
  examples:
    - 考えようによっては、失敗もいい経験だ。 | Depending on how you look at it, failure is good experience too.
    - あの雲は、見ようによっては魚に見える。 | Seen in a certain way, that cloud looks like a fish.

- id: o-kanete
  pattern: 〜を兼ねて
  level: N1
  covers: [を兼ねて]
  meaning: partly for, doubling as
  formation: Noun + を兼ねて or も兼ねて, or を兼ねた before a noun.
  nuance: One action is deliberately made to serve a second purpose. It is neutral in tone and usable anywhere.
  unlike: 〜がてら | is limited to outings.
  match:
    - 'を|も 兼ねて|かねて|兼ねた|かねた !いる~ !から !より'
  examples:
    - 運動を兼ねて、駅まで歩いている。 | I walk to the station, partly for the exercise.
    - 下見を兼ねた旅行に出かけた。 | We went on a trip that doubled as a scouting visit.

- id: o-kawakiri-ni
  pattern: 〜を皮切りに
  level: N1
  covers: [を皮切りに, を皮切りとして, を皮切りにして]
  meaning: starting with
  formation: Noun, or plain form + の, + を皮切りに(して) or を皮切りとして.
  nuance: One event opens a run of similar ones that gathers pace. It is typical of news about tours, launches and campaigns.
  unlike: 〜をきっかけに | names the trigger of a change, not the first of a series.
  match:
    - 'を 皮切り|かわきり に|にして|として'
  examples:
    - 東京公演を皮切りに、全国十都市を回る。 | Starting in Tokyo, the show will tour ten cities nationwide.
    - 彼の発言を皮切りとして、次々に反対意見が出た。 | His remark set off one objection after another.

- id: n-ga-tame
  pattern: 〜んがために
  level: N1
  covers: [んがために]
  meaning: for the sole purpose of
  formation: ない-stem + んがため(に), or んがための before a noun. する becomes せんがため.
  nuance: The ん is an old form of the volitional, not a negative. It describes a goal pursued at any cost, and is literary.
  unlike: 〜ために | gives any purpose, with no sense of desperation.
  match:
    - 'んがため|んが為 に|の?'
  examples:
    - 彼は勝たんがために、手段を選ばなかった。 | He stopped at nothing in order to win.
    - それは生きんがための選択だった。 | It was a choice made simply in order to survive.

- id: shimatsu-da
  pattern: 〜始末だ
  level: N1
  covers: [始末だ]
  meaning: it has come to the point that
  formation: Dictionary form, or この or あの, + 始末だ.
  nuance: After a string of bad behaviour, this is the sorry place where things have ended up. The speaker is disgusted, and しまいには or ついには often leads in.
  unlike: 〜羽目になる | is about landing in trouble oneself.
  match:
    - '<plain>|(この)|(あの)|(という) 始末|しまつ だ|だった|です|でした|である|であった|だろう|でしょう|で'
    - '<verb.dictionary> 始末 $'
  examples:
    - 弟は遊んでばかりで、ついには借金までする始末だ。 | My brother does nothing but play, and now he has even run into debt.
    - 少し注意したら、泣き出す始末だった。 | I gave him a mild warning and he ended up in tears.
  counterexamples:
    - 火の始末を忘れるな。

- id: kagiri-da
  pattern: 〜限りだ
  level: N1
  covers: [限りだ]
  meaning: could not be more (glad, sad)
  formation: Adjective of feeling + 限りだ. A な-adjective keeps its な.
  nuance: It says that the speaker's own feeling is at its limit. It is formal, and goes with うれしい, うらやましい, 寂しい and 残念な.
  match:
    - '<i-adj.dictionary>|(な)|(ない) 限り|かぎり だ|だった|です|でした|である|であった|だろう|でしょう'
  examples:
    - 皆さんにまたお会いできて、うれしい限りです。 | I could not be happier to see you all again.
    - 一か月も休めるとは、うらやましい限りだ。 | A whole month off! I am green with envy.
  counterexamples:
    - 割引は今日限りだ。
