hebron:
  name: Hebron
  otherNames: [Kiriath Arba]
  feature: town
  rank: 1
  location: [31.525, 35.102]
  note: Abraham and Sarah lived by this hill town. Caleb asked for it when he was eighty-five and still strong.
  spellings: [Hebron, Kiriath Arba]
  mentions:
    GEN: 13:18 23:2 23:19 35:27 37:14
    NUM: '13:22'
    JOS: 10:3 10:5 10:23 10:36 10:39 11:21 12:10 14:13 14:14 14:15 15:13 15:54 20:7 21:11 21:13
    JDG: 1:10 1:20 16:3
  exclusions:
    EXO: '6:18'
    NUM: '3:19'

judea:
  name: Judea
  feature: land
  rank: 3
  location: [31.63, 35.2]
  note: The hill country around Jerusalem. Tobit remembered how the king of Assyria had to flee from it.
  mentions:
    TOB: '1:18'

mamre:
  name: Mamre
  feature: camp
  rank: 1
  location: [31.556, 35.105]
  note: Three visitors came to Abraham’s tent under the oaks here, and Sarah laughed at their news.
  mentions:
    GEN: 13:18 14:13 18:1 23:17 23:19 25:9 35:27 49:30 50:13
  exclusions:
    GEN: '14:24'

machpelah:
  name: Machpelah
  feature: landmark
  rank: 2
  location: [31.518, 35.132]
  note: Abraham bought this field and its cave as a resting place for Sarah. It was the first land he owned.
  mentions:
    GEN: 23:9 23:17 23:19 25:9 49:30 50:13

valley-of-eshcol:
  name: Valley of Eshcol
  feature: valley
  rank: 2
  location: [31.565, 35.07]
  uncertain: true
  note: The spies cut a bunch of grapes here so big that two men carried it on a pole.
  spellings: [Eshcol]
  mentions:
    NUM: 13:23 13:24 32:9
    DEU: '1:24'
  exclusions:
    GEN: 14:13 14:24

bethlehem:
  name: Bethlehem
  otherNames: [Ephrath]
  feature: town
  rank: 1
  location: [31.704, 35.208]
  note: Its name means “house of bread.” Ruth gathered barley here, and long afterward Jesus was born here.
  spellings: [Bethlehem, Ephrath, Ephrathah]
  mentions:
    GEN: 35:16 35:19 48:7
    JDG: 17:7 17:8 17:9 19:1 19:2 19:18
    RUT: 1:1 1:2 1:19 1:22 2:4 4:11
  exclusions:
    JOS: '19:15'
    JDG: 12:8 12:10

tower-of-eder:
  name: Tower of Eder
  feature: landmark
  rank: 3
  location: [31.695, 35.24]
  uncertain: true
  note: A lookout for shepherds. Jacob pitched his tent just beyond it.
  spellings: [tower of Eder]
  mentions:
    GEN: '35:21'

jerusalem:
  name: Jerusalem
  otherNames: [Salem, Jebus]
  feature: town
  rank: 1
  location: [31.772, 35.23]
  note: Its king Melchizedek brought Abram bread and wine. Tobit sang that it would shine with jewels one day.
  spellings: [Jerusalem, Salem, Jebus]
  mentions:
    GEN: '14:18'
    JOS: 10:1 10:3 10:5 10:23 12:10 15:8 15:63 18:28
    JDG: 1:7 1:8 1:21 19:10 19:11
    TOB: 1:4 1:6 1:7 5:13 13:8 13:9 13:16 13:17 14:4 14:5

moriah:
  name: Moriah
  feature: mountain
  rank: 2
  location: [31.794, 35.24]
  uncertain: true
  note: Abraham trusted God on this mountain, and God provided a ram.
  spellings: [Moriah, Will Provide]
  mentions:
    GEN: 22:2 22:14

valley-of-shaveh:
  name: Valley of Shaveh
  otherNames: [King’s Valley]
  feature: valley
  rank: 3
  location: [31.756, 35.252]
  uncertain: true
  note: Two kings came out to meet Abram here after he rescued Lot.
  spellings: [valley of Shaveh, King’s Valley]
  mentions:
    GEN: '14:17'

valley-of-hinnom:
  name: Valley of Hinnom
  feature: valley
  rank: 3
  location: [31.76, 35.205]
  note: The border between Judah and Benjamin ran through this valley, just below Jerusalem.
  spellings: [Hinnom]
  mentions:
    JOS: 15:8 18:16

nephtoah:
  name: Nephtoah
  feature: well
  rank: 3
  location: [31.794, 35.197]
  note: A spring on Judah’s border. Its water still runs today.
  mentions:
    JOS: 15:9 18:15

