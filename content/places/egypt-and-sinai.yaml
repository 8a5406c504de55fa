egypt:
  name: Egypt
  feature: land
  rank: 1
  location: [29.3, 30.75]
  note: The land of the pharaohs. Joseph stored its grain, and Moses led God’s people out of it to freedom.
  mentions:
    GEN: 12:10 12:11 12:14 13:1 13:10 21:21 25:18 26:2 37:25 37:28 37:36 39:1 40:1 40:5 41:8 41:19 41:29 41:30 41:33
      41:34 41:36 41:41 41:43 41:44 41:45 41:46 41:48 41:53 41:54 41:55 41:56 41:57 42:1 42:2 42:3 43:2 43:15 45:4
      45:8 45:9 45:13 45:18 45:19 45:20 45:23 45:25 45:26 46:3 46:4 46:6 46:7 46:8 46:20 46:26 46:27 47:6 47:11
      47:13 47:14 47:15 47:20 47:21 47:26 47:27 47:28 47:29 47:30 48:5 50:7 50:14 50:22 50:26
    EXO: 1:1 1:5 1:8 1:15 1:17 1:18 2:23 3:7 3:10 3:11 3:12 3:16 3:17 3:18 3:19 3:20 4:18 4:19 4:20 4:21 5:4 5:12
      6:11 6:13 6:26 6:27 6:28 6:29 7:3 7:4 7:5 7:11 7:19 7:21 7:22 8:5 8:6 8:7 8:16 8:17 8:24 9:4 9:6 9:9 9:18
      9:22 9:23 9:24 9:25 10:2 10:7 10:12 10:13 10:14 10:15 10:19 10:21 10:22 11:1 11:3 11:4 11:5 11:6 11:9 12:1
      12:12 12:13 12:17 12:27 12:29 12:30 12:39 12:40 12:41 12:42 12:51 13:3 13:8 13:9 13:14 13:15 13:16 13:17
      13:18 14:5 14:7 14:8 14:11 14:12 14:20 16:1 16:3 16:6 16:32 17:3 18:1 19:1 20:2 22:21 23:9 23:15 29:46 32:1
      32:4 32:7 32:8 32:11 32:23 33:1 34:18
    LEV: 11:45 18:3 19:34 19:36 22:33 23:43 25:38 25:42 25:55 26:13 26:45
    NUM: 1:1 3:13 8:17 9:1 11:5 11:18 11:20 13:22 14:2 14:3 14:4 14:19 14:22 15:41 20:5 20:15 20:16 21:5 22:5 22:11
      23:22 24:8 26:4 26:59 32:11 33:1 33:38
    DEU: 1:27 1:30 4:20 4:34 4:37 4:45 4:46 5:6 5:15 6:12 6:21 6:22 7:8 7:15 7:18 8:14 9:7 9:12 9:26 10:19 10:22 11:3
      11:4 11:10 13:5 13:10 15:15 16:1 16:3 16:6 16:12 17:16 20:1 23:4 24:9 24:18 24:22 25:17 26:5 26:8 28:27
      28:60 28:68 29:2 29:16 29:25 34:11
    JOS: 2:10 5:4 5:5 5:6 5:9 9:9 13:3 24:4 24:5 24:6 24:7 24:14 24:17 24:32
    JDG: 2:1 2:12 6:8 6:13 11:13 11:16 19:30
    TOB: '8:3'
  exclusions:
    GEN: '15:18'
    NUM: '34:5'
    JOS: 15:4 15:47

nile:
  name: Nile
  feature: river
  rank: 1
  location: [28.3, 30.78]
  note: Egypt’s great river. Baby Moses lay among its reeds in a basket until a princess found him.
  spellings: [Nile, the river, The river]
  mentions:
    GEN: 41:1 41:2 41:3 41:17 41:18
    EXO: 1:22 2:3 2:5 4:9 7:15 7:17 7:18 7:20 7:21 7:24 7:25 8:3 8:9 8:11 17:5
  exclusions:
    GEN: 15:18 36:37
    DEU: 1:7 2:37 3:16 11:24
    JOS: 1:4 2:23 12:2 15:7
    JDG: 4:7 4:13 5:21
    TOB: 6:1 6:2

on:
  name: 'On'
  otherNames: [Heliopolis]
  feature: town
  rank: 2
  location: [30.13, 31.31]
  note: A city of tall, pointed stone pillars. Joseph’s wife Asenath was the daughter of its priest.
  spellings: [of On]
  mentions:
    GEN: 41:45 41:50 46:20

