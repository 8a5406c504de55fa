canaan:
  name: Canaan
  feature: land
  rank: 1
  location: [32.38, 35.05]
  note: The land that God promised to Abraham’s family, flowing with milk and honey.
  mentions:
    GEN: 11:31 12:5 13:12 16:3 17:8 23:2 23:19 28:1 28:6 28:8 31:18 33:18 35:6 36:2 36:5 36:6 37:1 42:5 42:7 42:13
      42:29 42:32 44:8 45:17 45:25 46:6 46:12 46:31 47:1 47:4 47:13 47:14 47:15 48:3 48:7 49:30 50:5 50:13
    EXO: 6:4 15:15 16:35
    LEV: 14:34 18:3 25:38
    NUM: 13:2 13:17 26:19 32:30 32:32 33:40 33:51 34:2 34:29 35:10 35:14
    DEU: '32:49'
    JOS: 5:12 14:1 21:2 22:9 22:10 22:11 22:32 24:3
    JDG: 3:1 4:2 4:23 4:24 5:19 21:12
  exclusions:
    GEN: 9:18 9:22 9:25 9:26 9:27 10:6 10:15

jordan:
  name: Jordan
  feature: river
  rank: 1
  location: [32.0, 35.53]
  note: This winding river stopped flowing when the priests stepped in, and all Israel crossed on dry ground.
  mentions:
    GEN: 13:10 13:11 32:10 50:10 50:11
    NUM: 13:29 22:1 26:3 26:63 31:12 32:5 32:19 32:21 32:29 32:32 33:48 33:49 33:50 33:51 34:12 34:15 35:1 35:10
      35:14 36:13
    DEU: 1:1 1:5 2:29 3:8 3:17 3:20 3:25 3:27 4:21 4:22 4:26 4:41 4:46 4:47 4:49 9:1 11:30 11:31 12:10 27:2 27:4
      27:12 30:18 31:2 31:13 32:47
    JOS: 1:2 1:11 1:14 1:15 2:7 2:10 3:1 3:8 3:11 3:13 3:14 3:15 3:17 4:1 4:3 4:5 4:7 4:8 4:9 4:10 4:16 4:17 4:18
      4:19 4:20 4:22 4:23 5:1 7:7 9:1 9:10 12:1 12:7 13:8 13:23 13:27 13:32 14:3 15:5 16:1 16:7 17:5 18:7 18:12
      18:19 18:20 19:22 19:33 19:34 20:8 22:4 22:7 22:10 22:11 22:25 23:4 24:8 24:11
    JDG: 3:28 5:17 7:24 7:25 8:4 10:8 10:9 11:13 11:22 12:5 12:6

jericho:
  name: Jericho
  otherNames: [City of palm trees]
  feature: town
  rank: 1
  location: [31.872, 35.445]
  note: Israel marched around it for seven days. The trumpets blew, the people shouted, and the walls fell flat.
  spellings: [Jericho, city of palm trees]
  mentions:
    NUM: 22:1 26:3 26:63 31:12 33:48 33:50 34:15 35:1 36:13
    DEU: 32:49 34:1 34:3
    JOS: 2:1 2:2 2:3 3:16 4:13 4:19 5:10 5:13 6:1 6:2 6:25 6:26 7:2 8:2 9:3 10:1 10:28 10:30 12:9 13:32 16:1 16:7
      18:12 18:21 20:8 24:11
    JDG: 1:16 3:13

gilgal:
  name: Gilgal
  feature: camp
  rank: 2
  location: [31.885, 35.505]
  uncertain: true
  note: Israel’s first camp in Canaan. Joshua set up twelve stones here, so that children would ask why.
  mentions:
    DEU: '11:30'
    JOS: 4:19 4:20 5:9 5:10 9:6 10:6 10:7 10:9 10:15 10:43 14:6
    JDG: 2:1 3:19
  exclusions:
    JOS: 12:23 15:7

