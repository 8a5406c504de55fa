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
    picture: |
      valley afternoon cloudy wide
      chedorlaomer 30 pointing angry y:84
      king 20 stern y:74 size:0.8
      king 8 stern y:78 size:0.85
      king 13 stern y:94 holding:spear
      king 72 left stern y:72 size:0.75
      king 83 left stern y:73 size:0.78
      king 94 left worried y:77 size:0.82
      king-of-sodom 74 left shielding y:88
      king 90 left afraid y:96 holding:shield
      tar-pit 51 y:74 size:0.6
      tar-pit 52 y:84 size:0.85
      tar-pit 48 y:97 size:1.4 focus
  - from: 13
    title: A rescue by night
    event: true
    alt: Under the moon, Abram runs with his men and their torches to free Lot, who sits beside the stolen goods.
    picture: |
      wilderness night
      crowd 18 middle few men running holding:torch
      abraham 42 running stern holding:torch focus
      lot 74 left sitting joyful y:88
      sack 92 y:88
      chest 84 open y:99 size:0.9
      rope 64 y:95
  - from: 17
    title: Bread and wine
    event: true
    alt: King Melchizedek brings out bread and a golden cup of wine and blesses Abram, who kneels.
    picture: |
      valley afternoon
      city 42 far size:0.8
      abraham 18 kneeling happy
      table 49
      bread on:table 43 size:1.5
      cup on:table 57 size:1.9 color:gold
      melchizedek 80 left blessing happy size:1.1 focus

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