goshen:
  name: Goshen
  feature: land
  rank: 1
  location: [30.62, 31.62]
  uncertain: true
  note: Rich grassland that Pharaoh gave to Joseph’s family for their sheep and cattle.
  mentions:
    GEN: 45:10 46:28 46:29 46:34 47:1 47:4 47:6 47:27 50:8
    EXO: 8:22 9:26
  exclusions:
    JOS: 10:41 11:16 15:51

rameses:
  name: Rameses
  otherNames: [Raamses]
  feature: town
  rank: 1
  location: [30.799, 31.834]
  uncertain: true
  note: The Israelites made bricks to build this city. After the first Passover they walked out of it, free.
  spellings: [Rameses, Raamses]
  mentions:
    GEN: '47:11'
    EXO: 1:11 12:37
    NUM: 33:3 33:5

pithom:
  name: Pithom
  feature: town
  rank: 2
  location: [30.55, 31.86]
  uncertain: true
  note: A city of storehouses that the Israelites had to build for Pharaoh.
  mentions:
    EXO: '1:11'

zoan:
  name: Zoan
  otherNames: [Tanis]
  feature: town
  rank: 3
  location: [30.977, 31.88]
  note: A city in the marshes of the Nile. The Bible notes that Hebron is seven years older.
  mentions:
    NUM: '13:22'

succoth-egypt:
  name: Succoth in Egypt
  feature: camp
  rank: 2
  location: [30.55, 32.15]
  uncertain: true
  note: The first stop on the way out of Egypt. People baked flat bread, since their dough had no time to rise.
  spellings: [Succoth]
  mentions:
    EXO: 12:37 13:20
    NUM: 33:5 33:6
  exclusions:
    GEN: '33:17'
    JOS: '13:27'
    JDG: 8:5 8:6 8:8 8:14 8:15 8:16

etham:
  name: Etham
  feature: camp
  rank: 2
  location: [30.42, 32.3]
  uncertain: true
  note: A camp at the edge of the wilderness. A pillar of cloud led the way by day, and a pillar of fire by night.
  mentions:
    EXO: '13:20'
    NUM: 33:6 33:7 33:8

pihahiroth:
  name: Pihahiroth
  feature: camp
  rank: 2
  location: [30.225, 32.469]
  uncertain: true
  note: Israel camped here with the sea in front and Pharaoh’s chariots behind. Then the wind began to blow.
  spellings: [Pihahiroth, Hahiroth]
  mentions:
    EXO: 14:2 14:9
    NUM: 33:7 33:8

migdol:
  name: Migdol
  feature: landmark
  rank: 3
  location: [30.2, 32.2]
  uncertain: true
  note: Its name means “tower.” It was probably a fort that watched Egypt’s border.
  mentions:
    EXO: '14:2'
    NUM: '33:7'

baal-zephon:
  name: Baal Zephon
  feature: landmark
  rank: 3
  location: [29.974, 32.553]
  uncertain: true
  note: A landmark across from Israel’s last camp before the crossing of the sea.
  mentions:
    EXO: 14:2 14:9
    NUM: '33:7'

red-sea:
  name: Red Sea
  feature: sea
  rank: 1
  location: [28.75, 33.0]
  uncertain: true
  note: God opened a dry path through this sea, with a wall of water on each side. Miriam danced on the far shore.
  mentions:
    EXO: 10:19 13:18 15:4 15:22 23:31
    NUM: 14:25 21:4 33:10 33:11
    DEU: 1:40 2:1 11:4
    JOS: 2:10 4:23 24:6
    JDG: '11:16'

shur:
  name: Shur
  feature: wilderness
  rank: 2
  location: [30.493, 32.957]
  uncertain: true
  note: The dry country on the way to Egypt. Israel walked here for three days without finding water.
  mentions:
    GEN: 16:7 20:1 25:18
    EXO: '15:22'

marah:
  name: Marah
  feature: well
  rank: 2
  location: [29.4, 32.93]
  uncertain: true
  note: Its name means “bitter.” Moses threw a tree into the water, and it turned sweet.
  mentions:
    EXO: '15:23'
    NUM: 33:8 33:9

elim:
  name: Elim
  feature: well
  rank: 2
  location: [29.25, 32.97]
  uncertain: true
  note: A shady place to rest, with twelve springs and seventy palm trees.
  mentions:
    EXO: 15:27 16:1
    NUM: 33:9 33:10

