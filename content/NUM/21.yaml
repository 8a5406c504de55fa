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
    picture: |
      wilderness noon
      rock 80 middle size:1.3
      woman 13 shielding
      man 33 shielding
      snake 60 left size:1.5 focus
      snake 85 left size:1.2 color:orange y:97
      snake on:rock left color:red
  - from: 7
    title: Look up and live
    event: true
    alt: Moses points to a gleaming bronze serpent on a tall pole, and sick people look up at it with hope.
    picture: |
      camp sunset
      lifted-serpent 52 size:1.02 y:95 focus
      moses 14 pointing-up
      man 35 kneeling amazed size:0.75 y:98
      girl 70 left pointing-up joyful y:97
      woman 89 left looking-up happy size:0.9
  - from: 10
    title: Spring up, well!
    event: true
    alt: Princes dig with their staffs, and water leaps from a new well while children dance.
    picture: |
      desert morning
      spring 50 size:1.35 focus
      elizur 26 middle working holding:staff happy
      nahshon 74 middle left working holding:staff happy
      melody 52 y:26 size:0.8
      girl 12 dancing y:97
      boy 88 left dancing y:97
  - from: 21
    title: King Sihon and King Og
    event: true
    alt: King Sihon and giant King Og march out of a walled city with their soldiers, and Moses stands unafraid.
    picture: |
      city-walls cloudy
      crowd 56 back soldiers many left holding:spear
      moses 13 holding:staff peaceful size:0.9
      sihon 52 left holding:sword angry size:0.9
      og 82 left holding:spear angry size:0.95 focus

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
