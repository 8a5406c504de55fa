title: Homework for a king
story: Kings, prophets and judges
intro: Who will settle the hard quarrels when Moses is gone? And if Israel has a king one day, what kind of king should he be?
talk: Even the king had to read God’s word every day and not think himself better than others. If you were king or queen, what rule would you make for yourself?
speeches: |
  1-7 You shall not sacrifice ... | moses | sternly
  8-13 If there arises ... | moses | wisely
  14-20 When you have come ... | moses | looking far ahead
scenes:
  - from: 1
    title: Ask carefully
    alt: Two witnesses show a judge a man who kneels to worship the moon and stars.
    picture: |
      rooftop night starry
      moon 84 full y:12
      false-prophet 80 praying
      judge 12 thinking stern focus
      man 34 middle pointing worried
      woman 56 middle pointing worried
  - from: 8
    title: A case too hard
    alt: Two quarreling neighbors bring one goat before a priest and a judge at God’s Tent.
    picture: |
      tabernacle-court afternoon
      man 14 pointing angry
      man 86 left pointing angry
      goat 50 speckled y:97 focus
      priest 39 middle thinking
      judge 61 middle left thinking
  - from: 14
    title: The king copies the law
    alt: A crowned king sits by his throne, writing out a long scroll while a priest holds the original.
    picture: |
      hall morning
      throne 22
      king on:throne reaching peaceful holding:pen-and-ink focus
      table 56
      scroll on:table size:1.9
      priest 87 left offering happy holding:scroll
notes: |
  5-7 | violent | Such a person faces the heaviest punishment, but never on the word of only one witness.
echoes: |
  3 the stars of the sky
  10 they shall teach you
  19 he shall read
questions: |
  100 | 19 | What was Israel’s king to do with God’s law all the days of his life? | Read it | Hide it | Sell it | Change it
  200 | 16 | Which animals was Israel’s king not to gather in great numbers? | Horses | Sheep | Camels | Doves
  300 | 9 | To whom were the Israelites to take a case that was too hard for them? | The priests and the judge | The captains of the army | The wise men of Egypt | The richest men in town
  400 | 15 | Who could never be set as king over Israel? | A foreigner | A shepherd | A youngest son | A poor man
  500 | 18 | What was a king of Israel to do when he sat on his throne? | Write a copy of the law | Count all his people | Build a new altar | Free all prisoners
puzzleWords: |
  16 Egypt | The king must not send people back there for horses
