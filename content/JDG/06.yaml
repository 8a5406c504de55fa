title: Gideon and the fleece
story: Gideon
intro: Forty peaceful years have passed since Deborah’s song. Now raiders come at every harvest, and one young farmer is hiding from them.
talk: Gideon felt like the least important person in his family, but God called him mighty. What do you think God sees in you?

speeches: |
  8 The LORD | prophet-in-gideons-day | sternly
  12 The LORD | angel-of-the-lord | warmly
  13 Oh, my | gideon | discouraged
  14 Go in | god | with authority
  15 O Lord | gideon | feeling small
  16 Surely I | god | reassuring
  17 If now | gideon | hopefully
  18 I will | god | patiently
  20 Take the | angel-of-the-lord | calmly
  22 Alas, Lord | gideon | terrified
  23 Peace be | god | gently
  24 The LORD | narrator
  25 Take your | god
  29 Who has | men-of-ophrah | outraged
  29 Gideon the | men-of-ophrah | accusing
  30 Bring out | men-of-ophrah | angrily
  31 Will you | joash | standing firm
  32 Let Baal | joash | scornfully
  36 If you | gideon | praying
  39 Don’t let | gideon | timidly

scenes:
  - from: 1
    title: Raiders on camels
    event: true
    alt: A family hides in a cave while Midian’s camels carry off the harvest.
    picture: |
      cave noon
      camel 44 back loaded walking size:1.1
      midianite-raider 64 back carrying sly holding:sheaf size:1.2
      woman 14 cradling worried focus
      boy 32 sitting afraid
      man 84 left kneeling afraid
      basket 56 empty size:1.3
  - from: 11
    title: A mighty man in hiding
    event: true
    alt: Under an oak, an angel surprises Gideon, who is beating out wheat in a winepress.
    picture: |
      hills afternoon
      oak 80 middle
      winepress 32 empty size:1.05 y:94
      gideon 28 working amazed holding:staff y:79 size:0.8 focus
      sheaf 9 y:98
      angel-of-judges 80 left blessing happy
      grain-heap 58 size:0.7 y:98
  - from: 19
    title: Fire from the rock
    event: true
    alt: The angel touches the meal with his staff, and fire leaps out of the rock.
    picture: |
      hills dusk
      oak 16 middle
      rock 54 size:1.1
      fire 54 size:1.9 y:80
      flatbread on:rock
      pot 70 y:98
      angel-of-judges 22 working calm holding:staff
      gideon 86 left shielding amazed focus
  - from: 25
    title: The idol comes down
    event: true
    alt: By torchlight Gideon swings an axe at the wooden pole, beside the fallen idol and his father’s bull.
    picture: |
      hills night
      asherah-pole 54 rotate:14 size:1.2
      gideon 28 striking holding:axe stern focus
      fallen-idol 76 y:97
      bull 84 middle left size:0.8
      servant 9 middle holding:torch
  - from: 33
    title: A bowl full of dew
    event: true
    alt: At dawn Gideon holds up a woolly fleece, and the dew streams from it into a bowl.
    picture: |
      pasture dawn close
      gideon 24 blessing amazed size:1.05
      dripping-fleece 62 size:1.15 focus
      sheep 88 back left
      sparkles 62 y:40 size:0.7

echoes: |
  12 The LORD is with you
  23 Peace be to you
  34 he blew a trumpet
  38 a bowl full of water

questions: |
  100 | 37 | What did Gideon lay on the threshing floor to ask God for a sign? | A fleece of wool | A loaf of bread | A pair of sandals | A bag of silver
  200 | 21 | What came out of the rock when the angel touched Gideon’s meal? | Fire | Water | Honey | Oil
  300 | 11 | Where was Gideon beating out wheat when the angel came? | In a wine press | On a rooftop | In a sheepfold | In a dry well
  400 | 24 | What did Gideon call the altar he built after seeing the angel? | The LORD is Peace | The LORD Will Provide | The LORD our Banner | The LORD is There
  500 | 32 | What name was Gideon given after he broke down the idol’s altar? | Jerub-Baal | Baal Berith | Baal Hanan | Adoni-Bezek

quotations: |
  12 The LORD is with you ... of valor
  15 I am the least in my father’s house

puzzleWords: |
  11 Gideon | He asked for a sign with a fleece
  11 Joash | Gideon’s father
  1 Midian | Its raiders came with countless camels
