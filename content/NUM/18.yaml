title: I am your portion
story: The rod that blossomed
intro: God has shown that Aaron is his priest. But priests and Levites will have no farms. How will their families eat?
talk: The people gave their first and best to care for those who served God. How can we take care of our priest and those who serve our church?

speeches: |
  1 You and your | god | solemnly
  8 Behold, I myself | god | generously
  20 You shall have | god | tenderly
  26 Moreover you | god

scenes:
  - from: 1
    title: Keeping watch together
    alt: Aaron stands at the door of the holy tent, with a Levite keeping guard on either side.
    picture: |
      tabernacle-court night starry
      aaron 50 middle vestments welcoming size:1.15 focus
      levite 14 holding:torch
      levite 86 left holding:torch
  - from: 8
    title: The best oil and grain
    alt: A priest and his children gather at a table of grapes, bread and oil, with a bowl of white salt in the middle.
    picture: |
      tent-interior afternoon
      priest 10 speaking happy
      table 50 size:1.4 y:97
      grapes 34 on:table
      salt 50 on:table size:1.7 focus
      oil 66 on:table
      boy 79 left happy size:1.1
      girl 92 left happy size:1.1 y:97
      basket 22 bread y:99
  - from: 20
    title: One part in ten
    alt: A farmer gives one sack of grain to a Levite, with nine more sacks stacked behind him.
    picture: |
      threshing-floor morning
      nine-sacks 23 size:0.82
      man 54 offering holding:sack happy focus
      levite 87 left speaking happy

echoes: |
  6 a gift to you
  12 all the best
  20 I am your portion

questions: |
  100 | 12 | Which part of the oil and grain did Israel give to God for the priests? | The best | The leftovers | The spoiled part | The crumbs
  200 | 6 | What did God tell Aaron that his brothers the Levites were to him? | A gift | A burden | A puzzle | A danger
  300 | 21 | What did God give the Levites in return for their service? | All the tithe | The best farmland | Horses and chariots | A gold mine
  400 | 20 | Aaron would own no land. What did God say to him about that? | I am your portion | Egypt is your treasure | The sea is your field | Sinai is your home
  500 | 19 | God called his lasting promise to Aaron’s family a covenant of what? | Salt | Oil | Fire | Stone

quotations: |
  20 I am your portion and your inheritance

puzzleWords: |
  21 Levi | The tribe that received the tithe
