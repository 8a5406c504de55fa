title: Trouble at Shechem
story: Jacob comes home
intro: Jacob’s family has camped beside the city of Shechem. This is a sad chapter, in which one wrong leads to many more.
talk: Simeon and Levi were right to care about their sister, but their revenge hurt many people. What should we do when someone we love is hurt?

speeches: |
  4 Get me | shechem-son-of-hamor | demanding
  8 The soul | hamor | persuading
  11 Let me find | shechem-son-of-hamor | eagerly
  14 We can’t | sons-of-jacob as Jacob’s sons | hiding their anger
  21 These men | hamor+shechem-son-of-hamor | to the crowd
  30 You have | jacob | dismayed
  31 Should he | simeon+levi | angrily

scenes:
  - from: 1
    title: Dinah goes visiting
    alt: Dinah walks from her family’s tents to meet the girls of the city, who wave beside their water jars.
    picture: |
      road
      tent 8 back size:0.7
      city 76 back size:0.7
      dinah 28 waving happy size:1.15 focus
      woman 68 youth left waving
      maid 86 youth left balancing happy
      jar 54
  - from: 8
    title: Hamor’s offer
    alt: Hamor and his son offer a chest of treasure to a silent Jacob and his scowling sons.
    picture: |
      camp cloudy
      simeon 8 middle angry
      levi 32 middle refusing angry
      jacob 18 standing sad
      chest 50 open size:1.4 focus
      hamor 72 left speaking
      shechem 90 left standing worried
  - from: 18
    title: Talk at the city gate
    alt: At their city gate, Hamor and Shechem point out Jacob’s flocks to the men of the town.
    picture: |
      city-gate afternoon
      crowd 20 middle several men thinking
      hamor 52 pointing sly focus
      shechem 36 left speaking y:98
      cow 86 middle left size:0.75
      sheep 84 left y:97
  - from: 25
    title: You have troubled me
    alt: Under a stormy sky, Jacob scolds Simeon and Levi, whose two swords stand in the ground.
    picture: |
      hills storm
      city 50 far
      jacob 21 pointing angry focus
      sword 48 rotate:180
      sword 56 rotate:172
      simeon 70 left refusing
      levi 88 left standing stern

notes: |
  2-3 | sexual | Shechem, the prince of that land, does a great wrong to Dinah, and then he wants to keep her.
  5-7 | sexual | Jacob and his sons hear how Dinah was hurt, and her brothers are very angry when Shechem’s father comes to talk.
  13-17 | bodily | Dinah’s brothers only pretend to agree, saying that every man of the city must first take the sign of the covenant.
  22-24 | bodily | Hoping to share in Jacob’s flocks and riches, all the men of the city agree to take the sign.
  25-29 | violent | Simeon and Levi take a terrible revenge on the men of the city and bring Dinah home, and the brothers carry off everyone and everything left.
  31 | sexual | The brothers answer that nobody should treat their sister so badly.

echoes: |
  1 the daughter of Leah
  21 the land is large enough

questions: |
  100 | 1 | What was the name of Jacob’s daughter, who went out to see the daughters of the land? | Dinah | Ruth | Eve | Sarah
  200 | 20 | Where did Hamor and his son talk with the men of their city? | At the gate | On a boat | In a cave | On a roof
  300 | 8 | What was the name of Hamor’s son, who wanted to marry Jacob’s daughter? | Shechem | Ephron | Eliphaz | Phicol
  400 | 30 | To which two sons did Jacob say, “You have troubled me”? | Simeon and Levi | Reuben and Judah | Dan and Naphtali | Gad and Asher
  500 | 30 | Along with the Canaanites, which people did Jacob fear would gather against him? | The Perizzites | The Philistines | The Midianites | The Moabites

puzzleWords: |
  1 Dinah | The daughter of Jacob and Leah
