title: Set apart to serve
story: Priests for God’s tent
intro: Beautiful robes are not enough. God tells Moses how Aaron and his sons are to be set apart for their holy work.
talk: Israel gave God an offering every morning and every evening. What could we offer him when we wake and when we go to bed?

speeches: |
  1 This is the | god | solemnly

scenes:
  - from: 1
    title: Robes, a crown and holy oil
    alt: In the cloud, Moses is shown Aaron kneeling in his new robes under a horn of oil, beside a basket of bread.
    picture: |
      tabernacle-court morning
      mountain-vision
      aaron 56 left vestments praying size:1.15 y:90 focus
      oil-horn 45 flying y:30 rotate:50 size:1.5
      oil-stream 56 y:39 size:1.2
      basket 33 bread y:88
      moses 12 looking-up happy size:0.62 y:91
  - from: 10
    title: A bull and two rams
    alt: In the cloud, Moses is shown Aaron laying his hands on a young bull, with two rams waiting beside it.
    picture: |
      tabernacle-court noon
      mountain-vision right-ledge
      bull 58 left y:74 size:0.85 focus
      aaron 24 vestments blessing y:78 size:0.9
      ram 38 size:0.7 y:92
      ram 62 left size:0.7 y:92
      moses 88 left thinking size:0.62 y:91
  - from: 23
    title: The basket of bread
    alt: Aaron and his sons sit at the door of the holy tent, sharing a basket of bread beside a steaming pot.
    picture: |
      tabernacle-court afternoon
      aaron 18 vestments sitting happy holding:bread
      eleazar 84 left sitting happy holding:flatbread
      ithamar 68 middle left sitting happy
      stew 62 size:1.3
      basket 43 bread size:1.5 focus
  - from: 38
    title: Morning and evening
    alt: Two lambs stand on either side of the altar, one under the rising sun and one under the moon.
    picture: |
      desert dawn
      sun 16 y:20 size:0.8
      moon 86 y:20
      bronze-altar 50 middle size:1.15 focus
      smoke on:bronze-altar
      lamb 18 size:1.6
      lamb 82 left size:1.6

echoes: |
  3 into one basket
  23 one loaf of bread
  42 I will meet with you

questions: |
  100 | 4 | What was Moses to wash Aaron and his sons with? | Water | Milk | Sand | Snow
  200 | 7 | What was Moses to pour on Aaron’s head to make him a priest? | Anointing oil | Sweet honey | New wine | Fine flour
  300 | 38 | What did God tell Moses at Sinai to offer on the altar every single day? | Two lambs | Seven doves | Three goats | Twelve loaves
  400 | 35 | For how many days did God say Aaron and his sons must be consecrated? | Seven | Three | Twelve | Forty
  500 | 31 | What was Moses to do with the meat of the ram of consecration? | Boil it in a holy place | Roast it outside the camp | Bake it with bitter herbs | Dry it under the sun

quotations: |
  45 I will dwell among the children of Israel

puzzleWords: |
  5 Aaron | The priest who wore a turban and a holy crown
