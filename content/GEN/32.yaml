title: Wrestling until dawn
story: Jacob comes home
intro: Jacob is nearly home. But ahead of him is Esau, the brother he cheated twenty years ago, and Jacob does not know if he is still angry.
talk: When Jacob was afraid, he thanked God first and then asked for help. What would you thank God for, and what would you ask?

speeches: |
  2 This is | jacob | amazed
  4 This is what | jacob | carefully
  6 We came | messengers-of-jacob | out of breath
  8 If Esau | jacob | frightened
  9 God of my | jacob | praying
  16 Pass over | jacob | giving orders
  17 When Esau | jacob
  19 This is how | jacob
  20 I will appease | jacob | to himself
  26 Let me go | wrestler-at-peniel
  26 I won’t | jacob | holding on tight
  27 What is | wrestler-at-peniel | quietly
  27 Jacob | jacob | panting
  28 Your name | wrestler-at-peniel | solemnly
  29 Please tell | jacob | pleading
  29 Why is it | wrestler-at-peniel | gently
  30 I have seen | jacob | in awe

scenes:
  - from: 1
    title: God’s army
    event: true
    alt: A great company of shining angels meets Jacob on the road.
    picture: |
      road dawn wide
      light 66 burst y:36
      angel 42 flying left y:26 size:0.55
      angel 64 flying left praising y:20 size:0.55
      angel 86 flying left y:26 size:0.55
      angel 68 back left count:4 spread:48 size:1.4 y:68
      angel 56 left welcoming size:1.1
      angel 82 left waving size:1.1
      jacob 18 shielding amazed size:1.35 focus
  - from: 6
    title: Jacob is afraid
    event: true
    alt: Jacob kneels and prays between his two camps as Esau’s men appear far away on the hills.
    picture: |
      valley dusk
      crowd 68 far many soldiers left walking y:59
      tent 10 back lit size:0.7
      tent 92 back lit size:0.6 y:74
      sheep 12 middle
      camel 78 left kneeling size:0.55
      jacob 38 praying afraid size:1.15 y:96 focus
  - from: 13
    title: A present for Esau
    event: true
    alt: Jacob sends off herd after herd of goats, sheep, camels, cows and donkeys.
    picture: |
      hills afternoon wide
      camel 68 back count:3 spread:36 walking y:60
      cow 52 back count:2 spread:12 walking y:72 size:1.2
      donkey 84 back count:2 walking y:75 size:1.2
      sheep 68 middle count:4 spread:40 walking y:85
      goat 66 count:3 spread:36 speckled walking y:99 size:0.9
      jacob 19 pointing worried size:1.4 y:96 focus
  - from: 22
    title: I won’t let you go
    event: true
    alt: Beside a stream, Jacob wrestles with a shining stranger as the dawn breaks.
    picture: |
      river dawn close
      light 50 burst y:22
      jacob 30 wrestling stern focus
      wrestler-at-peniel 68 left wrestling calm

echoes: |
  2 This is God’s army
  12 the sand of the sea
  13 a present for Esau
  27 What is your name

questions: |
  100 | 24 | What did Jacob do with a man all night, until the break of day? | Wrestled | Sang | Fished | Built a wall
  200 | 28 | What new name was Jacob given at Peniel? | Israel | Edom | Abraham | Judah
  300 | 13-15 | What present did Jacob send ahead to Esau? | Goats, camels and other animals | Rings, chains and other gold | Bread, wine and other food | Tents, rugs and other cloth
  400 | 6 | How many men were coming with Esau to meet Jacob? | Four hundred | Seventy | Three hundred | One thousand
  500 | 22 | Which stream did Jacob’s family cross on the night before he met Esau? | The Jabbok | The Arnon | The Kishon | The Zered

quotations: |
  26 I won’t let you go unless you bless me

puzzleWords: |
  28 Israel | Jacob’s new name
  30 Peniel | Where Jacob wrestled until dawn
