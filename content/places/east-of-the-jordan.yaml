moab:
  name: Moab
  feature: land
  rank: 1
  location: [31.181, 35.701]
  note: High fields beyond the Salt Sea. Ruth grew up here, and left it all to stay with Naomi.
  mentions:
    GEN: '36:35'
    EXO: '15:15'
    NUM: 21:11 21:13 21:15 21:20 21:26 21:28 21:29 22:1 22:4 22:7 22:8 22:10 22:14 22:21 22:36 23:6 23:7 23:17 24:17
      25:1 26:3 26:63 31:12 33:44 33:48 33:49 33:50 35:1 36:13
    DEU: 1:5 2:8 2:9 2:18 29:1 32:49 34:1 34:5 34:6 34:8
    JOS: 13:32 24:9
    JDG: 3:12 3:14 3:15 3:17 3:29 3:30 10:6 11:15 11:17 11:18 11:25
    RUT: 1:1 1:2 1:4 1:6 1:22 2:6 4:3
  exclusions:
    GEN: '19:37'
    NUM: '22:3'
  phrases:
    NUM 22:4: [of Moab]

plains-of-moab:
  name: Plains of Moab
  feature: camp
  rank: 2
  location: [31.83, 35.61]
  note: Israel’s last camp, just across the river from Jericho. Moses gave his farewell speeches here.
  spellings: [plains of Moab]
  mentions:
    NUM: 22:1 26:3 26:63 31:12 33:48 33:49 33:50 35:1 36:13
    DEU: 34:1 34:8
    JOS: '13:32'

zered:
  name: Zered
  feature: river
  rank: 3
  location: [30.95, 35.72]
  note: Israel crossed this brook thirty-eight years after leaving Kadesh Barnea.
  mentions:
    NUM: '21:12'
    DEU: 2:13 2:14

iye-abarim:
  name: Iye Abarim
  feature: camp
  rank: 3
  location: [31.0, 35.85]
  uncertain: true
  note: A camp on the sunrise side of Moab.
  spellings: [Iye Abarim, Iyeabarim, Iyim]
  mentions:
    NUM: 21:11 33:44 33:45

arnon:
  name: Arnon
  feature: river
  rank: 2
  location: [31.45, 35.72]
  note: A river at the bottom of a huge canyon. It was the border of Moab.
  mentions:
    NUM: 21:13 21:14 21:24 21:26 21:28 22:36
    DEU: 2:24 2:36 3:8 3:12 3:16 4:48
    JOS: 12:1 12:2 13:9 13:16
    JDG: 11:13 11:18 11:22 11:26

ar:
  name: Ar
  feature: town
  rank: 3
  location: [31.36, 35.783]
  uncertain: true
  note: A city of Moab. God told Israel to leave it in peace, because he had given it to Lot’s family.
  spellings: [Ar, City of Moab]
  mentions:
    NUM: 21:15 21:28 22:36
    DEU: 2:9 2:18 2:29

kiriath-huzoth:
  name: Kiriath Huzoth
  feature: town
  rank: 3
  location: [31.53, 35.81]
  uncertain: true
  note: The “city of streets,” where King Balak brought Balaam to welcome him.
  mentions:
    NUM: '22:39'

aroer:
  name: Aroer
  feature: town
  rank: 3
  location: [31.471, 35.819]
  note: A town perched on the very rim of the Arnon canyon.
  mentions:
    NUM: '32:34'
    DEU: 2:36 3:12 4:48
    JOS: 12:2 13:9 13:16
    JDG: '11:26'
  exclusions:
    JOS: '13:25'
    JDG: '11:33'

dibon:
  name: Dibon
  otherNames: [Dibon Gad]
  feature: town
  rank: 3
  location: [31.502, 35.777]
  note: Israel camped here, and the tribe of Gad later rebuilt the town.
  mentions:
    NUM: 21:30 32:3 32:34 33:45 33:46
    JOS: 13:9 13:17

