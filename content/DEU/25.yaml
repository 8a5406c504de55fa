title: Let the ox eat
story: Laws for good neighbors
intro: 'Fairness is for everybody: a man in court, a widow, a customer at the market, and even a hungry ox at work.'
talk: A cheating seller kept two weights, one heavy and one light. Why does it matter to be fair even when nobody could tell?
speeches: |
  1-4 If there is ... | moses | fairly
  5-12 If brothers dwell ... | moses | explaining
  13-16 You shall not have ... | moses | firmly
  17-19 Remember what ... | moses | indignant
scenes:
  - from: 1
    title: No muzzle for the ox
    alt: A big ox munches a mouthful of grain as it treads the threshing floor.
    picture: |
      threshing-floor noon
      ox 44 grazing size:1.3 focus
      grain-heap 76 y:96
      straw 22 y:99
      boy 90 middle left joyful
  - from: 5
    title: The man with one sandal
    alt: At the gate, a widow holds up a man’s sandal while the elders look on.
    picture: |
      city-gate afternoon
      widow 26 pointing-up stern size:1.1
      sandal 42 flying y:33 size:1.5 color:red focus
      poor-man 72 left shrugging worried color:teal
      elder 8 middle seated
      elder 52 middle seated amazed
      elder 92 middle left seated
  - from: 13
    title: Honest weights
    alt: A seller and a girl watch a great pair of scales balance exactly.
    picture: |
      street morning close
      table 50 size:0.9
      scales on:table size:1.6 focus
      merchant 86 left happy
      girl 14 pointing joyful
      weights 50 y:99
  - from: 17
    title: Remember the weary ones
    alt: Raiders lurk behind desert rocks as the old and tired trail at the back of the line.
    picture: |
      desert afternoon wind
      soldier 14 middle sly holding:spear
      soldier 30 middle sly
      rock 20 middle y:84 size:1.7
      elder 52 walking tired holding:staff focus
      girl 72 walking tired
      woman 88 old walking tired
notes: |
  2-3 | violent | A guilty man’s punishment must have a limit, for he is still your brother.
  5 | sexual | If a man dies with no son, his brother is to marry the widow and care for her.
  11-12 | violent | There is a severe punishment for a shameful attack during a fight.
echoes: |
  4 treads out the grain
  15 a perfect and just weight
questions: |
  100 | 4 | Which animal must not be muzzled while it treads out the grain? | The ox | The dog | The camel | The goat
  200 | 9 | What did a widow take off a man who refused to build up his brother’s house? | His sandal | His hat | His ring | His belt
  300 | 13 | What was an Israelite not to carry in his bag, “one heavy and one light”? | Weights | Loaves | Knives | Scrolls
  400 | 17-18 | Who attacked the faint and weary at the rear as Israel came out of Egypt? | Amalek | Moab | Edom | Midian
  500 | 15 | What did Moses promise to those who keep a perfect and just measure? | Long days in the land | Barns full of grain | Many sons | Victory in battle
puzzleWords: |
  17 Amalek | He attacked the weary at the back of the line
