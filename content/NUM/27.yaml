title: Five sisters speak up
story: A new generation
intro: The land will be shared out from fathers to sons. But what about a family that has only daughters?
talk: Five sisters saw something unfair and asked politely, and God said they were right. What is a good way to speak up when something is unfair?

speeches: |
  3 Our father died | daughters-of-zelophehad | bravely
  7 The daughters of | god | approving
  12 Go up into | god | gently
  16 Let | moses | praying
  18 Take Joshua | god | reassuring

scenes:
  - from: 1
    title: The daughters of Zelophehad
    event: true
    alt: Five sisters stand bravely before Moses and Eleazar at the door of the Tent, the eldest speaking.
    picture: |
      tabernacle-court morning wide
      tirzah 7 youth size:1.1
      milcah-daughter-of-zelophehad 18 size:1.2
      hoglah 30 size:1.2
      noah-daughter-of-zelophehad 42 size:1.2
      mahlah 55 speaking size:1.25 focus
      question-bubble 60 y:42
      moses 78 left thinking size:1.25
      eleazar 92 left vestments size:1.2
  - from: 12
    title: Sheep need a shepherd
    alt: Old Moses prays on a mountainside above a flock of scattered sheep with no shepherd.
    picture: |
      summit afternoon
      light 25
      moses 22 praying worried size:1.15 focus
      sheep 56 left size:0.8 y:97
      sheep 85 size:0.8 y:94
      lamb 52 middle y:76
      sheep 76 middle left size:0.8 y:77
  - from: 18
    title: Joshua is chosen
    event: true
    alt: Moses lays his hands on kneeling Joshua while Eleazar and the people watch.
    picture: |
      camp morning close
      crowd 62 back families many left happy
      joshua 50 left praying size:0.82 y:96 focus
      moses 26 blessing happy size:1.05
      eleazar 86 left vestments happy size:0.9

echoes: |
  7 speak right
  12 see the land
  18 Take Joshua

questions: |
  100 | 18 | Whom did God choose to lead Israel after Moses? | Joshua | Korah | Balaam | Hobab
  200 | 17 | Moses prayed that Israel would not be like sheep without what? | A shepherd | A fence | Wool | Grass
  300 | 7 | What did God say about the request of Zelophehad’s daughters? | They speak right | They ask too much | They must wait | They should leave
  400 | 23 | What did Moses do to commission Israel’s next leader? | Laid his hands on him | Put a crown on him | Gave him a sword | Poured oil on him
  500 | 12 | After answering Zelophehad’s daughters, which mountain did God tell Moses to climb? | Abarim | Gerizim | Carmel | Tabor

quotations: |
  4 Why should the name of our father ... no son

puzzleWords: |
  1 Tirzah | The last named of Zelophehad’s five daughters
  18 Joshua | Moses laid his hands on him
