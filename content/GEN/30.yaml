title: Babies and speckled goats
story: Jacob and Laban
intro: Leah has four sons, and her sister Rachel has none. Jacob’s family is about to grow much bigger, and so is his flock.
talk: Rachel and Leah each wanted what the other had. What can you thank God for when you start to feel jealous?

speeches: |
  1 Give me | rachel | desperate
  2 Am I | jacob | angrily
  3 Behold, my | rachel
  6 God has | rachel | thankful
  8 I have wrestled | rachel | proudly
  11 How fortunate | leah | delighted
  13 Happy am | leah | beaming
  14 Please give | rachel | asking nicely
  15 Is it | leah | hurt
  15 Therefore he | rachel
  16 You must | leah
  18 God has | leah
  20 God has | leah | hopefully
  23 God has | rachel | overjoyed
  24 May the | rachel | praying
  25 Send me | jacob | homesick
  27 If now | laban | coaxing
  28 Appoint me | laban
  29 You know | jacob | firmly
  31 What shall | laban | carefully
  31 You shall | jacob | making a deal
  34 Behold, let | laban | slyly

scenes:
  - from: 1
    title: A tent full of babies
    event: true
    alt: Four new babies lie in a row of cradles, with Rachel at one end and Leah at the other.
    picture: |
      tent-interior
      rachel 14 middle welcoming size:1.2
      leah 86 middle left praising size:1.2
      cradle 14 focus
      dan on:cradle baby
      cradle 38
      naphtali on:cradle baby happy
      cradle 62
      gad on:cradle baby crying
      cradle 86
      asher on:cradle baby joyful
  - from: 14
    title: Reuben finds mandrakes
    event: true
    alt: In a wheat field, little Reuben brings a big flowering mandrake to Leah while Rachel asks for some.
    picture: |
      field noon
      reuben 15 child offering joyful size:1.3
      mandrake 33 flying y:66 size:1.05 rotate:24 focus
      leah 62 left kneeling happy
      rachel 87 left speaking worried
  - from: 22
    title: God remembers Rachel
    event: true
    alt: Rachel holds baby Joseph in golden light while Jacob points out the road home to Laban.
    picture: |
      road close
      glow 28 back size:2 y:88
      rachel 28 cradling joyful focus
      laban 62 middle shrugging size:0.8
      jacob 82 middle pointing size:0.8
  - from: 31
    title: Streaked, speckled and spotted
    event: true
    alt: Jacob sets striped sticks by a water trough, with spotted goats and black sheep all around.
    picture: |
      pasture
      goat 60 back speckled count:5
      jacob 14 offering sly
      peeled-rods 48 y:82 focus
      trough 48 y:86
      sheep 82 middle left dark
      goat 80 left speckled y:97
      lamb 36 streaked y:100
      lamb 56 left dark y:100

notes: |
  3-4 | sexual | Rachel gives her servant Bilhah to Jacob as a wife, hoping to raise Bilhah’s children as her own.
  15-16 | sexual | The sisters argue and then make a trade, so Rachel gets the mandrakes and Jacob stays with Leah.

echoes: |
  13 Happy am I
  17 God listened to Leah
  22 God remembered Rachel
  39 streaked, speckled, and spotted

questions: |
  100 | 24 | What did Rachel name her first baby boy? | Joseph | Moses | Noah | Isaac
  200 | 32 | Which goats did Jacob ask Laban to give him as his pay? | The spotted and speckled | The biggest and strongest | The youngest and smallest | The pure white
  300 | 21 | What was the name of Leah’s daughter? | Dinah | Miriam | Tamar | Naamah
  400 | 14 | What did Reuben find in the field at wheat harvest? | Mandrakes | Mushrooms | Melons | Pomegranates
  500 | 37 | From which trees did Jacob take the rods that he peeled? | Poplar, almond and plane | Oak, cedar and palm | Fig, olive and willow | Acacia, myrtle and pine

quotations: |
  13 Happy am I ... call me happy
  24 May the LORD add another son to me

puzzleWords: |
  13 Asher | Leah said “Happy am I” when he was born
  20 Zebulun | Leah’s sixth son
