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
  - from: 6
    title: Jacob is afraid
    event: true
    alt: Jacob kneels and prays between his two camps as Esau’s men appear far away on the hills.
  - from: 13
    title: A present for Esau
    event: true
    alt: Jacob sends off herd after herd of goats, sheep, camels, cows and donkeys.
  - from: 22
    title: I won’t let you go
    event: true
    alt: Beside a stream, Jacob wrestles with a shining stranger as the dawn breaks.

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
