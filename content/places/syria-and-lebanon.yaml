damascus:
  name: Damascus
  feature: town
  rank: 2
  location: [33.511, 36.306]
  note: A green city at the edge of the desert, and the hometown of Abram’s servant Eliezer.
  mentions:
    GEN: 14:15 15:2

hobah:
  name: Hobah
  feature: town
  rank: 3
  location: [33.98, 36.75]
  uncertain: true
  note: Abram and his 318 men chased four kings this far to rescue his nephew Lot.
  mentions:
    GEN: '14:15'

aram:
  name: Aram
  otherNames: [Syria]
  feature: land
  rank: 2
  location: [33.6, 37.05]
  note: The land north of Canaan. Its language, Aramaic, was the one that Jesus spoke long afterward.
  spellings: [Aram, Syria]
  mentions:
    NUM: '23:7'
    JDG: '10:6'
  exclusions:
    GEN: 10:22 10:23 22:21 25:20 28:2 28:5 28:6 28:7 31:18 33:18 35:9 35:26 46:15

hamath:
  name: Hamath
  feature: town
  rank: 2
  location: [35.136, 36.75]
  note: A river city in the far north. The road toward it marked the very top of the promised land.
  mentions:
    NUM: 13:21 34:8
    JOS: '13:5'
    JDG: '3:3'

zedad:
  name: Zedad
  feature: town
  rank: 3
  location: [34.313, 36.924]
  note: A desert town on the northern border that God described to Moses.
  mentions:
    NUM: '34:8'

hazar-enan:
  name: Hazar Enan
  feature: town
  rank: 3
  location: [34.229, 37.241]
  uncertain: true
  note: Its name means “village of springs.” Here the border of the land turned its northeast corner.
  mentions:
    NUM: 34:9 34:10

lebanon:
  name: Lebanon
  feature: mountain
  rank: 1
  location: [34.3, 36.116]
  note: Snowy mountains covered with sweet-smelling cedar trees. Moses longed to see them.
  mentions:
    DEU: 1:7 3:25 11:24
    JOS: 1:4 9:1 11:17 12:7 13:5 13:6
    JDG: 3:3 9:15

mount-hermon:
  name: Mount Hermon
  otherNames: [Sirion, Senir]
  feature: mountain
  rank: 2
  location: [33.4, 35.85]
  note: A mountain with many names. Its melting snow feeds the springs of the Jordan.
  spellings: [Mount Hermon, Hermon, Sirion, Senir, Mount Sion]
  mentions:
    DEU: 3:8 3:9 4:48
    JOS: 11:3 11:17 12:1 12:5 13:5 13:11
    JDG: '3:3'

baal-gad:
  name: Baal Gad
  feature: town
  rank: 3
  location: [33.468, 35.748]
  uncertain: true
  note: A town below Mount Hermon, at the northern end of the land that Joshua took.
  mentions:
    JOS: 11:17 12:7 13:5

sidon:
  name: Sidon
  feature: town
  rank: 2
  location: [33.561, 35.372]
  note: A harbor city of sailors, who made costly purple dye out of sea snails.
  mentions:
    GEN: 10:19 49:13
    JOS: 11:8 19:28
    JDG: 1:31 10:6 18:28
  exclusions:
    GEN: '10:15'

tyre:
  name: Tyre
  feature: town
  rank: 2
  location: [33.271, 35.196]
  note: A fortress on a rock in the sea. Its drinking water had to come by boat.
  mentions:
    JOS: '19:29'

misrephoth-maim:
  name: Misrephoth Maim
  feature: landmark
  rank: 3
  location: [33.338, 35.245]
  uncertain: true
  note: A spot on the coast that Joshua’s army reached after the battle at Merom.
  mentions:
    JOS: 11:8 13:6

beth-rehob:
  name: Beth Rehob
  otherNames: [Rehob]
  feature: town
  rank: 3
  location: [34.009, 36.145]
  uncertain: true
  note: The twelve spies walked this far north before they turned back to report to Moses.
  spellings: [Beth Rehob, Rehob]
  mentions:
    NUM: '13:21'
    JDG: '18:28'
  exclusions:
    JOS: 19:28 19:30 21:31
    JDG: '1:31'

kittim:
  name: Kittim
  otherNames: [Cyprus]
  feature: land
  rank: 2
  location: [35.0, 33.0]
  note: The island of Cyprus, rich in copper. Balaam foretold that ships would sail from its coast.
  mentions:
    NUM: '24:24'
  exclusions:
    GEN: '10:4'

great-sea:
  name: Great Sea
  otherNames: [Mediterranean Sea]
  feature: sea
  rank: 1
  location: [33.1, 33.3]
  note: The sun sets into this sea every evening, so the Hebrew word for “sea” also means “west.”
  spellings: [great sea, western sea, Western Sea, sea of the Philistines]
  mentions:
    EXO: '23:31'
    NUM: 34:6 34:7
    DEU: 11:24 34:2
    JOS: 1:4 9:1 15:12 15:47 23:4

maacah:
  name: Maacah
  feature: land
  rank: 3
  location: [33.258, 35.581]
  note: A tiny kingdom at the foot of Mount Hermon, whose people stayed on as Israel’s neighbors.
  spellings: [Maacath]
  mentions:
    JOS: '13:13'
