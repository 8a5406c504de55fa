title: Othniel, Ehud and Shamgar
story: The first judges
intro: Israel keeps forgetting God, falling into trouble and crying for help. God keeps answering. Meet the first three rescuers, who are called judges.
talk: God used Ehud’s left hand and Shamgar’s farm tool. What is something special about you that God could use?

speeches: |
  19 I have | ehud | mysteriously
  19 Keep silence | eglon | grandly
  20 I have | ehud | slowly
  24 Surely he | servants-of-eglon | embarrassed
  28 Follow me | ehud | calling out

scenes:
  - from: 1
    title: Othniel, the first judge
    event: true
    alt: Light falls on Othniel as he lifts his shield to protect a praying family.
    picture: |
      hills storm
      light-beam 62
      othniel 62 raising holding:shield size:1.1 focus
      woman 14 praying
      boy 34 praying
  - from: 12
    title: A secret message for the king
    event: true
    alt: Ehud brings a chest of tribute to big, round King Eglon on his throne.
    picture: |
      hall noon
      throne 72 left size:1.2
      eglon on:throne left happy
      ehud 18 speaking sly focus
      chest 42 open
      fan 93 middle
  - from: 23
    title: The locked doors
    event: true
    alt: Two puzzled servants wait outside the locked doors with a great big key.
    picture: |
      hall afternoon
      doorway 50 closed size:0.95
      servant 16 shrugging
      young-attendant 86 left offering worried size:1.1
      key 64 flying y:64 size:2 color:gold rotate:-75 focus
  - from: 26
    title: A trumpet and an ox goad
    event: true
    alt: Ehud blows a horn in the hills, and Shamgar stands ready with his ox and goad.
    picture: |
      hills dawn
      ehud 20 blowing size:1.15 focus
      crowd 46 far soldiers several left running
      ox 60 left size:0.75
      shamgar 87 left stern holding:goad

notes: |
  21-22 | violent | Ehud kills King Eglon with his hidden sword.

echoes: |
  11 The land had rest
  19 a secret message
  28 Follow me

questions: |
  100 | 27 | What did Ehud blow to call Israel together? | A trumpet | A whistle | A flute | A seashell
  200 | 15 | What was special about the judge Ehud? | He was left-handed | He was very tall | He had long hair | He was a fast runner
  300 | 31 | What did Shamgar use to save Israel from the Philistines? | An ox goad | A jawbone | A sling | A tent peg
  400 | 17 | To which king of Moab did Ehud bring tribute? | Eglon | Balak | Jabin | Sihon
  500 | 30 | How long did the land have rest after Ehud defeated Moab? | Eighty years | Forty years | Twenty years | Eighteen years

quotations: |
  19 I have a secret message for you, O king

puzzleWords: |
  15 Ehud | The left-handed judge
  9 Othniel | The very first judge
  31 Shamgar | He saved Israel with an ox goad