debir:
  name: Debir
  otherNames: [Kiriath Sepher]
  feature: town
  rank: 2
  location: [31.432, 35.015]
  note: Its old name means “town of books.” Caleb’s daughter Achsah asked for springs of water nearby, and got them.
  spellings: [Debir, Kiriath Sepher, Kiriath Sannah]
  mentions:
    JOS: 10:38 10:39 11:21 12:13 15:15 15:16 15:49 21:15
    JDG: 1:11 1:12
  exclusions:
    JOS: 10:3 13:26 15:7

anab:
  name: Anab
  feature: town
  rank: 3
  location: [31.412, 34.955]
  note: A hill town where very tall people lived. Its name means “grape.”
  mentions:
    JOS: 11:21 15:50

eshtemoa:
  name: Eshtemoa
  feature: town
  rank: 3
  location: [31.401, 35.067]
  note: A hill town that was given to Aaron’s family, the priests.
  spellings: [Eshtemoa, Eshtemoh]
  mentions:
    JOS: 15:50 21:14

jattir:
  name: Jattir
  feature: town
  rank: 3
  location: [31.352, 35.016]
  note: A town for the priests, where the hills slope down to the desert.
  mentions:
    JOS: 15:48 21:14

maon:
  name: Maon
  feature: town
  rank: 3
  location: [31.409, 35.134]
  note: A town of Judah in sheep country. David later hid in the wilderness nearby.
  mentions:
    JOS: '15:55'

en-gedi:
  name: En Gedi
  feature: town
  rank: 2
  location: [31.46, 35.37]
  note: The “spring of the young goat,” where a waterfall tumbles down desert cliffs.
  mentions:
    JOS: '15:62'

city-of-salt:
  name: City of Salt
  feature: town
  rank: 3
  location: [31.74, 35.44]
  uncertain: true
  note: A desert town by the Salt Sea. Very old Bible scrolls were found in caves near here.
  mentions:
    JOS: '15:62'

beth-zur:
  name: Beth Zur
  feature: town
  rank: 3
  location: [31.589, 35.094]
  note: Its name means “house of rock.” It guarded the high road to Hebron.
  mentions:
    JOS: '15:58'

adullam:
  name: Adullam
  feature: town
  rank: 3
  location: [31.652, 35.002]
  note: A town among hills that are full of caves. Judah’s friend Hirah came from here.
  mentions:
    JOS: 12:15 15:35

keilah:
  name: Keilah
  feature: town
  rank: 3
  location: [31.614, 35.004]
  note: A walled town among the grain fields of Judah.
  mentions:
    JOS: '15:44'

mareshah:
  name: Mareshah
  feature: town
  rank: 3
  location: [31.593, 34.898]
  note: Its rock is so soft that people later carved whole rooms underground for their doves.
  mentions:
    JOS: '15:44'

makkedah:
  name: Makkedah
  feature: town
  rank: 2
  location: [31.535, 34.967]
  uncertain: true
  note: Five kings ran away from Joshua and hid in a cave here.
  mentions:
    JOS: 10:10 10:16 10:17 10:21 10:28 10:29 12:16 15:41

libnah:
  name: Libnah
  feature: town
  rank: 3
  location: [31.63, 34.873]
  uncertain: true
  note: A town in the low hills that Joshua took. It became a home for priests.
  mentions:
    JOS: 10:29 10:31 10:32 10:39 12:15 15:42 21:13
  exclusions:
    NUM: 33:20 33:21

lachish:
  name: Lachish
  feature: town
  rank: 2
  location: [31.565, 34.849]
  note: A strong city on a high mound. You can still walk up to its gate today.
  mentions:
    JOS: 10:3 10:5 10:23 10:31 10:32 10:33 10:34 10:35 12:11 15:39

eglon:
  name: Eglon
  feature: town
  rank: 3
  location: [31.492, 34.928]
  uncertain: true
  note: Its king was one of five who joined together against Gibeon.
  mentions:
    JOS: 10:3 10:5 10:23 10:34 10:36 10:37 12:12 15:39
  exclusions:
    JDG: 3:12 3:14 3:15 3:17

jarmuth:
  name: Jarmuth
  feature: town
  rank: 3
  location: [31.708, 34.975]
  note: King Piram’s city. Its huge stone walls were already old in Joshua’s day.
  mentions:
    JOS: 10:3 10:5 10:23 12:11 15:35
  exclusions:
    JOS: '21:29'

azekah:
  name: Azekah
  feature: town
  rank: 3
  location: [31.7, 34.936]
  note: Great hailstones fell from the sky all along the road to this town.
  mentions:
    JOS: 10:10 10:11 15:35

zorah:
  name: Zorah
  feature: town
  rank: 2
  location: [31.774, 34.985]
  note: Samson’s hometown. An angel told his mother that he was coming.
  mentions:
    JOS: 15:33 19:41
    JDG: 13:2 13:25 16:31 18:2 18:8 18:11

