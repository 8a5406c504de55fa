title: A king who forgot Joseph
story: Young Moses
intro: Jacob’s family came to Egypt as honored guests. Many years have passed, and the family has become a great people.
talk: Shiphrah and Puah obeyed God even when a king told them not to. When does it take courage to do the right thing?

speeches: |
  9 Behold, the people | pharaoh-of-oppression | scheming
  16 When you perform | pharaoh-of-oppression | coldly
  18 Why have you | pharaoh-of-oppression | angrily
  19 Because the Hebrew | hebrew-midwives | bravely
  22 You shall cast | pharaoh-of-oppression | harshly

scenes:
  - from: 1
    title: A family fills the land
    event: true
    alt: Hebrew parents with babies and many children crowd happily beside the Nile, with pyramids behind them.
    picture: |
      nile morning
      crowd 25 back many waving
      crowd 76 back many waving left
      woman 36 cradling focus
      man 14 cradling
      boy 52 dancing
      girl 66 waving
      woman 85 cradling left
  - from: 8
    title: Bricks and mortar
    event: true
    alt: Weary Hebrew slaves carry bricks up to a half-built city wall while an Egyptian taskmaster points.
    picture: |
      brickfield noon
      poor-man 44 left offering tired holding:bricks focus
      poor-woman 16 left balancing sad holding:bricks
      egyptian-guard 82 left pointing angry holding:whip
      bricks 62 size:1.2
  - from: 15
    title: Two brave midwives
    event: true
    alt: Shiphrah and Puah, each holding a baby safe, stand bravely before an angry Pharaoh on his throne.
    picture: |
      palace
      throne 80
      pharaoh-of-the-oppression on:throne left pointing angry
      shiphrah 38 cradling calm focus
      puah 15 cradling

notes: |
  16 | violent | The king gives the midwives a cruel order not to let the Hebrew baby boys live.
  22 | violent | Pharaoh gives all Egypt a cruel order that puts every Hebrew baby boy in danger.

echoes: |
  7 the land was filled
  17 saved the baby boys
  21 he gave them families

questions: |
  100 | 13 | Which people made the children of Israel work as slaves? | The Egyptians | The Philistines | The Moabites | The Midianites
  200 | 8 | Whom did the new king of Egypt not know? | Joseph | Noah | Abraham | Isaac
  300 | 21 | What did God give the Hebrew midwives because they feared him? | Families | Gold rings | Flocks | Vineyards
  400 | 15 | What were the names of the two Hebrew midwives? | Shiphrah and Puah | Bilhah and Zilpah | Adah and Zillah | Mahlah and Tirzah
  500 | 11 | Which storage cities did the Israelites build for Pharaoh? | Pithom and Raamses | Succoth and Etham | Memphis and Thebes | Migdol and Zoan

quotations: |
  18 Why have you ... boys alive

puzzleWords: |
  1 Egypt | The land where Israel became slaves
  15 Puah | A brave midwife who worked with Shiphrah
