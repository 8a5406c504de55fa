title: The bronze serpent
story: The long way around
intro: Edom has shut its road, so Israel must go the long way around. The way is hot, and tempers are short.
talk: The people who looked up at the bronze serpent were healed. What do you think about when you look up at Jesus’ cross?

speeches: |
  2 If you will | israelites | vowing
  5 Why have you | israelites | complaining
  7 We have sinned | israelites | sorry
  8 Make a venomous | god | with mercy
  14 Vaheb in | narrator
  16 Gather the people | god | kindly
  17 Spring up | israelites | singing
  22 Let me pass | messengers-of-moses | politely
  27 Come to Heshbon | proverb-singers | chanting
  34 Don’t fear | god | reassuring

scenes:
  - from: 1
    title: Snakes on the road
    event: true
    alt: Weary travelers jump back from snakes that slither between the desert rocks.
  - from: 7
    title: Look up and live
    event: true
    alt: Moses points to a gleaming bronze serpent on a tall pole, and sick people look up at it with hope.
  - from: 10
    title: Spring up, well!
    event: true
    alt: Princes dig with their staffs, and water leaps from a new well while children dance.
  - from: 21
    title: King Sihon and King Og
    event: true
    alt: King Sihon and giant King Og march out of a walled city with their soldiers, and Moses stands unafraid.

echoes: |
  7 Moses prayed
  17 Spring up, well
  34 Don’t fear him

questions: |
  100 | 9 | What did Moses make out of bronze and set on a pole? | A serpent | A calf | An eagle | A star
  200 | 9 | What did a bitten person do to be healed by the bronze figure on the pole? | Looked at it | Touched it | Paid for it | Walked around it
  300 | 17 | At Beer, Israel sang “Spring up!” to what? | A well | A vine | A lamb | A palm tree
  400 | 33 | Who was the king of Bashan who came out against Israel? | Og | Balak | Agag | Eglon
  500 | 26 | What was the city of Sihon, king of the Amorites? | Heshbon | Edrei | Arad | Jericho

quotations: |
  17 Spring up, well! Sing to it

puzzleWords: |
  21 Sihon | The Amorite king who would not let Israel pass
  33 Bashan | The land of King Og
