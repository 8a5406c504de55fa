title: Thunder and hail
story: The ten plagues
intro: Four plagues have come and gone, and Pharaoh has broken his word twice. God sends Moses to warn him again.
talk: Pharaoh said “I have sinned,” but did the same thing as soon as the storm stopped. How can we show that we are really sorry?

speeches: |
  1 Go in to | god | warning
  5 Tomorrow | god
  8 Take handfuls | god
  13 Rise up | god | with power
  22 Stretch out | god | commanding
  27 I have sinned | pharaoh-of-exodus | shaken
  29 As soon as | moses | steadily

scenes:
  - from: 1
    title: The animals fall sick
    event: true
    alt: A thin cow and a donkey lie sick and tearful beside a weeping Egyptian, while an Israelite’s sheep stand healthy behind them.
    picture: |
      egypt noon cloudy
      grass 76 back count:6 spread:36
      sheep 72 back count:3 spread:20
      shepherd 92 back left happy
      egyptian-man 12 weeping
      donkey 42 middle lying bare crying left y:76
      cow 60 thin lying crying left size:1.25 y:96 color:brown focus
  - from: 8
    title: Ashes in the air
    event: true
    alt: Moses flings ashes from a furnace into the sky, and sore red spots break out on the magicians.
    picture: |
      egypt afternoon
      ash-plume
      oven 10 color:gray
      moses 28 reaching stern
      sore-magician 60 left focus
      sore-magician 86 jambres left size:0.95
  - from: 13
    title: Hurry to shelter
    event: true
    alt: Under gathering black clouds, an Egyptian family hurries its animals toward the house.
    picture: |
      egypt afternoon cloudy
      cloud 20 dark y:12
      cloud 78 dark y:10
      cloud 50 dark y:24
      lightning 46 y:38 size:0.4
      doorway 82 open middle
      egyptian-woman 84 middle left waving worried
      cow 48 walking focus
      egyptian-man 14 running worried
      sheep 78 walking
  - from: 22
    title: The great hailstorm
    event: true
    alt: Huge hailstones and lightning crash down on broken trees as Moses lifts his rod.
    picture: |
      egypt dusk storm
      egypt-hailstorm
      fig-tree 76 bare middle rotate:18
      moses 24 raising stern focus
      withered-grain 56 size:1.4
      withered-grain 88 size:1.4

echoes: |
  3 on the camels
  10 up toward the sky
  23 thunder and hail

questions: |
  100 | 23 | What fell on Egypt with the thunder and lightning? | Hail | Leaves | Feathers | Sand
  200 | 6 | How many of Israel’s animals died when Egypt’s livestock fell sick? | Not one | About half | Only the oldest | Nearly all
  300 | 10 | What did Moses sprinkle toward the sky to begin the plague of boils? | Ashes | Salt | Flour | Water
  400 | 20 | What did Pharaoh’s servants who feared God’s word do before the great storm? | Hurried their livestock into houses | Gathered all their grain into barns | Sailed their families down the river | Carried gifts of silver to Moses
  500 | 31 | Which two crops were ruined by the seventh plague? | Flax and barley | Wheat and spelt | Beans and lentils | Grapes and olives

quotations: |
  27 I have sinned this time ... are wicked

puzzleWords: |
  26 Goshen | The only part of Egypt where no hail fell