beer:
  name: Beer
  feature: well
  rank: 3
  location: [31.56, 35.87]
  uncertain: true
  note: Say “BEE-er.” It means “well.” The people were so glad of its water that they sang to it.
  mentions:
    NUM: '21:16'
  exclusions:
    GEN: 16:14 24:62 25:11
    JOS: '19:8'
    JDG: '9:21'

mattanah:
  name: Mattanah
  feature: camp
  rank: 3
  location: [31.62, 35.93]
  uncertain: true
  note: The name of this camp means “gift.”
  mentions:
    NUM: 21:18 21:19

nahaliel:
  name: Nahaliel
  feature: camp
  rank: 3
  location: [31.61, 35.62]
  uncertain: true
  note: A camp by a stream. Its name means “valley of God.”
  mentions:
    NUM: '21:19'

bamoth:
  name: Bamoth
  otherNames: [Bamoth Baal]
  feature: landmark
  rank: 3
  location: [31.732, 35.741]
  uncertain: true
  note: From these heights Balaam had his first look at Israel’s tents.
  spellings: [Bamoth, high places of Baal]
  mentions:
    NUM: 21:19 21:20 22:41
    JOS: '13:17'

kedemoth:
  name: Kedemoth
  feature: town
  rank: 3
  location: [31.532, 35.88]
  uncertain: true
  note: From the wilderness here, Moses sent King Sihon a message of peace.
  mentions:
    DEU: '2:26'
    JOS: 13:18 21:37

jahaz:
  name: Jahaz
  feature: town
  rank: 3
  location: [31.588, 35.908]
  uncertain: true
  note: King Sihon would not let Israel pass, and lost the battle here.
  mentions:
    NUM: '21:23'
    DEU: '2:32'
    JOS: 13:18 21:36
    JDG: '11:20'

heshbon:
  name: Heshbon
  feature: town
  rank: 2
  location: [31.801, 35.809]
  uncertain: true
  note: King Sihon’s city. People made up songs about it, and one is in the book of Numbers.
  mentions:
    NUM: 21:25 21:26 21:27 21:28 21:30 21:34 32:3 32:37
    DEU: 1:4 2:24 2:26 2:30 3:2 3:6 4:46 29:7
    JOS: 9:10 12:2 12:5 13:10 13:17 13:21 13:26 13:27 21:39
    JDG: 11:19 11:26

medeba:
  name: Medeba
  feature: town
  rank: 3
  location: [31.716, 35.795]
  note: A town on a high plain. A church there today has a very old Bible map made of tiny stones.
  mentions:
    NUM: '21:30'
    JOS: 13:9 13:16

elealeh:
  name: Elealeh
  feature: town
  rank: 3
  location: [31.819, 35.828]
  note: A town with such good grass that the tribe of Reuben asked to stay.
  mentions:
    NUM: 32:3 32:37

ataroth:
  name: Ataroth
  feature: town
  rank: 3
  location: [31.575, 35.666]
  note: The tribe of Gad built up this town to keep their little ones safe.
  mentions:
    NUM: 32:3 32:34
  exclusions:
    JOS: 16:2 16:5 16:7 18:13

kiriathaim:
  name: Kiriathaim
  feature: town
  rank: 3
  location: [31.56, 35.73]
  uncertain: true
  note: A town of the tribe of Reuben. Its name means “twin towns.”
  spellings: [Kiriathaim, Shaveh Kiriathaim]
  mentions:
    GEN: '14:5'
    NUM: '32:37'
    JOS: '13:19'

baal-meon:
  name: Baal Meon
  feature: town
  rank: 3
  location: [31.68, 35.735]
  note: The tribe of Reuben rebuilt this town and gave it a new name.
  spellings: [Baal Meon, Beon, Beth Baal Meon]
  mentions:
    NUM: 32:3 32:38
    JOS: '13:17'

sibmah:
  name: Sibmah
  feature: town
  rank: 3
  location: [31.8, 35.77]
  uncertain: true
  note: A town of Reuben that became famous for its grapevines.
  spellings: [Sibmah, Sebam]
  mentions:
    NUM: 32:3 32:38
    JOS: '13:19'

