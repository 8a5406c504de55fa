title: Trumpets, pitchers and torches
story: Gideon
intro: Gideon has had his signs, and thousands of men have come to follow him. Down in the valley waits an army too big to count.
talk: God made Gideon’s army smaller so that everyone would know who saved them. When have you needed God’s help because you were too small to do something alone?

speeches: |
  2 The people | god | wisely
  4 There are | god | patiently
  5 Everyone who | god
  7 I will | god | promising
  9 Arise, go | god | gently encouraging
  13 Behold, I | midianite-dreamer | puzzled
  14 This is | midianite-dreamers-friend | trembling
  15 Arise, for | gideon | full of courage
  17 Watch me | gideon | whispering the plan
  20 The sword | three-hundred-of-gideon | shouting
  24 Come down | gideon | urgently

scenes:
  - from: 1
    title: The test at the water
    event: true
    alt: Gideon points to a soldier who drinks from his hands, while a dog laps at the stream and other men stoop to the water.
    picture: |
      river morning
      gideon 88 left armored pointing happy
      soldier 20 praying happy size:1.3 focus
      handful-of-water 33 y:74 size:1.1
      dog 58 grazing y:82 size:1.2
      soldier 42 back gleaning
      soldier 64 back left gleaning
  - from: 9
    title: The dream of the barley loaf
    event: true
    alt: Gideon listens in the dark as a Midianite tells of a giant loaf knocking a tent upside down.
    picture: |
      camp night
      dream 50 day size:1.1 focus
      bread in:dream 22 y:85 rotate:30 size:1.5
      tent in:dream 72 flying y:50 rotate:160 size:1.2
      midianite-raider 20 sitting afraid
      midianite-raider 60 left sitting amazed color:purple
      campfire 40 size:0.6
      gideon 87 left kneeling happy
      bush 86 y:100 size:0.8
  - from: 16
    title: Break the pitchers!
    event: true
    alt: Gideon’s pitcher shatters and his torch blazes, as horns sound and a ring of torches surrounds Midian’s tents.
    picture: |
      pasture night starry
      torch-ring
      bursting-pitcher 41 y:42 size:0.85
      gideon 21 armored reaching happy size:1.05 y:99 focus
      soldier 87 left blowing size:0.9 y:99
      broken-jar 52 y:96 size:1.2
  - from: 22
    title: Midian runs away
    event: true
    alt: The Midianites and their camel flee from a toppled tent at dawn.
    picture: |
      desert dawn wide
      tent 18 middle rotate:-22 size:0.75 y:76
      camel 56 middle walking speaking
      midianite-raider 36 running afraid size:1.15 y:98
      zalmunna 62 running afraid size:1.15 y:98 focus
      zebah 86 running afraid size:1.15 y:96
      broken-jar 12 y:96

notes: |
  25 | violent | Two princes of Midian, Oreb and Zeeb, are caught and killed.

echoes: |
  4 still too many people
  13 I dreamed a dream
  19 they blew the trumpets

questions: |
  100 | 2 | What did God say was wrong with Gideon’s army? | It had too many people | It had too few horses | It marched too slowly | It sang too loudly
  200 | 16 | What did Gideon’s men hide inside their pitchers? | Torches | Stones | Arrows | Coins
  300 | 7 | How many men who lapped the water did God keep with Gideon? | Three hundred | Seven hundred | One thousand | Ten thousand
  400 | 13 | In the dream that Gideon overheard, what knocked a tent flat? | A cake of barley bread | A great round millstone | A wheel from a chariot | A cluster of ripe grapes
  500 | 10 | Which servant crept down to Midian’s camp with Gideon? | Purah | Jether | Oreb | Zebul

quotations: |
  17 Watch me, and do likewise
  13 a cake of barley bread tumbled into the camp

puzzleWords: |
  10 Purah | Gideon’s servant, who crept down with him
  1 Harod | The spring where Gideon’s army camped
