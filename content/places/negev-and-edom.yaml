kadesh-barnea:
  name: Kadesh Barnea
  otherNames: [Kadesh, En Mishpat]
  feature: well
  rank: 1
  location: [30.648, 34.422]
  note: A desert spring where Israel stayed a long time. Twelve spies set out from here to explore Canaan.
  spellings: [Kadesh Barnea, Kadesh, En Mishpat]
  mentions:
    GEN: 14:7 16:14 20:1
    NUM: 13:26 20:1 20:14 20:16 20:22 27:14 32:8 33:36 33:37 34:4
    DEU: 1:2 1:19 1:46 2:14 9:23 32:51
    JOS: 10:41 14:6 14:7 15:3
    JDG: 11:16 11:17

meribah:
  name: Meribah
  feature: well
  rank: 2
  location: [30.66, 34.52]
  uncertain: true
  note: God told Moses to speak to the rock here, but he struck it twice. Water still gushed out.
  mentions:
    NUM: 20:13 20:24 27:14
    DEU: 32:51 33:8
  exclusions:
    EXO: '17:7'

wilderness-of-zin:
  name: Wilderness of Zin
  feature: wilderness
  rank: 2
  location: [30.8, 34.85]
  note: A land of bare cliffs and canyons, where wild goats climb. Canaan begins at its edge.
  spellings: [Zin]
  mentions:
    NUM: 13:21 20:1 27:14 33:36 34:3 34:4
    DEU: '32:51'
    JOS: 15:1 15:3

mount-hor:
  name: Mount Hor
  feature: mountain
  rank: 2
  location: [30.832, 35.057]
  uncertain: true
  note: Aaron climbed this mountain at the end of his life, and his priestly robes passed to his son Eleazar.
  mentions:
    NUM: 20:22 20:23 20:25 20:27 21:4 33:37 33:38 33:39 33:41
    DEU: '32:50'
  exclusions:
    NUM: 34:7 34:8

moserah:
  name: Moserah
  otherNames: [Moseroth]
  feature: camp
  rank: 3
  location: [30.74, 35.0]
  uncertain: true
  note: A camp near Mount Hor, where Eleazar began to serve in his father’s place.
  spellings: [Moserah, Moseroth]
  mentions:
    NUM: 33:30 33:31
    DEU: '10:6'

beer-lahai-roi:
  name: Beer Lahai Roi
  feature: well
  rank: 2
  location: [30.78, 34.25]
  uncertain: true
  note: An angel found Hagar at this spring when she felt all alone. She learned that God sees her.
  mentions:
    GEN: 16:14 24:62 25:11

bered:
  name: Bered
  feature: town
  rank: 3
  location: [31.097, 34.652]
  uncertain: true
  note: A desert stop. Hagar’s well lay between here and Kadesh.
  mentions:
    GEN: '16:14'

azmon:
  name: Azmon
  feature: town
  rank: 3
  location: [30.688, 34.333]
  uncertain: true
  note: A marker on the southern border, just before it turns toward the Brook of Egypt.
  mentions:
    NUM: 34:4 34:5
    JOS: '15:4'

hazar-addar:
  name: Hazar Addar
  feature: town
  rank: 3
  location: [30.583, 34.484]
  uncertain: true
  note: A village at the very bottom of the promised land.
  spellings: [Hazar Addar, Addar]
  mentions:
    NUM: '34:4'
    JOS: '15:3'
  exclusions:
    JOS: 16:5 18:13

akrabbim:
  name: Akrabbim
  otherNames: [Scorpion Pass]
  feature: landmark
  rank: 3
  location: [30.907, 35.131]
  note: A steep, twisting pass. Its name means “scorpions,” so watch where you step.
  mentions:
    NUM: '34:4'
    JOS: '15:3'
    JDG: '1:36'

mount-halak:
  name: Mount Halak
  feature: mountain
  rank: 3
  location: [30.914, 34.829]
  uncertain: true
  note: The “bald mountain,” at the southern end of the land that Joshua took.
  mentions:
    JOS: 11:17 12:7

negev:
  name: The South
  otherNames: [Negev]
  feature: wilderness
  rank: 2
  location: [31.05, 34.85]
  note: Dry country where Abraham and Isaac moved their flocks from well to well. It blooms after winter rain.
  spellings: [the South]
  mentions:
    GEN: 12:9 13:1 13:3 20:1 24:62
    NUM: 13:17 13:22 13:29 21:1 33:40
    DEU: '1:7'
    JOS: 10:40 11:16 12:8 15:19 15:21 19:8
    JDG: 1:9 1:15

