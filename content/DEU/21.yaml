title: Clean hands in the valley
story: Laws for good neighbors
intro: Moses turns to some of the saddest things that can happen in a town or a family. Even a stranger whom nobody knows must not be forgotten.
talk: Moses says that a father must be fair and not play favorites. How does it feel when someone is fair to you, and how can you be fair to others?
speeches: |
  1-9 If someone is found ... | moses | solemnly
  10-14 When you go out ... | moses | quietly
  15-23 If a man has ... | moses | firmly
scenes:
  - from: 1
    title: The elders wash their hands
    alt: Elders wash their hands in a valley stream, beside a young cow and a priest.
    picture: |
      river morning mist
      elder 30 water offering sad size:1.25 focus
      elder 58 water left pouring sad holding:pitcher size:1.25
      calf 80 left size:1.1
      priest 10 peaceful size:0.9
  - from: 10
    title: A month to weep
    alt: A woman far from home sits weeping by a house while the moon changes shape above her.
    picture: |
      hills night
      moon-phases 50 y:20
      house 72 middle lit size:0.75
      woman 26 mourning crying size:1.2 focus
      lamp 48
  - from: 15
    title: A fair share for the firstborn
    alt: An old father gives two sacks and two lambs to his eldest son, and one of each to the younger.
    picture: |
      pasture afternoon
      elder 56 left blessing happy
      man 28 happy focus
      man 86 youth left calm
      sack 8 y:86
      sack 16 y:89
      lamb 14 y:98 size:0.9
      lamb 38 y:98 size:0.9
      sack 73 y:92
      lamb 86 y:98 left size:0.9
notes: |
  11-14 | sexual | A captive woman taken as a wife must be given time to mourn, and may never be sold as a slave.
  18-23 | violent | Moses gives stern laws about a son who will not stop doing wrong, and says that even a criminal must be buried the same day.
echoes: |
  6 wash their hands
  8 Forgive, O LORD
  17 a double portion
questions: |
  100 | 6 | What did a town’s elders wash, to show that they had not harmed a man found in a field? | Their hands | Their feet | Their hair | Their coats
  200 | 3 | Which animal did the elders take when nobody knew who had struck a man down? | A heifer | A donkey | A ram | A camel
  300 | 17 | How much of his father’s goods was the right of the firstborn son? | A double portion | An equal share | One tenth | Everything
  400 | 3 | When a man was found slain in a field, which city’s elders had to act? | The nearest | The largest | The oldest | The richest
  500 | 4 | Where did the elders go to ask forgiveness for a death that nobody could explain? | A valley with running water | A hill with standing stones | A newly harvested field | A cave outside the city
puzzleWords: |
  5 Levi | His sons, the priests, bless in the LORD’s name
