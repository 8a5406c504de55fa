galilee:
  name: Galilee
  feature: land
  rank: 2
  location: [32.92, 35.35]
  note: The green hills of the north. Tobit was born here, and long afterward Jesus grew up here.
  mentions:
    JOS: 20:7 21:32
    TOB: '1:2'

sea-of-chinnereth:
  name: Sea of Chinnereth
  otherNames: [Sea of Galilee]
  feature: sea
  rank: 2
  location: [32.81, 35.59]
  note: A freshwater lake full of fish and shaped like a harp. A town on its shore had the same name.
  spellings: [Chinnereth, Chinneroth]
  mentions:
    NUM: '34:11'
    DEU: '3:17'
    JOS: 11:2 12:3 13:27 19:35

valley-of-jezreel:
  name: Valley of Jezreel
  feature: valley
  rank: 2
  location: [32.6, 35.25]
  note: A wide valley of farms. Midian camped here with more camels than anyone could count.
  spellings: [valley of Jezreel]
  mentions:
    JOS: '17:16'
    JDG: '6:33'

ophrah:
  name: Ophrah
  feature: town
  rank: 1
  location: [32.606, 35.29]
  uncertain: true
  note: An angel found Gideon secretly beating out wheat in a wine press here, and called him a mighty hero.
  mentions:
    JDG: 6:11 6:24 8:27 8:32 9:5
  exclusions:
    JOS: '18:23'

spring-of-harod:
  name: Spring of Harod
  feature: well
  rank: 2
  location: [32.549, 35.356]
  note: Gideon watched how his soldiers drank at this spring, and kept only three hundred.
  spellings: [Harod]
  mentions:
    JDG: '7:1'

hill-of-moreh:
  name: Hill of Moreh
  feature: mountain
  rank: 3
  location: [32.618, 35.349]
  note: Below this hill Gideon’s men surprised Midian with trumpets, jars and torches.
  spellings: [hill of Moreh]
  mentions:
    JDG: '7:1'

beth-shittah:
  name: Beth Shittah
  feature: town
  rank: 3
  location: [32.539, 35.407]
  uncertain: true
  note: The startled army of Midian ran past here in the middle of the night.
  mentions:
    JDG: '7:22'

beth-shean:
  name: Beth Shean
  feature: town
  rank: 3
  location: [32.5, 35.5]
  note: A city on a tall mound, whose people drove chariots of iron.
  mentions:
    JOS: 17:11 17:16
    JDG: '1:27'

beer-jotham:
  name: Beer in Issachar
  feature: well
  rank: 3
  location: [32.608, 35.504]
  uncertain: true
  note: Jotham ran away to live by this well after he told his story of the trees.
  spellings: [Beer]
  mentions:
    JDG: '9:21'
  exclusions:
    GEN: 16:14 24:62 25:11
    NUM: '21:16'
    JOS: '19:8'

mount-tabor:
  name: Mount Tabor
  feature: mountain
  rank: 1
  location: [32.686, 35.393]
  note: A mountain as round as an upside-down bowl. Barak charged down it when Deborah gave the word.
  spellings: [Mount Tabor, Tabor]
  mentions:
    JOS: '19:22'
    JDG: 4:6 4:12 4:14 8:18
  exclusions:
    JOS: 19:12 19:34

kishon:
  name: Kishon
  feature: river
  rank: 2
  location: [32.7, 35.12]
  note: This little river rose in a flood and swept Sisera’s army away.
  mentions:
    JDG: 4:7 4:13 5:21

harosheth:
  name: Harosheth
  otherNames: [Harosheth of the Gentiles]
  feature: town
  rank: 3
  location: [32.73, 35.1]
  uncertain: true
  note: Sisera kept his nine hundred iron chariots here.
  mentions:
    JDG: 4:2 4:13 4:16

zaanannim:
  name: Zaanannim
  feature: camp
  rank: 3
  location: [32.735, 35.43]
  uncertain: true
  note: Jael’s family pitched their tent by a great oak here.
  mentions:
    JOS: '19:33'
    JDG: '4:11'

megiddo:
  name: Megiddo
  feature: town
  rank: 2
  location: [32.585, 35.184]
  note: This city guarded a mountain pass. It was rebuilt about twenty times, each town on top of the last.
  mentions:
    JOS: 12:21 17:11
    JDG: 1:27 5:19

taanach:
  name: Taanach
  feature: town
  rank: 3
  location: [32.522, 35.219]
  note: Deborah sang that even the stars joined the battle near this town.
  mentions:
    JOS: 12:21 17:11 21:25
    JDG: 1:27 5:19

ibleam:
  name: Ibleam
  feature: town
  rank: 3
  location: [32.446, 35.292]
  note: A town of Manasseh that watched the road into the great valley.
  mentions:
    JOS: '17:11'
    JDG: '1:27'

endor:
  name: Endor
  feature: town
  rank: 3
  location: [32.644, 35.39]
  note: A village with a spring, within sight of Mount Tabor.
  mentions:
    JOS: '17:11'

meroz:
  name: Meroz
  feature: town
  rank: 3
  location: [33.0, 35.515]
  uncertain: true
  note: Deborah’s song scolds this town, because its people stayed home when help was needed.
  mentions:
    JDG: '5:23'

shunem:
  name: Shunem
  feature: town
  rank: 3
  location: [32.595, 35.325]
  note: A town of Issachar. A kind woman here later built a rooftop room for the prophet Elisha.
  mentions:
    JOS: '19:18'

