title: Who may go home from battle
story: Kings, prophets and judges
intro: Israel will face armies with horses and chariots. Moses gives rules for the hard days of war, and some of them are surprising.
talk: Moses knew that fear can spread from one person to the next. Can courage spread too? Who helps you feel brave?
speeches: |
  1-4 When you go out ... | moses | bravely
  5-9 The officers shall ... | moses | calling out
  10-18 When you draw near ... | moses | gravely
  19-20 When you shall besiege ... | moses | protectively
scenes:
  - from: 1
    title: Do not let your heart faint
    alt: A priest lifts his hands over nervous soldiers as horses and chariots appear far off.
    picture: |
      desert dawn
      priest 18 blessing peaceful focus
      soldier 52 left kneeling worried holding:shield size:0.8 y:99
      soldier 82 left kneeling worried size:0.8 y:99
      iron-chariot-team 54 back left y:60 size:0.7
      iron-chariot-team 84 back left y:60 size:0.7 color:black
      light-beam 18
  - from: 5
    title: Go home to your vineyard
    alt: A young man drops his shield and runs home to his new house, his vineyard and his bride.
    picture: |
      vineyard morning
      house 76 back size:1.2
      soldier 38 youth running joyful focus
      shield 12
      bride 72 left welcoming joyful
      vine 94 size:0.7
  - from: 10
    title: First offer peace
    alt: A messenger holds up a leafy branch before a shut city gate, with a dove overhead.
    picture: |
      city-walls morning
      man 26 raising happy holding:branch size:1.1 focus
      dove 60 y:26 size:1.9
      soldier 80 middle left thinking holding:spear
  - from: 19
    title: Spare the fruit trees
    alt: An officer stops a soldier with an ax from cutting down a tree full of fruit.
    picture: |
      pasture afternoon
      city 22 far
      fruit-tree 72 size:0.95 focus
      soldier 60 left refusing stern
      soldier 14 amazed holding:axe
      basket 88 fruit y:98
notes: |
  13-14 | violent | When such a city falls, its men lose their lives, and its families and goods are taken.
  16-17 | violent | The cities of the nations of Canaan are not to be spared.
echoes: |
  3 Don’t be afraid
  5 a new house
  10 proclaim peace
  19 the tree of the field
questions: |
  100 | 1 | Why did Moses say that Israel need not fear horses and chariots? | God is with them | Their legs are fast | Their shields are big | Horses are gentle
  200 | 19-20 | Which trees were Israel’s soldiers never to cut down around a city? | Trees for food | Trees for shade | Trees with nests | Trees by a well
  300 | 10 | What was Israel to proclaim to a city before fighting against it? | Peace | A fast | A curse | Victory
  400 | 2 | Who spoke to the people first when they drew near to battle? | The priest | The king | The captain | The trumpeter
  500 | 8 | Why was a fearful man sent home from the army? | Lest his brother’s heart melt | Lest he drop his sword | Lest he join the enemy | Lest his family go hungry
puzzleWords: |
  3 Israel | The priest tells this people, “Don’t be afraid”
