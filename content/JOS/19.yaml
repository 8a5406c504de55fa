title: Six tribes, and Joshua last
story: A home for every tribe
intro: At Shiloh the lots are drawn one after another. Hold up six fingers, and fold one down each time a tribe gets its home. Then see who is left.
talk: Joshua was the leader, but he took his share last. When could you let everyone else go first?

scenes:
  - from: 1
    title: Simeon’s wells
    alt: A girl draws water for her sheep at the well of Beersheba, where Simeon’s banner flies beside Judah’s.
    picture: |
      desert morning
      banner 14 middle tower size:1.2
      banner 86 middle lion
      well 50 size:0.95 focus
      girl 22 pouring happy size:1.15
      sheep 82 left
  - from: 10
    title: Zebulun and Issachar by Mount Tabor
    alt: Round Mount Tabor rises between Zebulun’s ship banner and Issachar’s donkey banner, with a donkey in the grain.
    picture: |
      field morning
      mount-tabor 50 back focus
      banner 15 ship
      banner 85 donkey
      donkey 50 bare lying size:0.8
  - from: 24
    title: Asher by the sea
    alt: A woman gathers olives beside Asher’s banner, with the city of Tyre across the water.
    picture: |
      seashore morning
      city 78 far y:50 size:0.8
      olive-tree 26 size:0.9
      woman 50 left reaching happy focus
      banner 86 olive size:0.65
      olives 30 y:97
      oil 68
  - from: 32
    title: Naphtali’s oak and lake
    alt: A deer stands under a great oak beside the lake of Chinnereth and Naphtali’s banner.
    picture: |
      river dawn
      oak 30 size:0.85
      deer 52 size:1.1 focus
      banner 85 deer
  - from: 40
    title: Dan moves north
    alt: A family with a loaded ox cart follows Dan’s serpent banner along the road north.
    picture: |
      road afternoon
      banner 86 serpent
      cart 26 loaded size:0.85
      girl on:cart sitting happy
      ox 62 walking size:0.75 focus
      man 50 middle walking
  - from: 49
    title: A home for Joshua
    event: true
    alt: Old Joshua happily builds his own house in the hills, and a child brings him bricks.
    picture: |
      hills morning
      house 26 size:0.85
      joshua 62 old left striking happy holding:hammer focus
      boy 87 left offering happy holding:bricks size:1.15
      bricks 44 y:99

echoes: |
  9 in the middle
  12 toward the sunrise
  29 It ended at the sea
  51 So they finished

questions: |
  100 | 49 | Who received his own city after all the tribes had their land? | Joshua | Moses | Aaron | Noah
  200 | 33 | What kind of tree at Zaanannim marked Naphtali’s border? | An oak | A palm | A fig | A cedar
  300 | 9 | Why was Simeon’s land inside Judah’s land? | Judah’s share was too much | Simeon was afraid of the sea | Judah owed Simeon silver | Simeon had come too late
  400 | 24-29 | Which tribe’s border reached to great Sidon and the city of Tyre? | Asher | Issachar | Simeon | Benjamin
  500 | 47 | Which city did the children of Dan capture and rename after their forefather? | Leshem | Joppa | Ziklag | Shunem

puzzleWords: |
  24 Asher | The tribe that lived by the sea near Tyre
  1 Simeon | The tribe that lived inside Judah’s land
  10 Zebulun | The third lot came up for this tribe
