title: Robes for glory and beauty
story: Priests for God’s tent
intro: God’s tent will need priests to serve in it. God tells Moses whom he has chosen, and what they will wear.
talk: Aaron carried the names of the tribes over his heart when he went to pray. Whose names would you like to carry to God tonight?

speeches: |
  1 Bring Aaron | god | with delight

scenes:
  - from: 1
    title: Aaron and his four sons
    alt: Aaron stands in splendid blue and gold robes between his four sons in white.
    picture: |
      mountain-foot morning
      glow 50
      nadab 10 size:0.85 happy
      abihu 27 size:0.85 happy
      eleazar 73 left size:0.85 happy
      ithamar 90 left size:0.85 happy
      aaron 50 vestments happy size:1.25 focus
  - from: 15
    title: Twelve shining stones
    alt: In the cloud, Moses is shown the square breastplate on its golden chains, sparkling with four rows of jewels.
    picture: |
      heavens noon
      mountain-vision
      glow 54
      breastplate 54 size:4.2 y:80 focus
      moses 12 praising amazed size:0.62 y:91
  - from: 31
    title: A bell and a pomegranate
    alt: In the cloud, Moses is shown the high priest’s blue robe, with golden bells and pomegranates all around its hem.
    picture: |
      heavens dawn
      mountain-vision right-ledge
      priest-robe 50 size:1.9 y:69 focus
      bell 38 size:1.6 y:92
      pomegranate 59 size:1.5 y:92
      moses 88 left speaking happy size:0.62 y:91

echoes: |
  2 for glory and for beauty
  29 on his heart
  34 a golden bell

questions: |
  100 | 33 | What golden things were to hang on the hem of Aaron’s robe? | Bells | Keys | Spoons | Stars
  200 | 31 | What color did God choose for the high priest’s robe? | Blue | Green | Black | Yellow
  300 | 21 | How many stones were to be set in Aaron’s breastplate? | Twelve | Seven | Ten | Three
  400 | 36 | Which words were to be engraved on the gold plate for Aaron’s forehead? | Holy to the LORD | Chosen of God | Servant of Israel | Light and truth
  500 | 9-12 | Which stones was Aaron to wear on his shoulders? | Onyx | Jasper | Topaz | Amethyst

puzzleWords: |
  1 Nadab | Aaron’s son, named first of the four
  1 Ithamar | Aaron’s son, named last of the four
