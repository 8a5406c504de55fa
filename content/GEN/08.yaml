title: The dove and the olive leaf
story: Noah
intro: For months, Noah’s family and all the animals have seen nothing but water. Has God forgotten them?
talk: Noah waited a very long time, and when he came out he built an altar to God. What have you waited for, and how did you say thank you?

speeches: |
  16 Go out | god | gladly
  21 I will not | god | softly, promising

scenes:
  - from: 1
    title: God remembers Noah
    event: true
    alt: The ship rests on top of a mountain while wind blows the clouds away and the water sinks.
    picture: |
      void wide
      ararat-peak
      noahs-ark 50 y:47 size:0.62 focus
  - from: 6
    title: The dove comes back
    event: true
    alt: At evening, a white dove with an olive leaf flies to Noah at the window of the ship.
    picture: |
      void close
      evening-sea
      noah 20 waving joyful y:90 size:0.88
      dove 76 left y:40 size:1.7 focus
      olive-sprig 57 y:46 size:1
      raven 88 y:12 size:0.45
      ark-wall
  - from: 13
    title: Dry ground at last
    event: true
    alt: Animals hurry away from the open ship onto fresh grass, and birds stream into the sky.
    picture: |
      valley wide
      noahs-ark 36 open y:68 size:0.7 focus
      noah 12 praising y:82 size:0.75
      giraffe 82 walking y:78 size:0.65
      elephant 58 walking y:82 size:0.55
      lion 30 walking y:94 size:0.85
      deer 84 walking y:96 size:0.85
      rabbit 52 y:97 size:0.7
      fox 65 walking y:97
      dove 60 y:22 count:5 size:0.7
      parrot 28 y:24 size:0.7
      parrot 88 y:12 size:0.6
  - from: 20
    title: Noah gives thanks
    event: true
    alt: Noah and his family kneel around a stone altar as its smoke rises, with the empty ship far behind.
    picture: |
      pasture afternoon wide
      noahs-ark 76 far y:61 size:1.15
      altar 48 burning size:1.4
      smoke on:altar
      noah 18 praising size:1.4 focus
      shem 7 praying y:98
      ham 70 left praying y:87
      japheth 90 left praying y:88
      noahs-wife 79 left praying size:1.15 y:98

echoes: |
  1 God remembered Noah
  11 The dove came back
  14 the earth was dry
  22 summer and winter

questions: |
  100 | 11 | What did the dove bring back to Noah? | An olive leaf | A little fish | A bunch of grapes | A red flower
  200 | 20 | What did Noah build after he left the ship? | An altar | A tower | A barn | A city
  300 | 7 | Which bird did Noah send out first? | A raven | An eagle | A sparrow | An owl
  400 | 4 | On which mountains did Noah’s ship come to rest? | Ararat | Sinai | Gilead | Moriah
  500 | 1 | What did God make pass over the earth so that the floodwaters went down? | A wind | A fire | A cloud | A shadow

quotations: |
  22 While the earth remains ... will not cease

puzzleWords: |
  4 Ararat | The mountains where Noah’s ship came to rest
