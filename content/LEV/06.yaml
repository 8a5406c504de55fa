title: The fire that never goes out
story: Making things right
intro: Being sorry means giving back what you took. After that lesson, God gives the priests a job that lasts all night, every night.
talk: The priests fed the altar fire every morning so that it never went out. What can we do each day to keep our love for God burning?
speeches: |
  2 If anyone sins | god | firmly
  9-13 Command Aaron ... | god | slowly, with weight
  14-18 This is the law ... | god | generously
  20 This is the offering | god | calmly
  25 Speak to Aaron | god | carefully
scenes:
  - from: 1
    title: Give it back
    alt: A sorry man hands a jar back to his surprised neighbor, with extra coins besides.
    picture: |
      street morning close
      repentant-man 24 offering sad holding:jar focus
      man 79 left speaking amazed color:blue
      coins 50 size:1.4
      money-bag 60 y:97
  - from: 8
    title: All night until the morning
    alt: Under the stars, a priest in white linen carries wood to the blazing altar.
    picture: |
      tabernacle-court night starry
      bronze-altar 64 size:1.15 focus
      glow 64
      fire 64 y:64 size:1.7
      priest 17 offering peaceful holding:firewood
      firewood 33 y:99
  - from: 14
    title: Bread for the priests
    alt: Aaron and his sons sit in the courtyard, sharing flat bread from a griddle.
    picture: |
      tabernacle-court afternoon
      aaron 20 vestments sitting happy holding:flatbread
      eleazar 80 linen left sitting happy holding:flatbread
      priest 52 middle sitting joyful
      pan 50 size:2
      flatbread on:pan focus
  - from: 24
    title: Clay pots and bronze pots
    alt: A priest rinses a shining bronze pot beside the pieces of a broken clay one.
    picture: |
      camp morning close
      priest 18 pouring calm holding:pitcher
      pot 46 size:1.7 color:bronze y:96 focus
      poured-stream 49 y:67 size:0.65
      broken-jar 81 y:95 size:1.6
echoes: |
  5 restore it in full
  13 it shall not go out
  20 in the morning
  28 rinsed in water
questions: |
  100 | 13 | What did God say must never go out on the altar? | The fire | The candle | The lantern | The torch
  200 | 4 | What must a person do with a lost thing that he found and lied about? | Restore it to its owner | Bury it in the ground | Sell it at the market | Burn it on the altar
  300 | 11 | What did the priest carry from the altar to a clean place outside the camp? | The ashes | The bread | The incense | The oil
  400 | 10 | What were the priest’s clothes made of when he cleared the altar? | Linen | Wool | Leather | Goats’ hair
  500 | 5 | How much did a man add when he gave back what he had cheated from his neighbor? | A fifth | A tenth | A third | A half
quotations: |
  13 Fire shall be kept ... not go out
puzzleWords: |
  9 Aaron | He and his sons kept the altar fire burning