eshtaol:
  name: Eshtaol
  feature: town
  rank: 3
  location: [31.798, 34.986]
  uncertain: true
  note: Young Samson first felt God’s Spirit stir him between here and Zorah.
  mentions:
    JOS: 15:33 19:41
    JDG: 13:25 16:31 18:2 18:8 18:11

mahaneh-dan:
  name: Mahaneh Dan
  feature: camp
  rank: 3
  location: [31.8, 35.055]
  uncertain: true
  note: Its name means “camp of Dan.” Six hundred men of that tribe stopped here while looking for a new home.
  mentions:
    JDG: 13:25 18:12

timnah:
  name: Timnah
  feature: town
  rank: 2
  location: [31.785, 34.91]
  note: Samson met a lion by the vineyards here, and later made up a riddle about honey.
  mentions:
    JOS: 15:10 19:43
    JDG: 14:1 14:2 14:5
  exclusions:
    GEN: 38:12 38:13 38:14
    JOS: '15:57'

timnah-hills:
  name: Timnah in the hills
  feature: town
  rank: 3
  location: [31.44, 35.16]
  uncertain: true
  note: A hill town where Judah’s sheep had their woolly coats cut each spring.
  spellings: [Timnah]
  mentions:
    GEN: 38:12 38:13 38:14
    JOS: '15:57'
  exclusions:
    JOS: 15:10 19:43
    JDG: 14:1 14:2 14:5

valley-of-sorek:
  name: Valley of Sorek
  feature: valley
  rank: 3
  location: [31.79, 34.95]
  note: A valley of vineyards where Delilah lived. She kept asking Samson for his secret.
  spellings: [Sorek]
  mentions:
    JDG: '16:4'

beth-shemesh:
  name: Beth Shemesh
  feature: town
  rank: 3
  location: [31.751, 34.975]
  note: A town for the priests. Its name means “house of the sun.”
  spellings: [Beth Shemesh, Irshemesh]
  mentions:
    JOS: 15:10 19:41 21:16
  exclusions:
    JOS: 19:22 19:38
    JDG: '1:33'

lehi:
  name: Lehi
  feature: landmark
  rank: 3
  location: [31.735, 35.01]
  uncertain: true
  note: Samson snapped two new ropes here. When he was thirsty, God opened a spring for him.
  spellings: [Lehi, En Hakkore, Ramath Lehi]
  mentions:
    JDG: 15:9 15:14 15:17 15:19

rock-of-etam:
  name: Rock of Etam
  feature: landmark
  rank: 3
  location: [31.764, 35.026]
  uncertain: true
  note: Samson lived in a cave in this rock, and three thousand men came to get him.
  spellings: [Etam]
  mentions:
    JDG: 15:8 15:11

philistia:
  name: Philistia
  feature: land
  rank: 2
  location: [31.58, 34.68]
  note: The coastland of the Philistines, who came from over the sea and had five great cities.
  spellings: [Philistia, land of the Philistines]
  mentions:
    GEN: 21:32 21:34
    EXO: 13:17 15:14

gaza:
  name: Gaza
  feature: town
  rank: 1
  location: [31.504, 34.464]
  note: Samson pulled up this city’s gates at midnight and carried them off on his shoulders.
  mentions:
    GEN: '10:19'
    DEU: '2:23'
    JOS: 10:41 11:22 15:47
    JDG: 1:18 6:4 16:1 16:21

ashkelon:
  name: Ashkelon
  feature: town
  rank: 3
  location: [31.66, 34.57]
  note: A Philistine harbor city. Scallions, the little green onions, are named after it.
  mentions:
    JDG: 1:18 14:19

ashdod:
  name: Ashdod
  feature: town
  rank: 3
  location: [31.757, 34.658]
  note: One of the five Philistine cities, just behind the sand dunes.
  mentions:
    JOS: 11:22 15:46 15:47

ekron:
  name: Ekron
  feature: town
  rank: 3
  location: [31.777, 34.852]
  note: A Philistine city that became famous for its olive oil.
  mentions:
    JOS: 13:3 15:11 15:45 15:46 19:43
    JDG: '1:18'

gath:
  name: Gath
  feature: town
  rank: 3
  location: [31.7, 34.847]
  note: A few giants still lived here after Joshua’s day. Goliath came from this city.
  mentions:
    JOS: '11:22'
  exclusions:
    JOS: 19:13 19:45 21:24 21:25

gezer:
  name: Gezer
  feature: town
  rank: 3
  location: [31.859, 34.919]
  note: A city that guarded the road from the coast up into the hills.
  mentions:
    JOS: 10:33 12:12 16:3 16:10 21:21
    JDG: '1:29'

joppa:
  name: Joppa
  feature: town
  rank: 2
  location: [32.05, 34.77]
  note: A very old harbor. Long afterward, Jonah boarded a ship here.
  mentions:
    JOS: '19:46'