wilderness-of-sin:
  name: Wilderness of Sin
  feature: wilderness
  rank: 2
  location: [29.148, 33.537]
  uncertain: true
  note: Manna first lay on the ground here, as fine as frost. The name is like Sinai, and is not about doing wrong.
  spellings: [wilderness of Sin]
  mentions:
    EXO: 16:1 17:1
    NUM: 33:11 33:12

dophkah:
  name: Dophkah
  feature: camp
  rank: 3
  location: [29.037, 33.459]
  uncertain: true
  note: A camp on the way to Sinai, perhaps near the hills where Egyptians dug for turquoise.
  mentions:
    NUM: 33:12 33:13

alush:
  name: Alush
  feature: camp
  rank: 3
  location: [28.77, 33.767]
  uncertain: true
  note: The last camp before Rephidim, where the mountains begin to close in.
  mentions:
    NUM: 33:13 33:14

rephidim:
  name: Rephidim
  feature: camp
  rank: 2
  location: [28.623, 33.88]
  uncertain: true
  note: When Moses’ arms grew tired on the hilltop here, Aaron and Hur held them up until sunset.
  mentions:
    EXO: 17:1 17:8 19:2
    NUM: 33:14 33:15

massah:
  name: Massah
  otherNames: [Meribah]
  feature: well
  rank: 2
  location: [28.74, 33.95]
  uncertain: true
  note: The thirsty people quarreled here. Moses struck a rock, and water poured out for everyone.
  spellings: [Massah, Meribah]
  mentions:
    EXO: '17:7'
    DEU: 6:16 9:22 33:8
  exclusions:
    NUM: 20:13 20:24 27:14
    DEU: '32:51'
  phrases:
    DEU 33:8: [at Massah]

mount-sinai:
  name: Mount Sinai
  otherNames: [Horeb]
  feature: mountain
  rank: 1
  location: [28.54, 33.973]
  uncertain: true
  note: Moses saw the burning bush here. Later God came down in cloud and fire and gave the Ten Commandments.
  spellings: [Mount Sinai, Sinai, Horeb, Mountain of God, God’s mountain, God’s Mountain]
  mentions:
    EXO: 3:1 4:27 16:1 17:6 18:5 19:1 19:2 19:11 19:18 19:20 19:23 24:13 24:16 31:18 33:6 34:2 34:4 34:29 34:32
    LEV: 7:38 25:1 26:46 27:34
    NUM: 1:1 1:19 3:1 3:4 3:14 9:1 9:5 10:12 26:64 28:6 33:15 33:16
    DEU: 1:2 1:6 1:19 4:10 4:15 5:2 9:8 18:16 29:1 33:2
    JDG: '5:5'

taberah:
  name: Taberah
  feature: camp
  rank: 3
  location: [28.7, 34.17]
  uncertain: true
  note: Its name means “burning.” A fire at the edge of the camp died down when Moses prayed.
  mentions:
    NUM: '11:3'
    DEU: '9:22'

kibroth-hattaavah:
  name: Kibroth Hattaavah
  feature: camp
  rank: 2
  location: [28.789, 34.275]
  uncertain: true
  note: The people cried for meat here, and a wind blew in more quails than anyone could count.
  mentions:
    NUM: 11:34 11:35 33:16 33:17
    DEU: '9:22'

hazeroth:
  name: Hazeroth
  feature: camp
  rank: 2
  location: [28.897, 34.422]
  uncertain: true
  note: The whole camp waited here for seven days, and would not move on without Miriam.
  mentions:
    NUM: 11:35 12:16 33:17 33:18
    DEU: '1:1'

paran:
  name: Paran
  feature: wilderness
  rank: 2
  location: [29.85, 34.3]
  note: A wide, stony wilderness. Ishmael grew up here and became an archer.
  mentions:
    GEN: '21:21'
    NUM: 10:12 12:16 13:3 13:26
    DEU: 1:1 33:2
  exclusions:
    GEN: '14:6'

rithmah:
  name: Rithmah
  feature: camp
  rank: 3
  location: [29.034, 34.126]
  uncertain: true
  note: A camp named for the broom bush, which gives a little shade in the desert.
  mentions:
    NUM: 33:18 33:19

rimmon-perez:
  name: Rimmon Perez
  feature: camp
  rank: 3
  location: [29.54, 34.654]
  uncertain: true
  note: A wilderness camp with a pomegranate in its name. “Rimmon” is Hebrew for that fruit.
  mentions:
    NUM: 33:19 33:20

