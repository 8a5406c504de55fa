title: A table for God’s children
story: Worship in the new land
intro: 'Moses talks about food: what goes on the table, what is set apart for God, and who must never be left hungry.'
talk: Israel stored food in every town for people who had none. How could our family share food with someone this week?
speeches: |
  1-8 You are the children ... | moses | warmly
  9-21 These you may eat ... | moses | naming each one
  22-29 You shall surely tithe ... | moses | generously
scenes:
  - from: 1
    title: Deer, gazelle and wild goat
    alt: A deer, a gazelle, a wild goat, an ox and a sheep gather on a rocky hillside.
    picture: |
      hills morning
      deer 22 size:1.2 focus
      rock 78 middle size:1.7
      goat on:rock left dark size:0.7
      ox 48 back
      sheep 80 left y:98
      deer 52 size:0.75 color:gold
  - from: 9
    title: The ostrich and the pelican
    alt: A tall ostrich and a pelican stand on the seashore, with white birds above and a fish leaping.
    picture: |
      seashore noon
      ostrich 26 size:1.15 focus
      pelican 74 left size:1.2
      dove 66 y:20 count:3
      fish 54 flying y:52 rotate:-30
  - from: 22
    title: One basket in ten
    alt: Ten baskets of harvest stand by the town gate, and the tenth is given to a widow and her child.
    picture: |
      city-gate morning
      man 24 offering happy holding:basket+fruit y:84 focus
      widow 66 left reaching joyful y:84
      boy 87 left praising y:84
      basket 10 grain y:99 size:0.75
      basket 20 fruit y:95 size:0.75
      basket 30 bread y:99 size:0.75
      basket 40 grain y:95 size:0.75
      basket 50 fruit y:99 size:0.75
      basket 60 bread y:95 size:0.75
      basket 70 grain y:99 size:0.75
      basket 80 fruit y:95 size:0.75
      basket 90 bread y:99 size:0.75
echoes: |
  5 the antelope
  17 the pelican
  29 eat and be satisfied
questions: |
  100 | 1 | Moses told Israel, “You are the” what “of the LORD your God”? | Children | Soldiers | Guests | Neighbors
  200 | 5 | Which of these wild animals did Moses say that Israel may eat? | The deer | The hare | The lion | The bear
  300 | 21 | In what was a young goat never to be boiled? | Its mother’s milk | Salt water | Olive oil | New wine
  400 | 25 | What could a family do with its tithe if the way was too long to carry it? | Turn it into money | Leave it in the field | Keep it until next year | Burn it at home
  500 | 28 | How often was the tithe stored in the towns for Levites, foreigners, orphans and widows? | Every three years | Every seven years | Every new moon | Every fifty years
puzzleWords: |
  27 Levite | He had no land, so the others shared with him
