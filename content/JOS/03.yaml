title: The river stands still
story: Crossing the Jordan
intro: The spies are back with good news. But the Jordan River is in flood, and there is no bridge and no boat.
talk: The priests had to step into the water before it stopped. When have you had to take a first step before you knew how things would turn out?

speeches: |
  3 When you | officers-of-joshua | calling out
  5 Sanctify yourselves | joshua | full of hope
  6 Take up | joshua | solemnly
  7 Today I | god | encouraging
  9 Come here | joshua | calling them close
  10 By this | joshua | confidently

scenes:
  - from: 1
    title: Follow the ark
    event: true
    alt: At dawn the priests lift the golden ark and lead the way out of the camp, as a child points.
    picture: |
      camp dawn
      jordan-ark-bearers 57 size:0.92 focus
      girl 9 pointing joyful
  - from: 7
    title: At the water’s edge
    event: true
    alt: Joshua stands in a beam of light and sends the priests with the ark to the very edge of the Jordan.
    picture: |
      river noon
      light-beam 16
      jordan-ark-bearers 66 size:0.66 y:85 focus
      joshua 16 pointing happy size:0.9 y:98
  - from: 14
    title: Across on dry ground
    event: true
    alt: The river towers up in one heap while the priests hold the ark and families cross the dry riverbed.
    picture: |
      dry-jordan morning wide
      jordan-column
      light 50
      jordan-ark-bearers 46 y:96 focus
      girl 84 left pointing-up joyful y:97 size:1.25

echoes: |
  5 the LORD will do wonders
  10 the living God
  17 on dry ground

questions: |
  100 | 17 | What did Israel walk on when they crossed the Jordan? | Dry ground | A wooden bridge | Floating logs | Thick ice
  200 | 14 | What did the priests carry into the Jordan ahead of the people? | The ark of the covenant | The staff of Moses | The golden lamp stand | The bronze serpent
  300 | 15-16 | What happened just before the Jordan stopped flowing? | The priests’ feet touched it | Joshua struck it with a rod | The people gave a shout | An east wind blew all night
  400 | 15 | In which season does the Jordan overflow its banks, as it did when Israel crossed? | Harvest time | Plowing time | Planting time | Shearing time
  500 | 16 | At which city did the waters of the Jordan rise up in one heap? | Adam | Gilgal | Bethel | Succoth

quotations: |
  5 Sanctify yourselves ... among you

puzzleWords: |
  1 Jordan | This river rose up in a heap
  16 Adam | A city that shares its name with the first man
