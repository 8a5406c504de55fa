title: Seven years for Rachel
story: Jacob and Laban
intro: After a long walk east, Jacob comes to a well in a field. He is about to meet his uncle’s family, and his uncle knows some tricks too.
talk: Seven years of work felt like a few days to Jacob because of love. What job feels easier when you do it for someone you love?

speeches: |
  4 My relatives | jacob | friendly
  4 We are from | shepherds-of-haran
  5 Do you | jacob | hopefully
  5 We know | shepherds-of-haran | nodding
  6 Is it well | jacob
  6 It is well | shepherds-of-haran | pointing
  7 Behold, it | jacob | a little bossy
  8 We can’t | shepherds-of-haran | explaining
  14 Surely you | laban | warmly
  15 Because you | laban | making a deal
  18 I will serve | jacob | eagerly
  19 It is better | laban | pleased
  21 Give me | jacob
  25 What is | jacob | shocked
  26 It is not | laban | with a shrug
  32 Because the | leah | hopefully
  33 Because the | leah | softly
  34 Now this | leah | longing
  35 This time | leah | joyfully

scenes:
  - from: 1
    title: The stone on the well
    event: true
    alt: Jacob rolls a huge round stone off a well as Rachel arrives with her sheep.
    picture: |
      pasture noon
      well 50 middle size:0.95
      jacob 14 wrestling happy
      well-stone 40 size:0.95 focus
      rachel 84 left walking happy holding:crook
      sheep 68 left y:99 size:0.8
      lamb 92 left y:100
  - from: 13
    title: Only a few days
    event: true
    alt: Jacob happily carries a lamb among Laban’s flock as Rachel waves, with seven suns across the sky.
    picture: |
      pasture
      ornate-sun 9 y:30 size:0.32
      ornate-sun 20 y:18 size:0.32
      ornate-sun 34 y:11 size:0.32
      ornate-sun 50 y:8 size:0.32
      ornate-sun 66 y:11 size:0.32
      ornate-sun 80 y:18 size:0.32
      ornate-sun 91 y:30 size:0.32
      sheep 50 back count:7
      jacob 34 cradling joyful holding:lamb size:1.1 focus
      rachel 78 middle left waving
      sheep 62 grazing y:98
      lamb 12
  - from: 21
    title: It was Leah!
    event: true
    alt: Under the wedding canopy, a shocked Jacob sees that his bride in white is Leah, while Laban shrugs.
    picture: |
      camp dawn
      canopy 50 middle size:1.3
      jacob 17 shielding amazed size:1.1 y:96
      leah 50 left bridal standing worried holding:flowers size:1.1 y:96 focus
      laban 83 left shrugging sly y:96
      flower-garlands
  - from: 31
    title: Leah’s four boys
    event: true
    alt: Leah holds baby Judah in a beam of light, with three little boys playing around her.
    picture: |
      pasture afternoon
      tent 76 back
      light-beam 48
      leah 48 cradling joyful size:1.15 focus
      reuben 14 child dancing
      simeon 72 child left waving
      levi 88 child left sitting happy size:0.9

notes: |
  21-23 | sexual | When the seven years are over, Laban makes a wedding feast, but that evening he brings Jacob the wrong bride.

echoes: |
  6 It is well
  20 seven years for Rachel
  25 it was Leah
  35 I will praise the LORD

questions: |
  100 | 9 | Which animals was Rachel bringing to the well when Jacob first saw her? | Sheep | Camels | Geese | Cows
  200 | 10 | What did Jacob roll away from the mouth of the well? | A stone | A log | A barrel | A wagon
  300 | 18 | How many years did Jacob first offer to work so that he could marry Rachel? | Seven | Three | Ten | Twelve
  400 | 25 | Whom did Laban trick Jacob into marrying? | Leah | Zilpah | Bilhah | Dinah
  500 | 35 | Which son was born when his mother said, “This time I will praise the LORD”? | Judah | Reuben | Simeon | Levi

quotations: |
  35 This time I will praise the LORD
  26 It is not done so ... before the firstborn

puzzleWords: |
  6 Rachel | The shepherd girl whom Jacob loved
  16 Leah | Laban’s older daughter
