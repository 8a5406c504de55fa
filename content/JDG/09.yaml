title: The bramble king
story: Abimelech and Jephthah
intro: Gideon refused to be king. Now he has died, and one of his sons wants the crown so badly that he will do anything for it.
talk: The olive, the fig and the vine would rather give good things than be the boss. What makes someone a good leader?

speeches: |
  2 Please speak | abimelech-son-of-gideon | slyly
  3 He is | men-of-shechem | agreeing
  7 Listen to | jotham | calling from the mountain
  28 Who is | gaal | boasting
  29 Increase your | gaal | daring him
  31 Behold, Gaal | zebul | secretly
  36 Behold, people | gaal | uneasy
  36 You see | zebul | smoothly
  37 Behold, people | gaal | alarmed
  38 Now where | zebul | mocking
  48 What you | abimelech-son-of-gideon | barking orders
  54 Draw your ... woman killed him | abimelech-son-of-gideon | gasping
  54 His young man ... he died | narrator

scenes:
  - from: 1
    title: Abimelech grabs a crown
    event: true
    alt: By the oak and pillar of Shechem, Abimelech wears a crown and waves a scepter, with silver at his feet.
    picture: |
      hills sunset
      oak 76 middle
      standing-stone 82
      abimelech-son-of-gideon 34 raising sly holding:scepter size:1.2 focus
      coins 62 count:4
      money-bag 10 size:1.4
  - from: 7
    title: The trees choose a king
    event: true
    alt: A prickly bramble wears a crown, while the olive tree, fig tree and vine look on and Jotham tells the tale.
    picture: |
      hills morning
      olive-tree 22 middle size:0.8
      fig-tree 56 back size:1.4
      vine 84 middle size:0.9
      thornbush 58 size:1.4 y:97 focus
      crown 58 y:69 size:1.7
      jotham 12 pointing
  - from: 22
    title: Gaal’s big boast
    event: true
    alt: At the grape harvest Gaal lifts his cup and boasts, while Zebul scowls.
    picture: |
      vineyard afternoon
      winepress 50 middle grapes size:0.8
      gaal 24 raising joyful holding:cup focus
      zebul 84 left thinking angry
  - from: 34
    title: Only shadows?
    event: true
    alt: At dawn Gaal points to soldiers coming down from the hills, and Zebul shrugs.
    picture: |
      hills dawn
      crowd 66 far soldiers several left walking y:50
      crowd 88 far soldiers several left walking y:54
      crowd 80 back soldiers several left walking
      gate 10 middle size:0.7
      gaal 44 pointing afraid focus
      zebul 17 shrugging sly
  - from: 42
    title: Branches from Mount Zalmon
    alt: Grim Abimelech and his men cut branches in the forest and carry them off.
    picture: |
      forest dusk
      abimelech-son-of-gideon 62 carrying stern holding:firewood focus
      soldier 30 balancing holding:firewood
      axe 86
      branch 10
  - from: 50
    title: The tower of Thebez
    alt: A woman holds a millstone at the top of a strong tower, and Abimelech looks up from below.
    picture: |
      hills afternoon wide
      village 20 back
      tower 64 size:0.85 y:97 focus
      woman 62 middle left offering stern holding:millstone y:54 size:1.7
      abimelech-son-of-gideon 30 looking-up afraid holding:torch size:1.3

notes: |
  5 | violent | Abimelech kills his brothers, but Jotham, the youngest, hides and is safe.
  49 | violent | Abimelech burns the stronghold, and the people inside lose their lives.
  53-54 | violent | A woman drops a millstone from the tower, and Abimelech dies.

echoes: |
  8 Reign over us
  11 my good fruit
  13 wave back and forth
  36 the tops of the mountains

questions: |
  100 | 8 | In Jotham’s story, what did the trees want to have? | A king | A gardener | A pond | A fence
  200 | 11 | In Jotham’s story, which tree would not leave its sweetness and good fruit? | The fig | The oak | The cedar | The palm
  300 | 15 | In Jotham’s story, which plant said, “Come and take refuge in my shade”? | The bramble | The olive | The vine | The cypress
  400 | 36 | What did Zebul tell Gaal that the approaching soldiers were? | Shadows of the mountains | Flocks of wild goats | Trees in the wind | Clouds of desert dust
  500 | 7 | From which mountain did Jotham call to the men of Shechem? | Gerizim | Ebal | Zalmon | Tabor

quotations: |
  8 The trees set out ... over themselves
  36 You see the shadows ... were men

puzzleWords: |
  7 Jotham | He told the story of the trees
  1 Shechem | The city that made Abimelech king
