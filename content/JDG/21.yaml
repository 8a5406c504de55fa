title: One tribe is missing
story: No king in Israel
intro: The war is over, and nobody feels like a winner. Only six hundred men of Benjamin are left, hiding at a rock in the wilderness.
talk: The tribes missed their brother Benjamin, even after fighting him. How do you make peace after a quarrel in your family?

speeches: |
  1 None of | israelites | swearing an oath
  3 O LORD | israelites | weeping
  5 Who is | israelites | looking around
  5 He shall | israelites | grimly
  6 There is | israelites | grieving
  8 What one | israelites
  10 Go and | israelites
  16 How shall | elders-at-shiloh | troubled
  17 There must | elders-at-shiloh | thinking hard
  19 Behold, there | elders-at-shiloh | in low voices
  20 Go and | elders-at-shiloh

scenes:
  - from: 1
    title: An empty place among the twelve
    alt: Eleven lamps burn and one has gone out, and the people weep beside them.
    picture: |
      hills dusk
      tribal-lamps 50 size:1.15 y:96 focus
      man 14 middle weeping
      woman 86 middle left weeping
      crowd 50 back families weeping y:64
  - from: 13
    title: Peace at the rock
    alt: A messenger holds out a leafy branch to a man of Benjamin at the rock of Rimmon, as a dove flies over.
    picture: |
      wilderness dawn
      flat-topped-cliff 80 middle
      servant 22 offering happy holding:branch focus
      soldier 64 left kneeling amazed
      dove 44 y:26 size:1.4
  - from: 19
    title: The feast at Shiloh
    alt: Young women dance with tambourines among the vineyards near God’s tent.
    picture: |
      vineyard afternoon
      tabernacle 50 far size:1.2
      woman 20 youth dancing holding:tambourine
      woman 50 youth dancing focus
      woman 80 youth left dancing holding:tambourine
  - from: 24
    title: No king in Israel
    alt: An empty throne stands in the road while people walk off in different directions.
    picture: |
      road sunset
      throne 50 size:1.15 focus
      crown on:throne
      man 13 left walking holding:bundle
      woman 88 balancing
      man 74 back walking
      elder 28 back left walking

notes: |
  10-12 | violent | Israel’s soldiers destroy the town of Jabesh Gilead and bring four hundred young women to the camp.
  20-23 | sexual | The men of Benjamin are told to carry off young women of Shiloh as wives, a wrong added to the others, and they go home to rebuild.

echoes: |
  4 the people rose early
  13 peace to them
  19 from year to year

questions: |
  100 | 2 | What did the people do at Bethel when they saw that one tribe was nearly gone? | They wept | They cheered | They danced | They slept
  200 | 25 | The book of Judges ends by saying that Israel had no what? | King | Water | Bread | Land
  300 | 6 | For which brother tribe did Israel grieve at the end of Judges? | Benjamin | Simeon | Reuben | Naphtali
  400 | 13 | What did Israel proclaim to the men hiding at the rock of Rimmon? | Peace | War | A fast | A tax
  500 | 8 | From which town had no one come to Israel’s assembly at Mizpah? | Jabesh Gilead | Kiriath Jearim | Beth Shemesh | Kadesh Barnea

quotations: |
  6 There is one tribe cut off from Israel today

puzzleWords: |
  19 Shiloh | A feast of the LORD was held here every year
  6 Benjamin | The tribe that was almost lost