mount-nebo:
  name: Mount Nebo
  feature: mountain
  rank: 1
  location: [31.767, 35.75]
  uncertain: true
  note: From this mountaintop God showed Moses the whole promised land.
  spellings: [Mount Nebo, Nebo]
  mentions:
    NUM: '33:47'
    DEU: 32:49 34:1
  exclusions:
    NUM: 32:3 32:38

pisgah:
  name: Pisgah
  feature: mountain
  rank: 2
  location: [31.765, 35.71]
  uncertain: true
  note: A lookout on the ridge beside Mount Nebo, high above the desert.
  mentions:
    NUM: 21:20 23:14
    DEU: 3:17 3:27 4:49 34:1
    JOS: 12:3 13:20

abarim:
  name: Abarim
  feature: mountain
  rank: 3
  location: [31.69, 35.66]
  note: The “mountains on the other side.” They rise like a wall beyond the Salt Sea.
  mentions:
    NUM: 27:12 33:47 33:48
    DEU: '32:49'
  exclusions:
    NUM: '33:44'

peor:
  name: Peor
  otherNames: [Beth Peor]
  feature: mountain
  rank: 3
  location: [31.805, 35.72]
  uncertain: true
  note: Balaam was brought up here to curse Israel, but out came a blessing.
  spellings: [Peor, Beth Peor]
  mentions:
    NUM: 23:28 25:18 31:16
    DEU: 3:29 4:46 34:6
    JOS: 13:20 22:17
  exclusions:
    NUM: 25:3 25:5
    DEU: '4:3'

shittim:
  name: Shittim
  feature: camp
  rank: 2
  location: [31.84, 35.674]
  note: A camp among acacia trees. Joshua sent two spies from here to Jericho.
  spellings: [Shittim, Abel Shittim]
  mentions:
    NUM: 25:1 33:49
    JOS: 2:1 3:1

beth-jeshimoth:
  name: Beth Jeshimoth
  feature: town
  rank: 3
  location: [31.783, 35.621]
  note: Israel’s last camp was so big that it stretched from here to Shittim.
  mentions:
    NUM: '33:49'
    JOS: 12:3 13:20

beth-nimrah:
  name: Beth Nimrah
  feature: town
  rank: 3
  location: [31.909, 35.639]
  uncertain: true
  note: The tribe of Gad built walls here for their families and pens for their sheep.
  spellings: [Beth Nimrah, Nimrah]
  mentions:
    NUM: 32:3 32:36
    JOS: '13:27'

bezer:
  name: Bezer
  feature: town
  rank: 3
  location: [31.786, 35.902]
  uncertain: true
  note: One of six cities of refuge, where a person could run to be safe and get a fair hearing.
  mentions:
    DEU: '4:43'
    JOS: 20:8 21:36

jazer:
  name: Jazer
  feature: town
  rank: 3
  location: [31.945, 35.83]
  uncertain: true
  note: Its green hills looked just right to two tribes with a great many cattle.
  mentions:
    NUM: 21:32 32:1 32:3 32:35
    JOS: 13:25 21:39

ammon:
  name: Ammon
  feature: land
  rank: 2
  location: [31.95, 36.2]
  note: The land of Israel’s cousins, who came from the family of Lot.
  mentions:
    NUM: '21:24'
    DEU: 2:19 2:37 3:11 3:16
    JOS: 12:2 13:10 13:25
    JDG: '11:15'
  exclusions:
    GEN: '19:38'
    JDG: 3:13 10:6 10:7 10:9 10:11 10:17 10:18 11:4 11:5 11:6 11:8 11:9 11:12 11:13 11:14 11:27 11:28 11:29 11:30
      11:31 11:32 11:33 11:36 12:1 12:2 12:3

rabbah:
  name: Rabbah
  feature: town
  rank: 2
  location: [31.955, 35.934]
  note: The chief city of Ammon. King Og’s iron bed was kept here, and it was over thirteen feet long.
  mentions:
    DEU: '3:11'
    JOS: '13:25'
  exclusions:
    JOS: '15:60'