libnah-camp:
  name: Libnah in the wilderness
  feature: camp
  rank: 3
  location: [29.993, 34.704]
  uncertain: true
  note: The name of this camp means “white,” perhaps for the pale cliffs around it.
  spellings: [Libnah]
  mentions:
    NUM: 33:20 33:21
  exclusions:
    JOS: 10:29 10:31 10:32 10:39 12:15 15:42 21:13

kehelathah:
  name: Kehelathah
  feature: camp
  rank: 3
  location: [30.193, 34.421]
  uncertain: true
  note: The name of this camp means “gathering.” Moses wrote it down in his list of stops.
  mentions:
    NUM: 33:22 33:23

haradah:
  name: Haradah
  feature: camp
  rank: 3
  location: [30.42, 34.18]
  uncertain: true
  note: The name of this camp means “trembling.” No one remembers why.
  mentions:
    NUM: 33:24 33:25

mount-shepher:
  name: Mount Shepher
  feature: mountain
  rank: 3
  location: [30.49, 34.31]
  uncertain: true
  note: Israel pitched its tents by this mountain, whose name means “beauty.”
  mentions:
    NUM: 33:23 33:24

hashmonah:
  name: Hashmonah
  feature: camp
  rank: 3
  location: [30.58, 34.3]
  uncertain: true
  note: One of the many camps of the forty years. Only its name is remembered.
  mentions:
    NUM: 33:29 33:30

bene-jaakan:
  name: Bene Jaakan
  feature: well
  rank: 3
  location: [30.792, 34.472]
  uncertain: true
  note: Israel camped by these wells, which belonged to a desert family.
  spellings: [Bene Jaakan, Beeroth Bene Jaakan]
  mentions:
    NUM: 33:31 33:32
    DEU: '10:6'

hor-haggidgad:
  name: Hor Haggidgad
  otherNames: [Gudgodah]
  feature: camp
  rank: 3
  location: [30.114, 34.712]
  uncertain: true
  note: A desert camp with a tongue twister for a name. Try saying it three times fast.
  spellings: [Hor Haggidgad, Gudgodah]
  mentions:
    NUM: 33:32 33:33
    DEU: '10:7'

jotbathah:
  name: Jotbathah
  feature: camp
  rank: 3
  location: [29.88, 35.04]
  uncertain: true
  note: 'A welcome surprise in the desert: a camp with brooks of running water.'
  mentions:
    NUM: 33:33 33:34
    DEU: '10:7'

abronah:
  name: Abronah
  feature: camp
  rank: 3
  location: [29.673, 35.014]
  uncertain: true
  note: The last stop before Israel reached the sea again at Ezion Geber.
  mentions:
    NUM: 33:34 33:35

ezion-geber:
  name: Ezion Geber
  feature: town
  rank: 2
  location: [29.5, 34.86]
  uncertain: true
  note: A harbor at the tip of the Red Sea. Long after Israel camped here, King Solomon built ships in it.
  mentions:
    NUM: 33:35 33:36
    DEU: '2:8'

elath:
  name: Elath
  otherNames: [El Paran]
  feature: town
  rank: 3
  location: [29.55, 35.03]
  note: A town of palm trees by the Red Sea. Israel passed it and turned north toward Moab.
  spellings: [Elath, El Paran]
  mentions:
    GEN: '14:6'
    DEU: '2:8'

brook-of-egypt:
  name: Brook of Egypt
  feature: river
  rank: 3
  location: [30.95, 33.88]
  note: A riverbed that is dry for most of the year. It marked where Canaan ended.
  spellings: [brook of Egypt, river of Egypt]
  mentions:
    GEN: '15:18'
    NUM: '34:5'
    JOS: 15:4 15:47

midian:
  name: Midian
  feature: land
  rank: 1
  location: [28.49, 35.15]
  note: Moses was a shepherd here for many years. He met his wife Zipporah at a well.
  mentions:
    EXO: 2:15 2:16 3:1 4:19 18:1
    NUM: 22:4 22:7 25:15 25:18 31:8 31:9
    JOS: '13:21'
    JDG: 7:25 8:3 8:5 8:12 8:26
  exclusions:
    GEN: 25:2 25:4 36:35
    NUM: 31:3 31:7
    JDG: 6:1 6:2 6:6 6:7 6:13 6:14 7:1 7:8 7:13 7:14 7:15 7:23 7:24 8:1 8:22 8:28 9:17
  phrases:
    JDG 7:25: [of Midian]
