title: King Og’s enormous bed
story: Moses remembers the road
intro: One more king stood in Israel’s way, and he was a giant. Moses remembers that day, and also the prayer that was closest to his own heart.
talk: God told Moses no, and then asked him to cheer Joshua on. How can you cheer for someone who gets to do what you wanted to do?
speeches: |
  1-8 Then we turned ... | moses | boldly
  10 We took all ... | moses | counting them off
  12-13 This land we took ... even all Bashan | moses | pointing it out
  15-22 I gave Gilead ... | moses | encouraging
  23-29 I begged the LORD ... | moses | with longing
scenes:
  - from: 1
    title: The giant king of Bashan
    alt: Tiny children stare up at King Og’s enormous iron bed.
    picture: |
      hall noon wide
      iron-bed 50 focus
      crown on:iron-bed size:2.4
      boy 34 pointing-up amazed y:97
      girl 62 left looking-up amazed y:97
      dog 78 left y:97 size:0.8
  - from: 12
    title: Go and help your brothers
    alt: Men with spears wave goodbye to their wives, children and many cattle in the green land of Gilead.
    picture: |
      pasture morning
      soldier 66 left waving happy holding:spear focus
      soldier 88 walking holding:spear
      woman 14 cradling holding:baby
      girl 34 waving
      cow 42 back count:3
      calf 48 middle
  - from: 23
    title: Please let me go over
    alt: Moses kneels and pleads by the Jordan, reaching toward the good land on the other side.
    picture: |
      river sunset close
      moses 30 kneeling sad focus
      light 70
      cedar 68 back
      fruit-tree 88 back
      vine 52 back
      staff 8
notes: |
  6 | violent | Og’s cities are destroyed, as Sihon’s were.
echoes: |
  5 high walls, gates, and bars
  19 your little ones
  27 lift up your eyes
questions: |
  100 | 1 | What was the name of the giant king of Bashan? | Og | Goliath | Balak | Herod
  200 | 11 | What was the king of Bashan’s huge bed made of? | Iron | Gold | Cedar | Stone
  300 | 25 | What did Moses beg God to let him do? | Go over and see the good land | Go back and visit Egypt | Rest from leading the people | Build a house for the ark
  400 | 4 | How many cities did Israel take in the region of Argob, in Bashan? | Sixty | Twelve | Forty | Ninety
  500 | 9 | What did the Sidonians call Mount Hermon? | Sirion | Senir | Pisgah | Salecah
quotations: |
  25 Please let me go over ... beyond the Jordan
puzzleWords: |
  1 Bashan | The kingdom of Og the giant
  27 Pisgah | The peak from which Moses could look at the land