jogbehah:
  name: Jogbehah
  feature: town
  rank: 3
  location: [32.014, 35.856]
  note: Gideon slipped past this town along the road of the tent dwellers.
  mentions:
    NUM: '32:35'
    JDG: '8:11'

karkor:
  name: Karkor
  feature: camp
  rank: 3
  location: [31.363, 37.543]
  uncertain: true
  note: The kings of Midian thought they were safe this far out in the desert, until Gideon arrived.
  mentions:
    JDG: '8:10'

minnith:
  name: Minnith
  feature: town
  rank: 3
  location: [31.82, 35.875]
  uncertain: true
  note: A town known for its wheat. Jephthah’s army came this far.
  mentions:
    JDG: '11:33'

gilead:
  name: Gilead
  feature: land
  rank: 1
  location: [32.33, 35.85]
  note: Wooded hills famous for a healing balm. The traders who bought Joseph were coming from here.
  mentions:
    GEN: 31:21 31:23 31:25 37:25
    NUM: 32:1 32:26 32:29 32:39 32:40
    DEU: 2:36 3:10 3:12 3:13 3:15 3:16 4:43 34:1
    JOS: 12:2 12:5 13:11 13:25 13:31 17:1 17:5 17:6 20:8 21:38 22:9 22:13 22:15 22:32
    JDG: 5:17 10:4 10:8 10:17 10:18 11:5 11:7 11:8 11:9 11:10 11:11 11:29 12:4 12:5 12:7 20:1
  exclusions:
    NUM: 26:29 26:30 27:1 36:1
    JOS: '17:3'
    JDG: 7:3 11:1 11:2 21:8 21:9 21:10 21:12 21:14
  phrases:
    JOS 17:1: [had Gilead]

mizpah-gilead:
  name: Mizpah in Gilead
  otherNames: [Galeed]
  feature: landmark
  rank: 2
  location: [32.118, 35.777]
  uncertain: true
  note: Jacob and Laban piled up stones here and promised not to harm each other.
  spellings: [Mizpah, Galeed, Jegar Sahadutha, Ramath Mizpeh]
  mentions:
    GEN: 31:47 31:48 31:49
    JOS: '13:26'
    JDG: 10:17 11:11 11:29 11:34
  exclusions:
    JOS: 11:3 11:8 15:38
    JDG: 20:1 20:3 21:1 21:5 21:8

jabbok:
  name: Jabbok
  feature: river
  rank: 2
  location: [32.19, 35.82]
  note: Jacob sent his family across this stream by night, and stayed behind alone.
  mentions:
    GEN: '32:22'
    NUM: '21:24'
    DEU: 2:37 3:16
    JOS: '12:2'
    JDG: 11:13 11:22

peniel:
  name: Peniel
  otherNames: [Penuel]
  feature: town
  rank: 1
  location: [32.187, 35.692]
  uncertain: true
  note: 'Jacob wrestled here until sunrise. He came away with a limp, a blessing and a new name: Israel.'
  spellings: [Peniel, Penuel]
  mentions:
    GEN: 32:30 32:31
    JDG: 8:8 8:9 8:17

mahanaim:
  name: Mahanaim
  feature: town
  rank: 2
  location: [32.215, 35.73]
  uncertain: true
  note: Angels met Jacob here on his way home. The name means “two camps.”
  mentions:
    GEN: '32:2'
    JOS: 13:26 13:30 21:38

succoth:
  name: Succoth
  feature: town
  rank: 2
  location: [32.197, 35.621]
  note: Jacob built shelters for his animals here, and “shelters” is what the name means.
  mentions:
    GEN: '33:17'
    JOS: '13:27'
    JDG: 8:5 8:6 8:8 8:14 8:15 8:16
  exclusions:
    EXO: 12:37 13:20
    NUM: 33:5 33:6

zaphon:
  name: Zaphon
  feature: town
  rank: 3
  location: [32.268, 35.577]
  uncertain: true
  note: A town of Gad in the Jordan valley. Its name means “north.”
  mentions:
    JOS: '13:27'

