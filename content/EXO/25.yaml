title: The ark, the table and the lamp
story: Plans for God’s tent
intro: Moses is inside the cloud on the mountain. There God tells him the wonderful news that he wants to live among his people.
talk: God wanted gifts only from people who were glad to give. What is something you would be glad to give him?

speeches: |
  2 Speak to the | god | warmly

scenes:
  - from: 1
    title: Gifts from willing hearts
    alt: From his ledge in the cloud, Moses is shown a heap of gold, jewels and colored cloth under a glowing heart.
    picture: |
      camp morning
      mountain-vision
      glowing-heart 54 y:25
      gift-heap 56 y:86 size:0.9 focus
      moses 12 speaking amazed size:0.62 y:91
  - from: 10
    title: The ark of the covenant
    alt: In the cloud, Moses kneels before a vision of the golden ark, with two cherubim spreading their wings over its lid.
    picture: |
      heavens dusk
      mountain-vision right-ledge
      glow 46
      ark-of-covenant 47 size:1.55 y:70 focus
      moses 88 left praying amazed size:0.62 y:91
  - from: 23
    title: The golden table
    alt: In the cloud, Moses is shown a golden table with two stacks of bread, a golden bowl and a pitcher.
    picture: |
      heavens noon
      mountain-vision
      showbread-table 55 size:1.7 y:76 focus
      pitcher 42 color:gold size:1.3 y:90
      bowl 64 color:gold size:1.3 y:89
      moses 12 pointing happy size:0.62 y:91
  - from: 31
    title: A lamp like an almond tree
    alt: In the cloud, Moses is shown a golden lamp stand with seven flames beside a blossoming almond branch.
    picture: |
      space night starry
      mountain-vision right-ledge
      glow 54
      lampstand 54 size:1.6 y:84 focus
      budding-rod 19 size:1.2 y:76
      moses 88 left looking-up amazed size:0.62 y:91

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
