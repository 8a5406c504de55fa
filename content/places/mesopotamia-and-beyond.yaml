eden:
  name: Eden
  feature: land
  rank: 1
  location: [40.383, 44.95]
  uncertain: true
  note: God planted a garden here for the first man and woman. Nobody knows where it was, but two of its rivers begin in these highlands.
  mentions:
    GEN: 2:8 2:10 2:15 3:23 3:24 4:16

nod:
  name: Nod
  feature: land
  rank: 3
  location: [40.1, 47.6]
  uncertain: true
  note: Its name means “wandering.” Cain went to live here, and all we know is that it lay east of Eden.
  mentions:
    GEN: '4:16'

ararat:
  name: Ararat
  feature: mountain
  rank: 1
  location: [39.703, 44.3]
  uncertain: true
  note: Noah’s ship came to rest on these mountains. The tallest one wears snow all year long.
  mentions:
    GEN: '8:4'
    TOB: '1:21'

babel:
  name: Babel
  otherNames: [Babylon]
  feature: town
  rank: 1
  location: [32.543, 44.422]
  note: People tried to build a tower up to the sky here, until they could no longer understand each other’s words.
  mentions:
    GEN: 10:10 11:9

shinar:
  name: Shinar
  feature: land
  rank: 2
  location: [31.75, 44.6]
  note: A flat land between two rivers. It had hardly any stone, so people built with baked mud bricks.
  mentions:
    GEN: 10:10 11:2 14:1 14:9

erech:
  name: Erech
  otherNames: [Uruk]
  feature: town
  rank: 3
  location: [31.322, 45.636]
  note: One of the first great cities. Some of the oldest writing in the world was dug up here, pressed into clay.
  mentions:
    GEN: '10:10'

accad:
  name: Accad
  feature: town
  rank: 3
  location: [33.026, 44.392]
  uncertain: true
  note: A city of Nimrod the hunter. It once ruled an empire, yet no one has found its ruins.
  mentions:
    GEN: '10:10'

calneh:
  name: Calneh
  feature: town
  rank: 3
  location: [32.126, 45.231]
  uncertain: true
  note: One of the four cities where the kingdom of Nimrod began.
  mentions:
    GEN: '10:10'

calah:
  name: Calah
  feature: town
  rank: 3
  location: [36.098, 43.329]
  note: A royal city of Assyria. Stone bulls with wings stood guard at its palace doors.
  mentions:
    GEN: 10:11 10:12

nineveh:
  name: Nineveh
  feature: town
  rank: 1
  location: [36.359, 43.153]
  note: The great city of Assyria. Tobit lived here, far from home, and shared his bread with the hungry.
  spellings: [Nineveh, Ninevah]
  mentions:
    GEN: 10:11 10:12
    TOB: 1:3 1:10 1:17 1:22 7:3 11:1 11:16 11:17 14:4 14:8 14:10 14:15

assyria:
  name: Assyria
  otherNames: [Asshur]
  feature: land
  rank: 1
  location: [35.457, 43.263]
  note: A mighty kingdom on the Tigris. Its kings carried Tobit and his neighbors away from Galilee.
  spellings: [Assyria, Asshur]
  mentions:
    GEN: 2:14 10:11 25:18
    NUM: 24:22 24:24
  exclusions:
    GEN: '10:22'

tigris:
  name: Tigris
  otherNames: [Hiddekel]
  feature: river
  rank: 1
  location: [35.0, 43.45]
  note: One of the four rivers of Eden. Tobias went down to wash in it, and a big fish leaped out at him.
  spellings: [Tigris, Hiddekel]
  mentions:
    GEN: '2:14'
    TOB: '6:1'

euphrates:
  name: Euphrates
  otherNames: [The River]
  feature: river
  rank: 1
  location: [34.42, 41.1]
  note: The longest river in these lands. It was so famous that people just called it the River.
  spellings: [Euphrates, the River]
  mentions:
    GEN: 2:14 15:18 31:21
    EXO: '23:31'
    NUM: '22:5'
    DEU: 1:7 11:24
    JOS: 1:4 24:2 24:3 24:14 24:15

ur:
  name: Ur
  otherNames: [Ur of the Chaldees]
  feature: town
  rank: 1
  location: [30.962, 46.104]
  note: Abram grew up in this city, under a huge stepped tower of brick. His long journey began here.
  mentions:
    GEN: 11:28 11:31 15:7

haran:
  name: Haran
  feature: town
  rank: 1
  location: [36.864, 39.033]
  note: Here God called Abram to set out for a new land. Later, Jacob met Rachel at a well nearby.
  spellings: [Haran, city of Nahor]
  mentions:
    GEN: 11:31 11:32 12:4 12:5 24:10 27:43 28:10 29:4
  exclusions:
    GEN: 11:26 11:27 11:28 11:29
    NUM: '32:36'
  phrases:
    GEN 11:31: [to Haran]

paddan-aram:
  name: Paddan Aram
  feature: land
  rank: 2
  location: [36.55, 39.65]
  note: The sheep country where Rebekah grew up, and where Jacob worked twenty years for his uncle Laban.
  spellings: [Paddan Aram, Paddan]
  mentions:
    GEN: 25:20 28:2 28:5 28:6 28:7 31:18 33:18 35:9 35:26 46:15 48:7

mesopotamia:
  name: Mesopotamia
  feature: land
  rank: 2
  location: [35.9, 41.3]
  note: Its name means “between the rivers.” Abraham’s servant came here with ten camels to find a wife for Isaac.
  mentions:
    GEN: '24:10'
    DEU: '23:4'
    JDG: 3:8 3:10

pethor:
  name: Pethor
  feature: town
  rank: 2
  location: [36.701, 38.087]
  uncertain: true
  note: Balaam’s home by the Euphrates. He set out from here on a donkey that saw more than he did.
  mentions:
    NUM: '22:5'
    DEU: '23:4'

elam:
  name: Elam
  otherNames: [Elymais]
  feature: land
  rank: 2
  location: [32.189, 48.258]
  note: An old kingdom under the eastern mountains. Its king marched all the way to Canaan in Abram’s day.
  spellings: [Elam, Elymais]
  mentions:
    GEN: 14:1 14:9
    TOB: '2:10'
  exclusions:
    GEN: '10:22'

media:
  name: Media
  feature: land
  rank: 1
  location: [35.75, 49.3]
  note: A high land known for fine horses. Tobit left his silver here and sent his son to bring it back.
  mentions:
    TOB: 1:14 1:15 3:7 4:1 4:20 5:5 9:2 11:15 14:4 14:14

ecbatana:
  name: Ecbatana
  feature: town
  rank: 1
  location: [34.806, 48.516]
  note: Sarah’s home in the mountains of Media. Her wedding feast with Tobias lasted fourteen days.
  mentions:
    TOB: 3:7 6:5 7:1 14:12 14:14

rages:
  name: Rages
  feature: town
  rank: 1
  location: [35.59, 51.44]
  note: The farthest city on the map. Gabael kept Tobit’s bags of silver here for years, with their seals unbroken.
  mentions:
    TOB: 1:14 4:1 4:20 5:5 6:9 6:12 9:2
