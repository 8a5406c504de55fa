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
    alt: Phinehas the priest, holding a silver trumpet, leads rows of soldiers out of the camp.
  - from: 13
    title: Through fire and water
    alt: Outside the camp, Eleazar shows soldiers how to clean metal pots in a fire and wash their clothes in a stream.
  - from: 25
    title: Two equal shares
    alt: Moses stands with a scroll between two matching herds of sheep, cattle and donkeys.
  - from: 48
    title: Not one is missing
    alt: Thankful captains kneel and heap gold bracelets, rings and necklaces before Moses and Eleazar.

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
