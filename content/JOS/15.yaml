title: Judah’s land and Achsah’s springs
story: Sharing out the land
intro: The first share goes to the big tribe of Judah. Trace its border in the air with your finger as it goes up, down and along. Every town in the list was somebody’s home.
talk: Achsah told her father just what she needed, and he gave her even more. What would you like to ask your Father in heaven for?

speeches: |
  16 He who | caleb | announcing
  18 What do | caleb | fondly
  19 Give me | achsah | hopefully

scenes:
  - from: 1
    title: From the Salt Sea to the Great Sea
    alt: A boy follows a line of boundary stones from white heaps of salt on the shore, under Judah’s lion banner.
    picture: |
      seashore noon
      salt-mounds 24 size:1.1 focus
      boy 54 walking happy holding:staff size:1.2
      boundary-stone 72 size:0.7 y:97
      boundary-stone 91 size:0.6 y:94
      banner 82 lion y:88
  - from: 13
    title: The upper and lower springs
    event: true
    alt: Achsah dances with her water jar beside two springs, one above the other, as Caleb smiles.
    picture: |
      desert morning
      tiered-springs 50 middle size:1.35
      achsah 18 dancing focus
      jar 34
      caleb 86 old left welcoming
  - from: 20
    title: Towns of the South and the lowland
    alt: A camel and a fox pass Judah’s lion banner, with little villages dotted all across the dry South.
    picture: |
      desert afternoon
      village 22 far size:0.7
      village 84 far size:0.7
      village 84 back size:0.5
      camel 48 walking saddled size:0.85 focus
      boy on:camel waving
      fox 86 walking
      banner 12 middle lion
  - from: 48
    title: Hill towns and En Gedi
    alt: Wild goats climb beside the spring of En Gedi, below one of Judah’s hilltop towns.
    picture: |
      hills sunset
      flat-topped-cliff 26 back size:1.7
      village on:flat-topped-cliff size:0.3
      gushing-rock 66 left size:0.9
      goat 78 left y:55 size:0.85 color:brown focus
      goat 20 color:brown
      salt-mounds 88 size:0.5 y:98

echoes: |
  5 the Salt Sea
  19 Give me a blessing
  32 with their villages
  62 the City of Salt

questions: |
  100 | 19 | What did Achsah ask her father to give her for her dry land? | Springs of water | Bags of gold | Flocks of sheep | Baskets of seed
  200 | 16 | Who was Achsah’s father? | Caleb | Joshua | Moses | Eleazar
  300 | 5 | Which sea was the east border of Judah’s land? | The Salt Sea | The Red Sea | The great sea | The sea of Chinnereth
  400 | 17 | Who took Kiriath Sepher and married Achsah? | Othniel | Ehud | Phinehas | Barak
  500 | 63 | Which people did Judah fail to drive out of Jerusalem? | The Jebusites | The Hivites | The Perizzites | The Girgashites

puzzleWords: |
  1 Judah | The tribe whose land lay between two seas
  17 Othniel | He married Caleb’s daughter
