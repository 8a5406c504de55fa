title: The forgotten sheaf
story: Laws for good neighbors
intro: God notices who is cold at night and who is waiting to be paid. Moses even gives one commandment that you can keep only by forgetting something!
talk: Farmers left some grain, olives and grapes for people in need. What could you leave for someone else instead of taking it all?
speeches: |
  1-9 When a man takes ... | moses | thoughtfully
  10-18 When you lend ... | moses | with compassion
  19-22 When you reap ... | moses | generously
scenes:
  - from: 1
    title: A year at home
    alt: A new husband brings flowers to his wife at her millstone, his spear left leaning on the house.
    picture: |
      hills morning
      house 34 middle size:0.85
      spear 7
      man 34 offering joyful holding:flowers focus
      bride 82 left kneeling joyful
      millstone 60 size:1.3
  - from: 10
    title: Give back his coat by sunset
    alt: As the sun goes down, a lender hands a warm cloak back to a poor man.
    picture: |
      desert sunset close
      sun 50 y:32 size:0.8
      man 20 offering happy
      cloak 50 flying y:66 size:0.95 focus
      poor-man 80 left offering joyful
      mat 70 y:99 size:0.7
  - from: 19
    title: Leave it for the widow
    alt: A widow and her child find a great sheaf left in the field, beside an olive tree.
    picture: |
      field afternoon
      sheaf 52 size:2.1 focus
      widow 20 reaching joyful
      boy 78 left praising
      olive-tree 86 middle
echoes: |
  5 cheer his wife
  13 when the sun goes down
  19 God may bless you
questions: |
  100 | 19 | What should a farmer do about a sheaf that he forgot in the field? | Leave it for the widow | Run back to get it | Feed it to his ox | Set it on fire
  200 | 13 | When must a poor man’s garment, taken as a pledge, be given back? | When the sun goes down | When winter comes | After seven days | At the next feast
  300 | 5 | How long was a newly married man free from the army? | One year | One week | One month | Seven years
  400 | 11 | Where must a lender wait while his neighbor fetches a pledge? | Outside | By the hearth | On the roof | At the altar
  500 | 6 | What could never be taken as a pledge, because it would be taking “a life”? | A millstone | A plow | A lamp | A water jar
puzzleWords: |
  9 Miriam | Moses says to remember what happened to her on the way
