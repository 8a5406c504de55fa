title: God has made me laugh
story: Abraham and Isaac
intro: Abraham and Sarah have waited twenty-five years for God’s promise. Now the set time has come.
talk: God heard Ishmael in the desert and showed Hagar a well. Who is thirsty, hungry or sad today, and how could we help them?

speeches: |
  6 God has | sarah | laughing for joy
  7 Who would | sarah | amazed
  10 Cast out | sarah | sharply
  12 Don’t let | god | comforting
  16 Don’t let | hagar | weeping
  17 What troubles | angel-of-the-lord as Angel of God | tenderly
  22 God is with | abimelech-of-abraham+phicol | with respect
  24 I will swear | abraham | firmly
  26 I don’t know | abimelech-of-abraham | surprised
  29 What do | abimelech-of-abraham | curious
  30 You shall | abraham

scenes:
  - from: 1
    title: Isaac is born
    event: true
    alt: Old Sarah laughs with baby Isaac in her arms while Abraham cheers under garlands of flowers.
    picture: |
      camp close
      sarah 33 cradling joyful focus
      abraham 73 left praising
      cakes 52 y:98
      flower-garlands
  - from: 9
    title: Bread and water for the road
    event: true
    alt: At dawn, a sad Abraham watches Hagar and Ishmael walk into the desert with bread and a skin of water.
    picture: |
      desert dawn
      tent 8 back
      abraham 20 middle waving sad
      hagar 56 carrying sad holding:waterskin focus
      ishmael 80 walking sad holding:bread
  - from: 15
    title: A well in the desert
    event: true
    alt: Thirsty Ishmael rests under a shrub while an angel in the sky shows Hagar a well of water.
    picture: |
      desert drought
      angel 52 flying pointing happy y:26 size:0.7 rotate:24
      glow 82 middle
      well 82 middle size:0.8
      bush 18 size:1.5 y:86
      ishmael 20 sitting tired color:cream y:95
      hagar 55 kneeling amazed focus
  - from: 22
    title: Seven lambs
    event: true
    alt: Seven little lambs stand in a row by a well, between Abraham and King Abimelech.
    picture: |
      well afternoon
      abraham 14 middle speaking happy size:1.15
      abimelech 86 middle left shrugging amazed size:1.15
      lamb 9 size:0.75
      lamb 23 size:0.75
      lamb 36 size:0.75
      lamb 50 size:0.95 focus y:95
      lamb 64 size:0.75
      lamb 78 size:0.75
      lamb 91 size:0.75

echoes: |
  6 laugh with me
  14 early in the morning
  17 Don’t be afraid
  22 God is with you

questions: |
  100 | 3 | What was the name of the baby born to Abraham and Sarah? | Isaac | Jacob | Moses | Joseph
  200 | 19 | What did Hagar see when God opened her eyes in the wilderness? | A well of water | A basket of bread | A line of camels | A city gate
  300 | 5 | How old was Abraham when Sarah’s son was born? | One hundred | Seventy-five | Eighty-six | One hundred twenty
  400 | 20 | What did Hagar’s son become when he grew up in the wilderness? | An archer | A potter | A fisherman | A harp player
  500 | 33 | What kind of tree did Abraham plant in Beersheba? | A tamarisk | An oak | An almond | A palm

quotations: |
  6 God has made me laugh ... with me

puzzleWords: |
  3 Isaac | The baby who made Sarah laugh for joy
  31 Beersheba | Where Abraham gave seven lambs at a well
