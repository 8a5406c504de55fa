title: Around the mountain long enough
story: Moses remembers the road
intro: Moses goes on with the story. For years the people walked in circles in the desert, until one day God said, “Turn north.”
talk: Moses says that in forty years the people lacked nothing. What has God given you every day that you hardly ever notice?
speeches: |
  1-7 Then we turned ... | moses | thankfully
  8-9 So we passed ... | moses | remembering
  13-19 Now rise up ... | moses | briskly
  24-37 Rise up, take ... | moses | boldly
scenes:
  - from: 1
    title: Pay for your water
    alt: Below the red cliffs of Seir, travelers pay the children of Esau for bread and jars of water.
    picture: |
      wilderness noon
      mountain 50 far color:b4522d size:1.3
      man 18 offering happy holding:coins focus
      esau 82 left offering calm holding:basket+bread
      jar 45 size:1.5
      jar 59 size:1.2
      camel 48 back loaded
  - from: 8
    title: Over the brook Zered
    alt: Families wade across the brook Zered with their donkey, and the sheep follow.
    picture: |
      river morning wide
      man 62 water walking happy holding:staff size:1.5 focus
      woman 38 water balancing happy holding:bundle size:1.5
      donkey 84 water loaded size:1.1
      boy 18 running joyful size:1.4
      lamb 40 walking size:1.4
      sheep 62 walking size:1.2
      crowd 16 back several walking
  - from: 24
    title: King Sihon says no
    alt: King Sihon and his guard block the highway as two messengers ask to pass in peace.
    picture: |
      road afternoon cloudy
      sihon 66 left refusing angry size:1.15 focus
      soldier 89 left stern holding:spear
      man 30 offering worried holding:scroll
      stranger 10 worried
notes: |
  34 | violent | Israel takes all of Sihon’s cities, and none of their people are left.
echoes: |
  3 Turn northward
  13 cross over the brook
  24 take your journey
questions: |
  100 | 6 | What was Israel told to buy from the children of Esau, to drink? | Water | Milk | Wine | Juice
  200 | 7 | How many years did Moses say that God had been with Israel in the wilderness? | Forty | Seven | Twelve | Seventy
  300 | 30 | Which king of Heshbon would not let Israel pass? | Sihon | Og | Balak | Eglon
  400 | 5 | Which mountain had God given to Esau for a possession? | Mount Seir | Mount Nebo | Mount Hermon | Mount Ebal
  500 | 20 | What did the Ammonites call the tall Rephaim who once lived in their land? | Zamzummim | Emim | Avvim | Caphtorim
puzzleWords: |
  30 Sihon | The king who would not let Israel pass
  13 Zered | The brook that Israel crossed after thirty-eight years
  5 Esau | God gave Mount Seir to him
