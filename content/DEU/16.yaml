title: Three feasts for everyone
story: Worship in the new land
intro: In spring, in early summer and in fall, the roads will fill with families on their way to celebrate. Moses makes sure that nobody is left off the guest list.
talk: Widows, orphans and foreigners were all invited to the feasts. Who might be alone at our next feast, and how could we include them?
speeches: |
  1-8 Observe the month ... | moses | reverently
  9-12 You shall count ... | moses | gladly
  13-17 You shall keep ... | moses | joyfully
  18-22 You shall make judges ... | moses | firmly
scenes:
  - from: 1
    title: Passover at sundown
    alt: As the sun sets, a family with walking staffs shares flat bread beside a roasting fire.
    picture: |
      hills sunset
      campfire 50 focus
      meat 50 y:99
      man 16 offering peaceful holding:flatbread
      woman 88 left happy holding:staff
      boy 68 left offering happy holding:flatbread
      tent 44 back lit
  - from: 9
    title: Count seven weeks
    alt: A farmer puts his sickle to the standing grain while children count seven sheaves.
    picture: |
      hills morning
      man 16 working happy holding:sickle focus
      standing-grain 40 middle size:1.3
      standing-grain 50 back count:6
      girl 70 middle y:76 pointing joyful
      boy 88 middle y:76 left praising
      sheaf 33 size:0.62 y:94
      sheaf 43 size:0.62 y:94
      sheaf 53 size:0.62 y:94
      sheaf 63 size:0.62 y:94
      sheaf 73 size:0.62 y:94
      sheaf 83 size:0.62 y:94
      sheaf 93 size:0.62 y:94
  - from: 13
    title: Altogether joyful
    alt: Young and old dance around a leafy booth under the full moon, with a basket of fruit.
    picture: |
      vineyard dusk
      moon 82 full y:14
      booth 50 middle size:1.1
      elder 16 dancing
      girl 40 dancing holding:tambourine focus
      boy 62 left dancing
      widow 84 left dancing
      basket 50 fruit y:99
  - from: 18
    title: A judge who takes no bribe
    alt: At the town gate, a judge refuses a rich man’s bag of money while a poor woman watches.
    picture: |
      city-gate noon
      judge 42 refusing stern size:1.1 focus
      proud-merchant 85 left offering sly size:1.05
      money-bag 68 flying y:62 size:1.5
      poor-woman 13 happy
      coins 66
echoes: |
  1 keep the Passover
  9 count seven weeks
  15 altogether joyful
questions: |
  100 | 3 | What unleavened food did Moses say to eat for seven days at Passover? | Bread | Soup | Cheese | Fish
  200 | 16 | How many times a year were Israel’s men to appear before the LORD for a feast? | Three | Two | Seven | Twelve
  300 | 19 | What did Moses say blinds the eyes of the wise? | A bribe | The sun | Old age | A dream
  400 | 13 | Which feast came after gathering in from the threshing floor and the wine press? | Booths | Weeks | Passover | Unleavened bread
  500 | 1 | In which month did Moses tell Israel to keep the Passover? | Abib | Ziv | Elul | Adar
puzzleWords: |
  1 Egypt | God brought Israel out of it by night
