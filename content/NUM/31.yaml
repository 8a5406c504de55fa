title: The war with Midian
story: At the edge of the Jordan
intro: Midian led Israel away from God at Peor, and now there is war. This is one of the hardest and saddest chapters of the journey.
talk: When the captains found that all their men were safe, they brought a gift to God. Who is in danger tonight that we could pray for?

speeches: |
  2 Avenge the | god | gravely
  3 Arm men | moses | commanding
  15 Have you saved | moses
  21 This is the | eleazar | explaining
  26 Count the plunder | god
  49 Your servants | officers-against-midian | gratefully

scenes:
  - from: 1
    title: A thousand from each tribe
    alt: Phinehas the priest, blowing a silver trumpet, leads rows of soldiers out of the camp.
    picture: |
      camp dawn
      banner 14 middle lion size:1.3
      crowd 32 middle soldiers ten walking holding:spear
      soldier 14 walking holding:shield
      phinehas 70 blowing holding:trumpet size:1.1 focus
  - from: 13
    title: Through fire and water
    alt: Outside the camp, Eleazar shows a soldier how to clean metal pots in a fire, while washed clothes dry by the water.
    picture: |
      oasis noon
      washing-line 66 back size:1.5
      eleazar 12 vestments pointing
      campfire 46 size:1.3 focus
      pot 46 color:silver y:86 size:1.2
      soldier 86 left pouring
      bowl 68 color:gold size:1.2
  - from: 25
    title: Two equal shares
    alt: Moses stands with a scroll between two matching herds of sheep, cattle and donkeys.
    picture: |
      pasture morning wide
      donkey 16 back bare count:2 size:1.3
      donkey 84 back bare left count:2 size:1.3
      cow 18 middle count:2
      cow 82 middle left count:2
      sheep 19 count:3 y:96
      sheep 81 left count:3 y:96
      moses 49 holding:scroll size:1.35 focus
  - from: 48
    title: Not one is missing
    alt: Thankful captains kneel and heap gold bracelets, rings and necklaces before Moses and Eleazar.
    picture: |
      camp afternoon
      soldier 12 kneeling happy holding:necklace
      soldier 32 middle offering holding:bracelets happy
      chest 48 open size:1.5 focus
      ring 32 y:98 size:0.7
      bracelets 48 y:99
      jewels 64 y:98
      eleazar 70 middle left vestments
      moses 88 left happy

notes: |
  7-11 | violent | Israel defeats Midian, its kings and Balaam die, and its families and flocks are captured.
  15-18 | violent | Moses blames the captives for the sin at Peor and gives a terrible order about them.
  35 | sexual | Many young captives are counted too.

echoes: |
  24 you shall be clean
  27 into two parts
  50 earrings, and necklaces

questions: |
  100 | 24 | What did the soldiers have to wash before coming back to camp from Midian? | Their clothes | Their tents | Their camels | Their wagons
  200 | 49 | How many of their men did Israel’s officers find missing after the war with Midian? | Not one | Twelve | Seventy | Three hundred
  300 | 4 | How many men from each tribe were sent against Midian? | A thousand | A hundred | Fifty | Five hundred
  400 | 6 | Which priest went with the army against Midian, carrying the trumpets? | Phinehas | Ithamar | Aaron | Abihu
  500 | 30 | What share of the people’s half of Midian’s flocks went to the Levites? | One in fifty | One in ten | One in twelve | One in seven

puzzleWords: |
  3 Midian | The nation Israel fought in Moses’ last war
