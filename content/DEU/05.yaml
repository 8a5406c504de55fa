title: The Ten Commandments again
story: Hear, Israel!
intro: Most of these people were small, or not yet born, when God spoke from the mountain. So Moses says the great words over again, for them.
talk: On the Sabbath everyone got to rest, even the servants and the donkey. Who works hard for you, and how could you give them a rest?
speeches: |
  1-22 Hear, Israel ... | moses | slowly and clearly
  23-33 When you heard ... | moses | in awe
scenes:
  - from: 1
    title: A covenant with us
    alt: Moses holds two great stone tablets high in rays of light, with children looking up.
    picture: |
      mountain-foot morning close
      light 50 burst
      moses 42 raising joyful holding:tablets focus
      girl 14 looking-up amazed
      boy 82 left pointing-up amazed
  - from: 12
    title: Even the donkey rests
    alt: A father, mother, daughter, ox and donkey all rest together under a tree.
    picture: |
      pasture afternoon
      oak 50 middle
      ox 74 middle lying left y:74
      donkey 78 lying bare left size:0.8 y:97 focus
      man 12 sitting peaceful
      woman 32 sitting happy
      girl 48 sitting asleep y:97
  - from: 22
    title: Go near for us
    alt: Frightened elders beg Moses to go up to the dark, burning mountain for them.
    picture: |
      mountain-foot night
      sinai-ablaze
      elder 13 shielding afraid size:0.85 y:98
      elder 36 kneeling afraid size:0.85 y:98 focus
      moses 82 left speaking calm holding:staff size:0.9 y:98
echoes: |
  1 Hear, Israel
  12 keep it holy
  16 your father and your mother
  27 we will hear it
questions: |
  100 | 16 | Whom do the Ten Commandments tell you to honor? | Your father and mother | Your king and queen | Your friends and cousins | Your aunt and uncle
  200 | 13 | How many days of the week do the Ten Commandments give for work? | Six | Five | Four | Seven
  300 | 14 | Which two animals are named as resting on the Sabbath, when Moses repeats the commandments? | Ox and donkey | Horse and camel | Sheep and goat | Dog and mule
  400 | 15 | Repeating the Sabbath commandment, what did Moses tell each Israelite to remember? | Being a servant in Egypt | The rainbow after the flood | The manna in the desert | The garden of Eden
  500 | 30 | After the people begged Moses to listen to God for them, where did God send them? | To their tents | Up the mountain | To the Red Sea | Behind the rocks
puzzleWords: |
  2 Horeb | Where God made the covenant
  6 Egypt | The house of bondage
