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
    alt: Egypt’s cattle lie sick beside a sad farmer, while Israel’s sheep and cows stand healthy on green grass.
    picture: |
      pasture morning
      cow 76 back left grazing
      sheep 84 middle count:2 left
      shepherd 94 back left happy
      pyramid 14 far
      egyptian-man 12 weeping
      cow 46 thin lying left focus
      camel 36 middle lying bare
      donkey 82 lying bare left size:0.8
  - from: 8
    title: Ashes in the air
    event: true
    alt: Moses flings ashes from a furnace into the sky, and sore red spots break out on the magicians.
    picture: |
      egypt afternoon
      ash-plume
      oven 10
      moses 28 reaching stern
      sore-magician 62 left focus
      sore-magician 86 left size:0.95
  - from: 13
    title: Hurry to shelter
    event: true
    alt: Under gathering black clouds, an Egyptian family hurries its animals toward the house.
    picture: |
      egypt afternoon cloudy
      cloud 25 dark size:1.6 y:12
      cloud 72 dark size:1.8 y:16
      doorway 82 open middle
      egyptian-woman 84 middle left waving worried
      cow 46 walking focus
      egyptian-man 13 running worried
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
  400 | 20 | What did Pharaoh’s servants who feared God’s word do before the great storm? | Brought their livestock into houses | Gathered in all their grain | Sailed away down the river | Took gifts to Moses
  500 | 31 | Which two crops were ruined by the seventh plague? | Flax and barley | Wheat and spelt | Beans and lentils | Grapes and olives

quotations: |
  27 I have sinned this time ... are wicked

puzzleWords: |
  26 Goshen | The only part of Egypt where no hail fell
