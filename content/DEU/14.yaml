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
  - from: 9
    title: The ostrich and the pelican
    alt: A tall ostrich and a pelican stand on the seashore, with gulls above and fish leaping.
  - from: 22
    title: One basket in ten
    alt: Ten baskets of harvest stand by the town gate, and the tenth is given to a widow and her child.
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
