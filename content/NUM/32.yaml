title: Reuben and Gad make a promise
story: At the edge of the Jordan
intro: The promised land is just across the river. But two tribes look at the green grass on this side and have an idea.
talk: Reuben and Gad promised not to settle down until their brothers had homes too. When you finish first, how can you help the others?

speeches: |
  3 Ataroth, Dibon | eastern-tribes as Reuben and Gad | hopefully
  5 If we have | eastern-tribes as Reuben and Gad | politely
  6 Shall your brothers | moses | indignant
  16 We will build | eastern-tribes as Reuben and Gad | earnestly
  20 If you will | moses | firmly
  25 Your servants | eastern-tribes as Reuben and Gad | agreeing
  29 If the children | moses
  31 As | eastern-tribes as Reuben and Gad | promising

scenes:
  - from: 1
    title: A land for livestock
    event: true
    alt: Two herdsmen point to lush grass full of cows and sheep by the river, while Moses frowns.
    picture: |
      river morning wide
      cow 48 middle grazing size:1.1
      cow 70 middle left
      shepherd 8 happy size:1.25
      shepherd 23 pointing happy size:1.25 focus
      sheep 54 grazing count:4 y:98
      moses 89 left refusing size:1.3
  - from: 16
    title: We will go with our brothers
    event: true
    alt: Men of Reuben and Gad, with shields and spears, raise their hands in a promise to Moses beside the Jordan.
    picture: |
      river afternoon
      banner 10 middle waves size:1.3
      banner 36 middle tents size:1.3
      soldier 18 waving holding:spear
      soldier 46 waving holding:shield focus
      moses 84 left blessing happy
  - from: 33
    title: Sheepfolds and cities
    event: true
    alt: Families stack stones to build a round sheepfold and a town wall, while children play with lambs.
    picture: |
      hills noon
      city-wall 68 back size:0.95
      sheepfold 58 middle focus
      man 13 carrying holding:stone happy
      woman 88 left offering holding:stone happy
      girl 40 kneeling joyful y:97
      lamb 58 left y:97

echoes: |
  1 a place for livestock
  16 for our little ones
  24 folds for your sheep

questions: |
  100 | 1 | What did the tribes of Reuben and Gad have a great many of? | Livestock | Ships | Chariots | Books
  200 | 16 | What did Reuben and Gad say they would build for their animals? | Sheepfolds | Towers | Bridges | Boats
  300 | 17 | What did Reuben and Gad promise Moses they would do for the other tribes? | Go armed before them | Send them silver | Bake their bread | Carry their tents
  400 | 23 | Moses warned Reuben and Gad, “Be sure your sin will…” what? | Find you out | Weigh you down | Lead you home | Make you poor
  500 | 40 | To whom did Moses give Gilead? | Machir | Nobah | Caleb | Hobab

quotations: |
  6 Shall your brothers go to war while you sit here

puzzleWords: |
  1 Gilead | Good grazing land east of the Jordan
  1 Reuben | This tribe asked for land together with Gad
