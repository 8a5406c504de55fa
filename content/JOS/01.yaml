title: Be strong and courageous
story: Crossing the Jordan
intro: Moses has died, and Israel is camped beside the Jordan River. The promised land is just across the water. Who will lead the people now?
talk: God told Joshua that he would be with him wherever he went. Where do you have to be brave, and how can you remember that God is there?

speeches: |
  2 Moses my | god | strong and reassuring
  11 Pass through | joshua | taking charge
  13 Remember the | joshua | reminding them
  16 All that | eastern-tribes | loyally

scenes:
  - from: 1
    title: God calls Joshua
    event: true
    alt: Joshua kneels with the scroll of the law in a beam of light, under both the sun and the moon.
    picture: |
      river dawn close
      joshua 48 kneeling amazed holding:scroll focus
      light-beam 50
      sun 16 y:13
      moon 84 y:12
      shield 82
      helmet 16
  - from: 10
    title: Three days to get ready
    event: true
    alt: Joshua calls through the camp as a family packs bread, sacks and jars beside a loaded donkey.
    picture: |
      camp morning
      joshua 14 pointing
      donkey 62 middle loaded left focus
      woman 88 left offering happy holding:basket+bread
      boy 34 carrying happy
      sack 52
      jar 67
  - from: 12
    title: We will go with you
    event: true
    alt: A soldier of Reuben waves goodbye to his wife, little ones and sheep, as Joshua leads the way.
    picture: |
      pasture dawn
      tent 22 back
      soldier 64 left waving holding:spear focus
      woman 14 cradling
      girl 36 waving
      sheep 42 middle
      joshua 87 armored walking middle

echoes: |
  6 Be strong and courageous
  11 Prepare food
  16 we will go

questions: |
  100 | 1-2 | Whom did God choose to lead Israel after Moses died? | Joshua | Aaron | Joseph | Gideon
  200 | 6 | God told Israel’s new leader, “Be strong and” what? | Courageous | Clever | Quick | Quiet
  300 | 8 | After Moses died, what was Israel’s leader told to meditate on day and night? | The book of the law | A map of the land | The stars of the sky | The names of the tribes
  400 | 11 | When the officers told the camp to prepare food, how soon would Israel cross the Jordan? | Within three days | Within seven days | Within twelve days | Within forty days
  500 | 12-14 | Which half-tribe left its families beyond the Jordan and crossed with Reuben and Gad to help? | Manasseh | Ephraim | Benjamin | Naphtali

quotations: |
  5 I will not fail ... forsake you
  16 wherever you send ... will go

puzzleWords: |
  1 Joshua | He led Israel after Moses
  2 Jordan | The river at the edge of the promised land