adam:
  name: Adam
  feature: town
  rank: 3
  location: [32.1, 35.56]
  note: The Jordan’s water piled up in a heap by this town while Israel crossed far downstream.
  mentions:
    JOS: '3:16'
  exclusions:
    GEN: 3:17 3:21 4:25 5:1 5:2 5:3 5:4 5:5
    TOB: '8:6'

beth-barah:
  name: Beth Barah
  feature: landmark
  rank: 3
  location: [32.06, 35.5]
  uncertain: true
  note: A shallow place in the Jordan. Gideon sent runners to ask the men of Ephraim to guard it.
  mentions:
    JDG: '7:24'

zarethan:
  name: Zarethan
  feature: town
  rank: 3
  location: [32.16, 35.585]
  uncertain: true
  note: A town in the Jordan valley, near the place where the river stood still.
  spellings: [Zarethan, Zererah]
  mentions:
    JOS: '3:16'
    JDG: '7:22'

abel-mizraim:
  name: Abel Mizraim
  otherNames: [Threshing floor of Atad]
  feature: landmark
  rank: 3
  location: [31.925, 35.51]
  uncertain: true
  note: Joseph and a great crowd from Egypt stopped here for seven days to mourn for Jacob.
  spellings: [Abel Mizraim, Atad]
  mentions:
    GEN: 50:10 50:11

beth-hoglah:
  name: Beth Hoglah
  feature: town
  rank: 3
  location: [31.82, 35.501]
  uncertain: true
  note: A border village. Its name means “house of the partridge.”
  mentions:
    JOS: 15:6 18:19 18:21

valley-of-achor:
  name: Valley of Achor
  feature: valley
  rank: 3
  location: [31.717, 35.383]
  uncertain: true
  note: Its name means “trouble.” A prophet later promised that it would become a door of hope.
  spellings: [Achor]
  mentions:
    JOS: 7:24 7:26 15:7

adummim:
  name: Adummim
  feature: landmark
  rank: 3
  location: [31.817, 35.361]
  note: A pass of red rocks on the steep road from Jericho up to Jerusalem.
  mentions:
    JOS: 15:7 18:17

bethel:
  name: Bethel
  otherNames: [Luz]
  feature: town
  rank: 1
  location: [31.93, 35.225]
  note: Jacob slept here with a stone for a pillow and dreamed of a stairway to heaven. He named it “house of God.”
  spellings: [Bethel, Luz, El Beth El]
  mentions:
    GEN: 12:8 13:3 28:19 31:13 35:1 35:3 35:6 35:7 35:8 35:15 35:16 48:3
    JOS: 7:2 8:9 8:12 8:17 12:9 12:16 16:1 16:2 18:13 18:22
    JDG: 1:22 1:23 4:5 20:18 20:26 20:31 21:2 21:19
  exclusions:
    JDG: '1:26'

allon-bacuth:
  name: Allon Bacuth
  feature: landmark
  rank: 3
  location: [31.912, 35.2]
  uncertain: true
  note: The “oak of weeping,” named for Deborah, the much-loved nurse of Rebekah.
  mentions:
    GEN: '35:8'

ai:
  name: Ai
  feature: town
  rank: 2
  location: [31.917, 35.261]
  uncertain: true
  note: Say “AY-eye.” Abram camped near this little town, and it took Joshua two tries to win it.
  mentions:
    GEN: 12:8 13:3
    JOS: 7:2 7:3 7:4 7:5 8:1 8:2 8:3 8:9 8:10 8:11 8:12 8:14 8:17 8:18 8:20 8:21 8:23 8:24 8:25 8:26 8:28 8:29 9:3
      10:1 10:2 12:9

beth-aven:
  name: Beth Aven
  feature: town
  rank: 3
  location: [31.89, 35.28]
  uncertain: true
  note: A village near Ai, where the hills drop away into wilderness.
  mentions:
    JOS: 7:2 18:12