jabesh-gilead:
  name: Jabesh Gilead
  feature: town
  rank: 3
  location: [32.402, 35.682]
  uncertain: true
  note: A town in the hills of Gilead. Long afterward, King Saul hurried to its rescue.
  mentions:
    JDG: 21:8 21:9 21:10 21:12 21:14

ramoth:
  name: Ramoth
  otherNames: [Ramoth in Gilead]
  feature: town
  rank: 3
  location: [32.5, 36.015]
  note: The city of refuge for the tribe of Gad. Its name means “heights.”
  mentions:
    DEU: '4:43'
    JOS: 20:8 21:38

havvoth-jair:
  name: Havvoth Jair
  feature: land
  rank: 3
  location: [32.56, 35.86]
  uncertain: true
  note: The villages of Jair. One Jair had thirty sons, who rode on thirty donkeys.
  spellings: [Havvoth Jair, villages of Jair]
  mentions:
    NUM: '32:41'
    DEU: '3:14'
    JOS: '13:30'
    JDG: '10:4'

kamon:
  name: Kamon
  feature: town
  rank: 3
  location: [32.588, 35.726]
  uncertain: true
  note: The resting place of Jair, who judged Israel for twenty-two years.
  mentions:
    JDG: '10:5'

tob:
  name: Tob
  feature: land
  rank: 3
  location: [32.563, 36.244]
  uncertain: true
  note: Jephthah lived here after his brothers sent him away, until the elders came to ask for his help.
  mentions:
    JDG: 11:3 11:5

bashan:
  name: Bashan
  feature: land
  rank: 2
  location: [32.95, 36.0]
  note: The land of the giant King Og, known for great oaks and strong bulls.
  mentions:
    NUM: 21:33 32:33
    DEU: 1:4 3:1 3:3 3:4 3:10 3:11 3:13 3:14 4:43 4:47 29:7 32:14 33:22
    JOS: 9:10 12:4 12:5 13:11 13:12 13:30 13:31 17:1 17:5 20:8 21:6 21:27 22:7

edrei:
  name: Edrei
  feature: town
  rank: 2
  location: [32.625, 36.106]
  note: King Og marched out here, and God told Moses not to be afraid of him.
  mentions:
    NUM: '21:33'
    DEU: 1:4 3:1 3:10
    JOS: 12:4 13:12 13:31
  exclusions:
    JOS: '19:37'

ashtaroth:
  name: Ashtaroth
  feature: town
  rank: 3
  location: [32.804, 36.016]
  note: One of the two royal cities of King Og.
  spellings: [Ashtaroth, Ashteroth Karnaim, Be Eshterah]
  mentions:
    GEN: '14:5'
    DEU: '1:4'
    JOS: 9:10 12:4 13:12 13:31 21:27
  exclusions:
    JDG: 2:13 10:6

golan:
  name: Golan
  feature: town
  rank: 3
  location: [32.781, 35.935]
  uncertain: true
  note: The city of refuge in Bashan. The highlands around it still carry its name.
  mentions:
    DEU: '4:43'
    JOS: 20:8 21:27

argob:
  name: Argob
  feature: land
  rank: 3
  location: [32.969, 36.455]
  note: A land of black rock, with sixty cities behind high walls and barred gates.
  mentions:
    DEU: 3:4 3:13 3:14

salecah:
  name: Salecah
  feature: town
  rank: 3
  location: [32.494, 36.711]
  note: A town on an old volcano, at the far end of Og’s kingdom.
  mentions:
    DEU: '3:10'
    JOS: 12:5 13:11

kenath:
  name: Kenath
  otherNames: [Nobah]
  feature: town
  rank: 3
  location: [32.756, 36.619]
  note: A man named Nobah took this town and named it after himself.
  spellings: [Kenath, Nobah]
  mentions:
    NUM: '32:42'
  exclusions:
    JDG: '8:11'
  phrases:
    NUM 32:42: [took Kenath, it Nobah]

geshur:
  name: Geshur
  feature: land
  rank: 3
  location: [32.88, 35.73]
  uncertain: true
  note: A small kingdom beside the lake, whose people went on living among the Israelites.
  mentions:
    JOS: '13:13'