jokneam:
  name: Jokneam
  feature: town
  rank: 3
  location: [32.664, 35.108]
  note: A royal city at the foot of Mount Carmel.
  mentions:
    JOS: 12:22 19:11 21:34

mount-carmel:
  name: Mount Carmel
  feature: mountain
  rank: 2
  location: [32.73, 35.03]
  note: A long green mountain that runs right out to the sea. Its name means “garden land.”
  spellings: [Carmel]
  mentions:
    JOS: 12:22 19:26
  exclusions:
    JOS: '15:55'

dor:
  name: Dor
  feature: town
  rank: 3
  location: [32.62, 34.94]
  note: A harbor town with little rocky bays for its ships.
  mentions:
    JOS: 11:2 12:23 17:11
    JDG: '1:27'

acco:
  name: Acco
  feature: town
  rank: 3
  location: [32.92, 35.1]
  note: A port on a wide, sandy bay. Fishing boats still tie up there.
  mentions:
    JDG: '1:31'

achzib:
  name: Achzib
  feature: town
  rank: 3
  location: [33.05, 35.12]
  note: A seaside town in the land of Asher.
  mentions:
    JOS: '19:29'
    JDG: '1:31'
  exclusions:
    JOS: '15:44'

achshaph:
  name: Achshaph
  feature: town
  rank: 3
  location: [32.8, 35.14]
  uncertain: true
  note: Its king answered the call when Jabin of Hazor gathered the armies of the north.
  mentions:
    JOS: 11:1 12:20 19:25

shimron:
  name: Shimron
  feature: town
  rank: 3
  location: [32.704, 35.213]
  note: A royal city that became part of the land of Zebulun.
  spellings: [Shimron, Shimron Meron]
  mentions:
    JOS: 11:1 12:20 19:15
  exclusions:
    GEN: '46:13'
    NUM: '26:24'

bethlehem-zebulun:
  name: Bethlehem in Zebulun
  feature: town
  rank: 3
  location: [32.735, 35.186]
  note: The other Bethlehem! The judge Ibzan probably lived here, with thirty sons and thirty daughters.
  spellings: [Bethlehem]
  mentions:
    JOS: '19:15'
    JDG: 12:8 12:10
  exclusions:
    GEN: 35:19 48:7
    JDG: 17:7 17:8 17:9 19:1 19:2 19:18
    RUT: 1:1 1:2 1:19 1:22 2:4 4:11

gath-hepher:
  name: Gath Hepher
  feature: town
  rank: 3
  location: [32.738, 35.32]
  note: A border town of Zebulun, and later the home of the prophet Jonah.
  mentions:
    JOS: '19:13'

hammath:
  name: Hammath
  feature: town
  rank: 3
  location: [32.76, 35.53]
  note: A lakeside town where hot water bubbles out of the ground.
  mentions:
    JOS: '19:35'

madon:
  name: Madon
  feature: town
  rank: 3
  location: [33.077, 35.432]
  uncertain: true
  note: King Jobab’s city in the northern hills.
  mentions:
    JOS: 11:1 12:19

waters-of-merom:
  name: Waters of Merom
  feature: well
  rank: 3
  location: [32.979, 35.438]
  uncertain: true
  note: The kings of the north camped here with their horses and chariots, and Joshua took them by surprise.
  spellings: [Merom]
  mentions:
    JOS: 11:5 11:7

hazor:
  name: Hazor
  feature: town
  rank: 2
  location: [33.018, 35.569]
  note: The biggest city in all Canaan, where King Jabin ruled.
  mentions:
    JOS: 11:1 11:10 11:11 11:13 12:19 19:36
    JDG: 4:2 4:17
  exclusions:
    JOS: 15:23 15:25 19:37

kedesh:
  name: Kedesh
  otherNames: [Kedesh Naphtali]
  feature: town
  rank: 2
  location: [33.112, 35.529]
  uncertain: true
  note: The city of refuge in Galilee. Barak lived here when Deborah sent for him.
  mentions:
    JOS: 12:22 19:37 20:7 21:32
    JDG: 4:6 4:9 4:10 4:11
    TOB: '1:2'
  exclusions:
    JOS: '15:23'

thisbe:
  name: Thisbe
  feature: town
  rank: 2
  location: [33.05, 35.52]
  uncertain: true
  note: Tobit’s home village in the hills, before he was taken far away to Nineveh.
  mentions:
    TOB: '1:2'

dan:
  name: Dan
  otherNames: [Laish, Leshem]
  feature: town
  rank: 1
  location: [33.249, 35.652]
  note: The town at the top of the land. “From Dan to Beersheba” means the whole country, end to end.
  spellings: [Dan, Laish, Leshem]
  mentions:
    GEN: '14:14'
    DEU: '34:1'
    JOS: '19:47'
    JDG: 18:7 18:14 18:27 18:29 20:1
  exclusions:
    GEN: 30:6 35:25 46:23 49:16 49:17
    EXO: 1:4 31:6 35:34 38:23
    LEV: '24:11'
    NUM: 1:12 1:38 1:39 2:25 2:31 7:66 10:25 13:12 26:42 34:22
    DEU: 27:13 33:22
    JOS: 19:40 19:48 21:5 21:23
    JDG: 1:34 5:17 13:25 18:2 18:12 18:16 18:22 18:23 18:25 18:26 18:30
  phrases:
    JOS 19:47: [against Leshem, called Leshem, 'Leshem, Dan']
    JDG 18:29: [city Dan, be Laish]
