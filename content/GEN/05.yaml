title: From Adam to Noah
story: In the beginning
intro: Adam’s family grows, father to son, for ten generations. Listen to how long they live, and for the one whose story ends differently.
talk: Enoch walked with God. What would it look like to walk with God through an ordinary day like tomorrow?

speeches: |
  29 This one | lamech-father-of-noah | full of hope

scenes:
  - from: 1
    title: Adam’s family tree
    alt: Old Adam and Eve stand under a great tree whose branches hold the faces of their children and grandchildren.
    picture: |
      pasture wide
      adams-family-tree focus
      adam 24 old skins pointing-up happy size:1.25 y:96
      eve 76 old skins left looking-up happy size:1.25 y:96
      boy 42 dancing y:97 size:1.1
      girl 60 left waving y:97 size:1.1
  - from: 18
    title: Enoch walks with God
    event: true
    alt: Enoch walks up a shining path that leads from a green hill into the clouds.
    picture: |
      void
      shining-path
      enoch 55 old walking joyful holding:staff y:76 size:0.85 focus
      sheep 14 y:88 size:0.7
      lamb 84 left y:93 size:0.8
  - from: 25
    title: The oldest man and a new baby
    event: true
    alt: Lamech holds baby Noah beside very old Methuselah, whose white beard reaches the ground.
    picture: |
      pasture afternoon close
      tent 80 far
      long-bearded-methuselah 28 focus
      lamech-father-of-noah 76 left cradling joyful
      tortoise 56 y:98 size:0.45

echoes: |
  2 and blessed them
  24 Enoch walked with God
  29 He named him Noah

questions: |
  100 | 24 | With whom did Enoch, the father of Methuselah, walk? | God | A king | A giant | A shepherd
  200 | 28-29 | What did Lamech name the baby who would bring comfort? | Noah | Abel | Jared | Kenan
  300 | 27 | Who lived for nine hundred sixty-nine years? | Methuselah | Mahalalel | Adam | Enosh
  400 | 32 | Which three brothers were born after their father was five hundred years old? | Shem, Ham and Japheth | Cain, Abel and Seth | Abram, Nahor and Haran | Jabal, Jubal and Tubal Cain
  500 | 5 | How many years did Adam live? | Nine hundred thirty | Nine hundred twelve | Seven hundred seventy-seven | Three hundred sixty-five

quotations: |
  29 This one will comfort us ... our hands

puzzleWords: |
  24 Enoch | He walked with God, and God took him
  18 Jared | The father of Enoch
