title: Noah builds a ship
story: Noah
intro: The world has filled up with people, and with cruelty too. But one man still walks with God, and God has a very big job for him.
talk: Noah did what was right even when nobody around him did. When is it hard to be the only one doing the right thing?

speeches: |
  3 My Spirit | god | gravely
  7 I will destroy | god | with deep sorrow
  13 I will bring | god | slowly and clearly

scenes:
  - from: 1
    title: A world gone wrong
    event: true
    alt: People quarrel among broken jars under a dark sky, while one beam of light falls on Noah praying.
    picture: |
      street dusk cloudy
      light-beam 80
      lamech 13 pointing angry
      tubal-cain 48 left refusing angry color:red
      broken-jar 31
      broken-jar 62 y:98
      noah 81 left praying focus
  - from: 9
    title: Make a ship
    event: true
    alt: Noah and his sons hammer and carry wood beneath the huge ribs of a half-built ship.
    picture: |
      pasture noon wide
      ark-frame focus
      ladder 80 y:78 size:0.9 rotate:-8
      japheth 28 striking holding:hammer y:37 size:0.5
      noah 20 striking happy holding:hammer size:1.3 y:96
      firewood 44 size:1.5 y:96
      shem 62 left carrying holding:firewood y:96 size:1.1
      ham 86 left offering holding:pot y:96 size:1.1
  - from: 18
    title: Food for everyone
    event: true
    alt: Noah and his wife pile up sacks, hay and baskets of fruit beside the finished ship.
    picture: |
      pasture afternoon
      noahs-ark 52 back y:64 size:0.95
      straw 50 middle count:3
      noahs-wife 14 balancing holding:basket+fruit happy
      sack 36 count:2
      basket 55 fruit size:1.3
      melon 44 y:98
      basket 67 bread y:98
      noah 85 left carrying happy focus

notes: |
  4 | sexual | In those days the Nephilim live on the earth, and mighty, famous men are born.

echoes: |
  8 Noah found favor
  14 Make a ship
  19 two of every sort

questions: |
  100 | 14 | What did God tell Noah to make? | A ship | A tower | A bridge | A palace
  200 | 21 | What did God tell Noah to gather for his family and the animals? | Food | Gold | Bricks | Blankets
  300 | 14 | With what was Noah told to seal what he built, inside and outside? | Pitch | Wax | Clay | Honey
  400 | 14 | What kind of wood was Noah told to build with? | Gopher wood | Cedar wood | Acacia wood | Olive wood
  500 | 15 | What length did God give Noah for what he was to build? | Three hundred cubits | One hundred cubits | Seven hundred cubits | Fifty cubits

puzzleWords: |
  8 Noah | He built a ship before the flood
  10 Shem | A brother of Ham and Japheth
