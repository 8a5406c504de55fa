title: Six tribes, and Joshua last
story: A home for every tribe
intro: At Shiloh the lots are drawn one after another. Hold up six fingers, and fold one down each time a tribe gets its home. Then see who is left.
talk: Joshua was the leader, but he took his share last. When could you let everyone else go first?

scenes:
  - from: 1
    title: Simeon’s wells
    alt: A girl draws water for her sheep at the well of Beersheba, where Simeon’s banner flies beside Judah’s.
  - from: 10
    title: Zebulun and Issachar by Mount Tabor
    alt: Round Mount Tabor rises between Zebulun’s ship banner and Issachar’s donkey banner, with a donkey in the grain.
  - from: 24
    title: Asher by the sea
    alt: A woman gathers olives under Asher’s tree banner, with the city of Tyre and a ship behind her.
  - from: 32
    title: Naphtali’s oak and lake
    alt: A deer stands under a great oak beside the lake of Chinnereth and Naphtali’s banner.
  - from: 40
    title: Dan moves north
    alt: A family with a loaded cart follows Dan’s serpent banner away from the coast.
  - from: 49
    title: A home for Joshua
    event: true
    alt: Old Joshua happily builds his own house in the hills, and a child brings him bricks.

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
