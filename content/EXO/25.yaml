title: The ark, the table and the lamp
story: Plans for God’s tent
intro: Moses is inside the cloud on the mountain. There God tells him the wonderful news that he wants to live among his people.
talk: God wanted gifts only from people who were glad to give. What is something you would be glad to give him?

speeches: |
  2 Speak to the | god | warmly

scenes:
  - from: 1
    title: Gifts from willing hearts
    alt: Heaps of gold, jewels, oil jars and blue, purple and scarlet cloth shine before Moses on the mountain.
    picture: |
      desert morning
      sinai-heights
      light 60
      gift-heap 48 focus size:0.95
      moses 11 amazed speaking
  - from: 10
    title: The ark of the covenant
    alt: The golden ark glows among clouds, with two cherubim spreading their wings over its lid.
    picture: |
      heavens dusk still-life
      light 50 burst y:45
      ark-of-covenant 50 focus
      sparkles 18 y:30
      sparkles 82 y:34
  - from: 23
    title: The golden table
    alt: A golden table holds two stacks of bread, with golden bowls and a pitcher.
    picture: |
      holy-place close
      showbread-table 50 size:1.35 focus
      pitcher 10 color:gold
      bowl 89 color:gold
  - from: 31
    title: A lamp like an almond tree
    alt: A golden lamp stand with seven flames shines in the night between blossoming almond branches.
    picture: |
      hills night starry close
      glow 50
      lampstand 50 size:1.35 focus
      budding-rod 10 size:1.1
      budding-rod 90 left size:1.1

echoes: |
  4 blue, purple, scarlet
  20 spread out their wings
  29 its dishes, its spoons
  33 a bud and a flower

questions: |
  100 | 11 | What was to cover the ark of the covenant, inside and outside? | Gold | Clay | Wool | Paint
  200 | 30 | What was always to be set on the table in God’s tent? | Bread | Fish | Flowers | Grapes
  300 | 18 | Which figures were to be at the two ends of the mercy seat? | Cherubim | Lions | Eagles | Oxen
  400 | 37 | How many lamps did God tell Moses to make for the lamp stand? | Seven | Six | Ten | Twelve
  500 | 33 | The cups of the lamp stand were to look like which blossoms? | Almond | Olive | Lily | Pomegranate

quotations: |
  8 Let them make me a sanctuary, that I may dwell among them

puzzleWords: |
  2 Israel | The people among whom God wanted to live