bochim:
  name: Bochim
  feature: landmark
  rank: 3
  location: [31.965, 35.275]
  uncertain: true
  note: Its name means “weepers.” The people cried here when an angel said they had not listened to God.
  mentions:
    JDG: 2:1 2:5

gibeon:
  name: Gibeon
  feature: town
  rank: 1
  location: [31.848, 35.183]
  note: Its people tricked Joshua with moldy bread and patched sandals. Later the sun stood still above it.
  mentions:
    JOS: 9:3 9:17 10:1 10:2 10:4 10:5 10:6 10:10 10:12 10:41 11:19 18:25 21:17

aijalon:
  name: Aijalon
  feature: valley
  rank: 2
  location: [31.841, 35.024]
  note: Joshua told the moon to stop over this valley, and it did.
  mentions:
    JOS: 10:12 19:42 21:24
    JDG: '1:35'
  exclusions:
    JDG: '12:12'

beth-horon:
  name: Beth Horon
  feature: town
  rank: 3
  location: [31.895, 35.084]
  note: Two towns, an upper and a lower, with a steep path between them.
  mentions:
    JOS: 10:10 10:11 16:3 16:5 18:13 18:14 21:22

chephirah:
  name: Chephirah
  feature: town
  rank: 3
  location: [31.831, 35.107]
  note: One of the four towns of the Gibeonites, which Israel promised to spare.
  mentions:
    JOS: 9:17 18:26

beeroth:
  name: Beeroth
  feature: town
  rank: 3
  location: [31.824, 35.187]
  uncertain: true
  note: A town of the Gibeonites. Its name means “wells.”
  mentions:
    JOS: 9:17 18:25
  exclusions:
    DEU: '10:6'

kiriath-jearim:
  name: Kiriath Jearim
  otherNames: [Baalah]
  feature: town
  rank: 3
  location: [31.805, 35.105]
  note: The “town of forests.” Long afterward, the ark of the covenant stayed here for twenty years.
  spellings: [Kiriath Jearim, Kiriath Baal, Baalah]
  mentions:
    JOS: 9:17 15:9 15:10 15:60 18:14 18:15
    JDG: '18:12'
  exclusions:
    JOS: 15:11 15:29

gibeah:
  name: Gibeah
  feature: town
  rank: 2
  location: [31.823, 35.231]
  note: A town of Benjamin whose name means “hill.” Israel’s first king, Saul, later lived here.
  spellings: [Gibeah, Gibeath]
  mentions:
    JOS: '18:28'
    JDG: 19:12 19:13 19:14 19:15 19:16 20:4 20:5 20:9 20:10 20:13 20:14 20:15 20:19 20:20 20:21 20:25 20:29 20:30
      20:31 20:34 20:36 20:37 20:43
  exclusions:
    JOS: '15:57'

ramah:
  name: Ramah
  feature: town
  rank: 2
  location: [31.854, 35.232]
  note: Deborah sat under a palm tree between here and Bethel, and helped people settle their quarrels.
  mentions:
    JOS: '18:25'
    JDG: 4:5 19:13
  exclusions:
    JOS: 19:8 19:29 19:36

mizpah:
  name: Mizpah
  feature: town
  rank: 2
  location: [31.885, 35.216]
  note: Its name means “lookout.” All the tribes gathered here when they had something hard to decide.
  spellings: [Mizpah, Mizpeh]
  mentions:
    JOS: '18:26'
    JDG: 20:1 20:3 21:1 21:5 21:8
  exclusions:
    GEN: '31:49'
    JOS: 11:3 11:8 13:26 15:38
    JDG: 10:17 11:11 11:29 11:34

geba:
  name: Geba
  feature: town
  rank: 3
  location: [31.858, 35.261]
  note: A town for the priests, on the edge of a deep ravine.
  mentions:
    JOS: 18:24 21:17
  exclusions:
    JDG: '20:33'

