title: The commander of the LORD’s army
story: Jericho and Ai
intro: After forty years, Israel is camping in the promised land at last. Before they go to Jericho, God has them stop and get ready.
talk: Joshua bowed down and took off his sandals because the place was holy. How do we show with our bodies that a place is holy?

speeches: |
  2 Make flint | god
  9 Today I | god | graciously
  13 Are you | joshua | challenging him
  14 No; but | commander-of-the-lords-army | with majesty
  14 What does | joshua | in awe
  15 Take off | commander-of-the-lords-army | solemnly

scenes:
  - from: 1
    title: The kings lose heart
    event: true
    alt: In their hall two kings of Canaan tremble as a messenger tells how the river dried up.
    picture: |
      hall afternoon
      king 60 left shielding focus
      adoni-zedek 85 left afraid shrugging
      servant 16 kneeling afraid
      dream 38 size:0.8
      river-wave in:dream
      jordan-ark-bearers in:dream
  - from: 10
    title: The first meal in the land
    event: true
    alt: At evening a family at Gilgal shares flat bread, grain and fruit beside an empty manna basket.
    picture: |
      camp sunset
      table 50 size:1.2 focus
      flatbread 41 on:table
      grapes 58 on:table
      man 15 offering joyful holding:sheaf
      girl 82 left praising
      basket 70 empty y:98
      woman 88 middle left happy holding:figs
  - from: 13
    title: Holy ground
    event: true
    alt: Near Jericho, Joshua kneels beside his sandals before a shining commander with a drawn sword.
    picture: |
      wilderness dusk
      walled-jericho 24 far size:0.42
      glow 70 size:1.6
      angel 70 left raising holding:sword size:1.2 focus
      joshua 24 kneeling amazed
      sandals 46

notes: |
  2-5 | bodily | The men and boys who were born in the wilderness receive the sign of God’s covenant with Abraham.
  7-8 | bodily | After receiving the sign of the covenant, they all rest in the camp.

echoes: |
  6 milk and honey
  10 They kept the Passover
  15 Take off your sandals

questions: |
  100 | 15 | What was Joshua told to take off because the place was holy? | His sandals | His helmet | His cloak | His belt
  200 | 13 | What was in the hand of the man whom Joshua met near Jericho? | A sword | A trumpet | A scroll | A torch
  300 | 12 | Which food stopped coming once Israel ate the produce of Canaan? | Manna | Quail | Honey | Figs
  400 | 10 | Which feast did Israel keep on the plains of Jericho? | Passover | Booths | Weeks | Trumpets
  500 | 9 | What did God say he had rolled away from Israel at Gilgal? | The reproach of Egypt | The waters of Jordan | The fear of Canaan | The curse of Balaam

quotations: |
  13 Are you for us ... our enemies

puzzleWords: |
  13 Jericho | Joshua met a heavenly commander near this city
  12 Canaan | The land whose fruit Israel ate at last
