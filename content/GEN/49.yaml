title: Twelve sons, twelve blessings
story: Jacob’s family in Egypt
intro: Jacob calls all twelve sons to his bed for the last time. He has words for each one, so listen for the animals hidden in them.
talk: Jacob said that Judah was like a lion and Naphtali like a deer. Which animal is each person in our family like, and what good thing does it show?

speeches: |
  1 Gather yourselves | jacob | old and solemn
  29 I am to be | jacob | peacefully

scenes:
  - from: 1
    title: Gather and listen
    event: true
    alt: Twelve sons crowd around the bed where old Jacob sits up to speak.
    picture: |
      tent-interior wide
      josephs-brothers 50 ten left y:78 size:1.15
      bed 34 size:1.2 y:99
      jacob on:bed 26 old sitting size:1.1 focus
      benjamin 70 left kneeling y:99 size:1.2
      joseph 88 left vizier kneeling y:99 size:1.2
  - from: 8
    title: The lion of Judah
    alt: A great crowned lion rests beside a golden scepter, with a donkey’s colt among the grapevines.
    picture: |
      vineyard sunset
      light 40
      donkey 88 middle left bare size:0.7 y:82
      lion 36 lying size:1.45 y:88 focus
      crown 50 flying y:47 size:1.7 rotate:6
      scepter 70 size:1.6 y:98 rotate:8
  - from: 13
    title: A ship, a donkey and a doe
    alt: A ship sails by a shore where a donkey rests with its bags, a snake waits on the path and a deer runs free.
    picture: |
      seashore
      boat 62 water size:0.8 y:66 focus
      donkey 22 lying loaded size:0.85
      snake 52 size:0.55 y:98
      deer 82 walking size:0.85
  - from: 22
    title: A vine over the wall
    alt: A fruitful vine climbs over a wall beside a spring, with a strong bow nearby and a wolf on the hill.
    picture: |
      hills
      wolf 90 back left y:54
      stone-wall 48 middle size:1.6 y:82
      climbing-vine 46 y:90 focus
      spring 44 size:0.6 y:98
      bow 82 y:98
  - from: 28
    title: Jacob’s last wish
    event: true
    alt: By lamplight, Jacob lies peacefully on his bed with his sons kneeling close.
    picture: |
      tent-interior night
      josephs-brothers 50 middle seven praying sad y:74
      bed 44 y:98
      jacob on:bed old sleeping focus
      joseph 86 left vizier mourning y:98
      lamp 8 y:98

notes: |
  4 | sexual | Jacob tells Reuben that he will not be first, because of the great wrong that he once did.

echoes: |
  2 Listen to Israel
  9 Judah is a lion’s cub
  14 a strong donkey
  25 blessings of heaven above

questions: |
  100 | 9 | In his blessing, Jacob said that Judah is the cub of which animal? | A lion | A bear | A fox | A tiger
  200 | 28 | How many tribes of Israel came from the sons whom Jacob blessed? | Twelve | Seven | Ten | Forty
  300 | 22 | To what did Jacob compare Joseph in his last blessing? | A fruitful vine | A tall cedar | A bright star | A strong tower
  400 | 27 | Which son did Jacob call a ravenous wolf? | Benjamin | Dan | Gad | Issachar
  500 | 13 | Which son did Jacob say would live at the haven of the sea? | Zebulun | Asher | Naphtali | Reuben

quotations: |
  10 The scepter will not depart from Judah

puzzleWords: |
  21 Naphtali | Jacob called him a doe set free
  14 Issachar | Jacob called him a strong donkey