anathoth:
  name: Anathoth
  feature: town
  rank: 3
  location: [31.815, 35.265]
  uncertain: true
  note: A town for the priests. The prophet Jeremiah was later born here.
  mentions:
    JOS: '21:18'

rock-of-rimmon:
  name: Rock of Rimmon
  feature: landmark
  rank: 3
  location: [31.935, 35.3]
  uncertain: true
  note: Six hundred men of Benjamin sheltered at this rock until the other tribes offered peace.
  spellings: [rock of Rimmon]
  mentions:
    JDG: 20:45 20:47 21:13

shiloh:
  name: Shiloh
  feature: town
  rank: 1
  location: [32.056, 35.289]
  note: After all its travels, the Tent of Meeting was set up here. Joshua shared out the land at its door.
  mentions:
    JOS: 18:1 18:8 18:9 18:10 19:51 21:2 22:9 22:12
    JDG: 18:31 21:12 21:19 21:21
  exclusions:
    JOS: '16:6'

seirah:
  name: Seirah
  feature: landmark
  rank: 3
  location: [31.988, 35.333]
  uncertain: true
  note: Ehud escaped to these hills and blew a trumpet to call Israel together.
  mentions:
    JDG: '3:26'

lebonah:
  name: Lebonah
  feature: town
  rank: 3
  location: [32.059, 35.25]
  uncertain: true
  note: A village on the highway, named in the Bible’s directions to Shiloh.
  mentions:
    JDG: '21:19'

hill-country-of-ephraim:
  name: Hill country of Ephraim
  feature: land
  rank: 2
  location: [32.09, 35.13]
  note: Steep, wooded hills in the middle of the land. Joshua told Joseph’s tribes to clear the forest for more room.
  spellings: [hill country of Ephraim]
  mentions:
    JOS: 17:15 19:50 20:7 21:21 24:30 24:33
    JDG: 2:9 3:27 4:5 7:24 10:1 17:1 17:8 18:2 18:13 19:1 19:16 19:18

timnath-serah:
  name: Timnath Serah
  otherNames: [Timnath Heres]
  feature: town
  rank: 2
  location: [32.008, 35.107]
  note: Joshua waited until every tribe had its land. Only then did he take this town for his own home.
  spellings: [Timnathserah, Timnath Heres]
  mentions:
    JOS: 19:50 24:30
    JDG: '2:9'

mount-gaash:
  name: Mount Gaash
  feature: mountain
  rank: 3
  location: [31.985, 35.1]
  uncertain: true
  note: Joshua was laid to rest just north of this hill, at the age of one hundred ten.
  spellings: [Gaash]
  mentions:
    JOS: '24:30'
    JDG: '2:9'

shechem:
  name: Shechem
  feature: town
  rank: 1
  location: [32.214, 35.282]
  note: Abram’s first stop in Canaan. Here Joshua asked the people to choose whom they would serve.
  mentions:
    GEN: 12:6 33:18 35:4 37:12 37:13 37:14
    JOS: 17:7 20:7 21:21 24:1 24:25 24:32
    JDG: 8:31 9:1 9:2 9:3 9:6 9:7 9:18 9:20 9:23 9:24 9:25 9:26 9:31 9:34 9:39 9:41 9:46 9:47 9:49 9:57 21:19
  exclusions:
    GEN: 33:19 34:2 34:4 34:6 34:8 34:11 34:13 34:18 34:20 34:24 34:26
    NUM: '26:31'
    JOS: '17:2'
    JDG: '9:28'
  phrases:
    JOS 24:32: [in Shechem]

oak-of-moreh:
  name: Oak of Moreh
  feature: landmark
  rank: 3
  location: [32.205, 35.31]
  uncertain: true
  note: By this great tree God promised Abram the land, and Abram built an altar.
  spellings: [oak of Moreh, oaks of Moreh]
  mentions:
    GEN: '12:6'
    DEU: '11:30'

