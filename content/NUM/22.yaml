title: The donkey who talked
story: Balaam and Balak
intro: Israel has camped beside Moab, and Moab’s king is scared. He sends far away for a man famous for blessings and curses.
talk: Balaam was angry with his donkey when she was really saving him. Has someone ever stopped you, and it turned out to be for your good?

speeches: |
  4 Now this multitude | princes-of-moab | worried
  5 Behold, there is | balak | anxiously
  8 Lodge here | balaam | politely
  9 Who are these | god
  10 Balak the son | balaam | explaining
  12 You shall not | god | firmly
  13 Go to your | balaam | with a sigh
  14 Balaam refuses | princes-of-moab | nervously
  16 Balak the son | princes-of-moab | coaxing
  18 If Balak would | balaam | grandly
  20 If the men | god | warning
  28 What have I | donkey-of-balaam | hurt
  29 Because you have | balaam | furious
  30 Am I not | donkey-of-balaam | patiently
  30 No | balaam | sheepishly
  32 Why have you | angel-of-the-lord | sternly
  34 I have sinned | balaam | trembling
  35 Go with the | angel-of-the-lord | firmly
  37 Didn’t I | balak | offended
  38 Behold, I have | balaam

scenes:
  - from: 1
    title: A frightened king
    event: true
    alt: King Balak looks down in fright from behind a wall at a plain covered with Israel’s tents.
    picture: |
      desert sunset
      tent-plain
      tower 5 middle
      balak 28 shielding size:1.1 focus
      stone-wall 22 y:99
  - from: 7
    title: Silver and gold for Balaam
    event: true
    alt: At night, princes of Moab with camels offer a chest of treasure at Balaam’s door.
    picture: |
      street night
      camel 16 middle loaded
      moabite-prince 24 offering holding:money-bag happy
      glow 56
      chest 56 open size:1.6 focus
      balaam 85 left thinking
  - from: 21
    title: The donkey sees an angel
    event: true
    alt: Between vineyard walls, Balaam’s donkey shies from a shining angel with a sword, while Balaam on her back sees nothing.
    picture: |
      hills morning
      vineyard-lane
      glow 74 size:0.6
      donkey 27 saddled walking rotate:-10 focus
      balaam on:donkey riding angry
      angel-of-judges 74 left holding:sword stern size:1.15
  - from: 28
    title: The donkey speaks
    event: true
    alt: The donkey lies down and talks, and astonished Balaam falls to his knees before the angel.
    picture: |
      vineyard afternoon
      glow 80 middle
      angel-of-judges 82 middle left holding:sword size:1.15 y:76
      donkey 26 lying speaking size:1.05 focus
      question-bubble 42 y:40
      balaam 64 left kneeling amazed y:98 size:0.95
  - from: 36
    title: Balak meets Balaam
    event: true
    alt: An impatient King Balak meets Balaam and his donkey at a city gate.
    picture: |
      city-gate noon
      donkey 18 walking size:0.8
      balaam 48 shrugging
      balak 83 left refusing angry focus

echoes: |
  12 they are blessed
  18 silver and gold
  30 Am I not your donkey

questions: |
  100 | 28 | Which animal spoke to Balaam? | His donkey | His camel | His dog | His goat
  200 | 23 | Who stood in Balaam’s road with a sword? | The LORD’s angel | The king of Edom | A robber | Joshua
  300 | 6 | What did King Balak want Balaam to do to Israel? | Curse them | Feed them | Count them | Guide them
  400 | 25 | Which part of Balaam was crushed against the vineyard wall? | His foot | His hand | His shoulder | His knee
  500 | 5 | To which town by the River did Balak send for Balaam? | Pethor | Haran | Heshbon | Nineveh

quotations: |
  28 What have I done to you ... three times
  38 The word that God puts in my mouth, that shall I speak

puzzleWords: |
  5 Balaam | His donkey talked to him
  2 Balak | The frightened king of Moab