beersheba:
  name: Beersheba
  feature: well
  rank: 1
  location: [31.245, 34.841]
  note: Abraham dug a well here, made a promise of peace, and planted a tamarisk tree.
  spellings: [Beersheba, Shibah]
  mentions:
    GEN: 21:14 21:31 21:32 21:33 22:19 26:23 26:33 28:10 46:1 46:5
    JOS: 15:28 19:2
    JDG: '20:1'

gerar:
  name: Gerar
  feature: town
  rank: 2
  location: [31.382, 34.606]
  note: King Abimelech’s town. Isaac sowed seed here and harvested a hundred times as much.
  mentions:
    GEN: 10:19 20:1 20:2 26:1 26:6 26:17 26:20 26:26

esek:
  name: Esek
  feature: well
  rank: 3
  location: [31.424, 34.606]
  uncertain: true
  note: Isaac’s servants dug this well, but other herdsmen said it was theirs. Its name means “argument.”
  mentions:
    GEN: '26:20'

sitnah:
  name: Sitnah
  feature: well
  rank: 3
  location: [31.2, 34.58]
  uncertain: true
  note: The second well that people quarreled over. Isaac let them have it and moved on.
  mentions:
    GEN: '26:21'

rehoboth:
  name: Rehoboth
  feature: well
  rank: 2
  location: [31.031, 34.566]
  uncertain: true
  note: At last, a well that nobody fought over! Isaac gave it a name that means “plenty of room.”
  mentions:
    GEN: '26:22'
  exclusions:
    GEN: 10:11 36:37

arad:
  name: Arad
  feature: town
  rank: 3
  location: [31.281, 35.125]
  uncertain: true
  note: A hill town at the desert’s edge, whose king came out to block Israel’s way.
  mentions:
    NUM: 21:1 33:40
    JOS: '12:14'
    JDG: '1:16'

hormah:
  name: Hormah
  feature: town
  rank: 3
  location: [31.212, 34.958]
  uncertain: true
  note: Some Israelites tried to enter Canaan without God’s help, and were chased back as far as here.
  mentions:
    NUM: 14:45 21:3
    DEU: '1:44'
    JOS: 12:14 15:30 19:4
    JDG: '1:17'

ziklag:
  name: Ziklag
  feature: town
  rank: 3
  location: [31.391, 34.682]
  uncertain: true
  note: A town of the tribe of Simeon. Long afterward it was David’s home for a while.
  mentions:
    JOS: 15:31 19:5

moladah:
  name: Moladah
  feature: town
  rank: 3
  location: [31.257, 34.921]
  uncertain: true
  note: A shepherds’ town near Beersheba that was given to the tribe of Simeon.
  mentions:
    JOS: 15:26 19:2

edom:
  name: Edom
  feature: land
  rank: 1
  location: [30.55, 35.75]
  note: The land of Esau’s family. Its name means “red,” like its cliffs and like Esau’s stew.
  mentions:
    GEN: 32:3 36:16 36:17 36:21 36:31 36:32 36:43
    EXO: '15:15'
    NUM: 20:14 20:23 21:4 24:18 33:37 34:3
    JOS: 15:1 15:21
    JDG: 5:4 11:17 11:18
  exclusions:
    GEN: 25:30 36:1 36:8 36:19
    NUM: 20:18 20:20 20:21

mount-seir:
  name: Mount Seir
  otherNames: [Seir]
  feature: mountain
  rank: 2
  location: [30.184, 35.317]
  note: The rugged mountains where Esau settled with his flocks and herds.
  spellings: [Mount Seir, Seir]
  mentions:
    GEN: 14:6 32:3 33:14 33:16 36:8 36:9 36:30
    NUM: '24:18'
    DEU: 1:2 1:44 2:1 2:4 2:5 2:8 2:12 2:22 2:29 33:2
    JOS: 11:17 12:7 24:4
    JDG: '5:4'
  exclusions:
    GEN: 36:20 36:21
    JOS: '15:10'

bozrah:
  name: Bozrah
  feature: town
  rank: 3
  location: [30.746, 35.604]
  note: A clifftop city, known for its sheep. One of Edom’s first kings came from here.
  mentions:
    GEN: '36:33'