mount-ebal:
  name: Mount Ebal
  feature: mountain
  rank: 2
  location: [32.24, 35.273]
  note: Joshua built an altar of uncut stones here and read the law aloud, with the children listening too.
  mentions:
    DEU: 11:29 27:4 27:13
    JOS: 8:30 8:33

mount-gerizim:
  name: Mount Gerizim
  feature: mountain
  rank: 2
  location: [32.193, 35.265]
  note: The mountain of blessing. Jotham stood on top and shouted his story of the trees that wanted a king.
  mentions:
    DEU: 11:29 27:12
    JOS: '8:33'
    JDG: '9:7'

arumah:
  name: Arumah
  feature: town
  rank: 3
  location: [32.148, 35.322]
  note: Gideon’s son Abimelech lived here while he ruled over Shechem.
  mentions:
    JDG: '9:41'

mount-zalmon:
  name: Mount Zalmon
  feature: mountain
  rank: 3
  location: [32.17, 35.24]
  uncertain: true
  note: A wooded mountain near Shechem. Its name means “shady.”
  mentions:
    JDG: '9:48'

thebez:
  name: Thebez
  feature: town
  rank: 3
  location: [32.322, 35.369]
  uncertain: true
  note: Everyone in this town ran into its strong tower, and they were saved.
  mentions:
    JDG: '9:50'

tirzah:
  name: Tirzah
  feature: town
  rank: 3
  location: [32.287, 35.338]
  note: The last on Joshua’s list of thirty-one royal cities. Its name means “delight.”
  mentions:
    JOS: '12:24'
  exclusions:
    NUM: 26:33 27:1 36:11
    JOS: '17:3'

tappuah:
  name: Tappuah
  feature: town
  rank: 3
  location: [32.104, 35.23]
  note: A border town with a tasty name. It means “apple.”
  spellings: [Tappuah, En Tappuah]
  mentions:
    JOS: 12:17 16:8 17:7 17:8
  exclusions:
    JOS: 15:34 15:53

brook-of-kanah:
  name: Brook of Kanah
  feature: river
  rank: 3
  location: [32.14, 34.98]
  note: The “brook of reeds” ran between the lands of Joseph’s two sons.
  spellings: [brook of Kanah]
  mentions:
    JOS: 16:8 17:9

pirathon:
  name: Pirathon
  feature: town
  rank: 3
  location: [32.191, 35.166]
  note: Home of the judge Abdon, whose sons and grandsons rode on seventy donkeys.
  mentions:
    JDG: '12:15'

shamir:
  name: Shamir
  feature: town
  rank: 3
  location: [32.276, 35.195]
  uncertain: true
  note: Home of Tola, who quietly judged Israel for twenty-three years.
  mentions:
    JDG: 10:1 10:2
  exclusions:
    JOS: '15:48'

aphek:
  name: Aphek
  feature: town
  rank: 3
  location: [32.105, 34.93]
  note: A city beside great springs. Everyone on the coast road had to pass it.
  mentions:
    JOS: '12:18'
  exclusions:
    JOS: 13:4 19:30

dothan:
  name: Dothan
  feature: town
  rank: 1
  location: [32.413, 35.24]
  note: Joseph came here in his colorful coat to find his brothers, and they put him in a dry pit.
  mentions:
    GEN: '37:17'

bezek:
  name: Bezek
  feature: town
  rank: 3
  location: [32.369, 35.397]
  uncertain: true
  note: The tribes of Judah and Simeon teamed up and won their first battle here.
  mentions:
    JDG: 1:4 1:5
  exclusions:
    JDG: 1:6 1:7
  phrases:
    JDG 1:5: [in Bezek]

abel-meholah:
  name: Abel Meholah
  feature: town
  rank: 3
  location: [32.37, 35.53]
  uncertain: true
  note: The “meadow of dancing.” The army of Midian fled this way from Gideon’s trumpets.
  mentions:
    JDG: '7:22'
