title: Abram to the rescue
story: Babel and Abram’s call
intro: Lot has settled in Sodom. Now nine kings are marching to war, and his new home is right in their way.
talk: Abram hurried to help Lot and would not take a reward. Who could you help this week without getting anything back?

speeches: |
  19 Blessed be | melchizedek | giving a blessing
  21 Give me | king-of-sodom | making a deal
  22 I have lifted | abraham as Abram | firmly

scenes:
  - from: 1
    title: Four kings against five
    event: true
    alt: Four crowned kings face five others across a valley of bubbling black tar pits.
  - from: 13
    title: A rescue by night
    event: true
    alt: Under the moon, Abram runs with his men and their torches to Lot, who sits tied up beside stolen goods.
  - from: 17
    title: Bread and wine
    event: true
    alt: King Melchizedek brings out bread and a golden cup of wine and blesses Abram, who kneels.

echoes: |
  9 four kings against the five
  16 He brought back all
  18 bread and wine

questions: |
  100 | 16 | Which relative did Abram rescue from the four kings? | Lot | Noah | Terah | Isaac
  200 | 18 | What did Melchizedek bring out to Abram? | Bread and wine | Milk and honey | Figs and water | Silver and gold
  300 | 10 | What was the valley of Siddim full of? | Tar pits | Thorn bushes | Lions’ dens | Deep wells
  400 | 20 | How much of everything did Abram give to Melchizedek? | A tenth | A half | A third | A fifth
  500 | 14 | How many trained men did Abram lead out to rescue his relative? | Three hundred eighteen | One hundred twenty | Four hundred thirty | Six hundred

quotations: |
  20 Blessed be God Most High ... your hand
  23 I will not take a thread ... that is yours

puzzleWords: |
  18 Salem | Melchizedek was its king