teman:
  name: Teman
  feature: land
  rank: 3
  location: [30.331, 35.485]
  uncertain: true
  note: A part of Edom that was famous for its wise men. King Husham came from here.
  spellings: [land of the Temanites]
  mentions:
    GEN: '36:34'

punon:
  name: Punon
  feature: camp
  rank: 3
  location: [30.628, 35.494]
  note: Israel camped here, among hills where people dug for copper.
  mentions:
    NUM: 33:42 33:43

zalmonah:
  name: Zalmonah
  feature: camp
  rank: 3
  location: [30.812, 35.373]
  uncertain: true
  note: The first camp after Mount Hor, on the long way around Edom.
  mentions:
    NUM: 33:41 33:42

oboth:
  name: Oboth
  feature: camp
  rank: 3
  location: [30.617, 35.19]
  uncertain: true
  note: Israel’s next camp after Moses lifted up the bronze serpent.
  mentions:
    NUM: 21:10 21:11 33:43 33:44

hazazon-tamar:
  name: Hazazon Tamar
  feature: town
  rank: 3
  location: [30.809, 35.246]
  uncertain: true
  note: A town named for its palm trees. Four kings from the east passed through in Abram’s day.
  mentions:
    GEN: '14:7'

arabah:
  name: Arabah
  feature: valley
  rank: 2
  location: [30.25, 35.12]
  note: A long, hot, deep valley that runs from the Sea of Chinnereth all the way to the Red Sea.
  mentions:
    DEU: 1:1 1:7 2:8 3:17 4:49 11:30
    JOS: 3:16 8:14 11:2 11:16 12:1 12:3 12:8 18:18
  exclusions:
    JOS: 15:6 15:61 18:22

salt-sea:
  name: Salt Sea
  otherNames: [Dead Sea]
  feature: sea
  rank: 1
  location: [31.5, 35.48]
  note: The lowest lake on earth. It is too salty for fish, and you can float in it without trying.
  spellings: [Salt Sea, sea of the Arabah]
  mentions:
    GEN: '14:3'
    NUM: 34:3 34:12
    DEU: 3:17 4:49
    JOS: 3:16 12:3 15:2 15:5 18:19

sodom:
  name: Sodom
  feature: town
  rank: 1
  location: [31.2, 35.55]
  uncertain: true
  note: Lot chose to live in this city. Abraham bravely begged God to spare it for the sake of ten good people.
  mentions:
    GEN: 10:19 13:10 13:12 13:13 14:2 14:8 14:10 14:11 14:12 14:17 14:21 14:22 18:16 18:20 18:22 18:26 19:1 19:4
      19:24 19:28
    DEU: 29:23 32:32

gomorrah:
  name: Gomorrah
  feature: town
  rank: 2
  location: [31.12, 35.54]
  uncertain: true
  note: Sodom’s neighbor on a plain that was once as green as a garden.
  mentions:
    GEN: 10:19 13:10 14:2 14:8 14:10 14:11 18:20 19:24 19:28
    DEU: 29:23 32:32

admah:
  name: Admah
  feature: town
  rank: 3
  location: [31.26, 35.57]
  uncertain: true
  note: One of the five cities of the plain. Its king was named Shinab.
  mentions:
    GEN: 10:19 14:2 14:8
    DEU: '29:23'

zeboiim:
  name: Zeboiim
  feature: town
  rank: 3
  location: [30.94, 35.46]
  uncertain: true
  note: One of the five cities of the plain, always named together with Admah.
  mentions:
    GEN: 10:19 14:2 14:8
    DEU: '29:23'

zoar:
  name: Zoar
  otherNames: [Bela]
  feature: town
  rank: 2
  location: [31.037, 35.488]
  uncertain: true
  note: Its name means “little.” Lot ran to this small town and was safe.
  spellings: [Zoar, Bela]
  mentions:
    GEN: 13:10 14:2 14:8 19:22 19:23 19:30
    DEU: '34:3'
  exclusions:
    GEN: 36:32 36:33 46:21
    NUM: 26:38 26:40

valley-of-siddim:
  name: Valley of Siddim
  feature: valley
  rank: 3
  location: [31.03, 35.36]
  uncertain: true
  note: Four kings met five kings in this valley, which was full of sticky tar pits.
  spellings: [Siddim]
  mentions:
    GEN: 14:3 14:8 14:10
