title: The LORD bless you and keep you
story: A holy camp
intro: Some people want to give God a special promise. And God has special words that he wants said over everyone.
talk: God gave the priests a blessing to say over his people. Whom would you like to bless tonight with the words “The LORD bless you, and keep you”?

speeches: |
  2 Speak to the | god | instructing
  23 Speak to Aaron | god | tenderly

scenes:
  - from: 1
    title: The Nazirite’s promise
    alt: A man with very long hair holds up his hand to say no to a bunch of grapes and a cup of wine.
    picture: |
      vineyard noon close
      unshorn-nazirite 32 focus
      table 76
      grapes 69 on:table size:1.8
      cup 86 on:table size:1.3
  - from: 13
    title: The promise is complete
    alt: The Nazirite, his head now shaved, brings a basket of bread, two lambs and a ram to the priest at the altar.
    picture: |
      tabernacle-court morning
      bronze-altar 66 middle size:0.9
      nazirite 20 shorn offering holding:basket+bread happy focus
      priest 89 left happy
      lamb 42
      lamb 54 y:97
      ram 70 size:0.8 y:97
  - from: 22
    title: The blessing
    alt: Aaron lifts both hands over kneeling parents and children, and warm light shines on their faces.
    picture: |
      desert sunset
      blessing-light
      aaron 50 middle vestments praising peaceful size:1.25 y:74 focus
      man 11 praying
      girl 29 kneeling joyful y:96
      boy 71 left kneeling joyful y:96
      woman 89 left praying

echoes: |
  24 The LORD bless you
  26 give you peace

questions: |
  100 | 5 | What did a Nazirite let grow long? | His hair | His nails | His sleeves | His garden
  200 | 3 | Which fruit could a Nazirite not eat? | Grapes | Figs | Dates | Melons
  300 | 24 | Finish Aaron’s blessing. “The LORD bless you, and…” | Keep you | Teach you | Feed you | Send you
  400 | 26 | What is the last gift named in Aaron’s blessing? | Peace | Wisdom | Riches | Strength
  500 | 18 | When a Nazirite’s vow was over, what did he do with what he shaved off? | Put it on the fire | Buried it in the sand | Gave it to his mother | Threw it in a river

puzzleWords: |
  23 Aaron | The priest who was given the words of blessing
