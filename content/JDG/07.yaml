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
    alt: Gideon watches as one soldier drinks from his hand and others bow right down to the stream.
    picture: |
      river morning
      gideon 87 left armored pointing size:0.9
      soldier 16 kneeling happy focus
      soldier 56 left prostrate y:91 size:0.9
      soldier 42 back prostrate
      soldier 62 back left prostrate
      pool 36 y:98 size:0.8
  - from: 9
    title: The dream of the barley loaf
    event: true
    alt: Gideon listens in the dark as a Midianite tells of a giant loaf knocking a tent upside down.
    picture: |
      camp night
      dream 60 day size:1.15 focus
      bread in:dream 22 y:85 rotate:30 size:1.5
      tent in:dream 72 flying y:50 rotate:160 size:1.2
      soldier 34 sitting afraid
      soldier 62 left sitting amazed
      campfire 48 size:0.6
      gideon 88 left thinking happy
  - from: 16
    title: Break the pitchers!
    event: true
    alt: Pitchers shatter, torches blaze and horns sound in a ring of fire around the camp.
    picture: |
      valley night
      torch-ring
      camp 50 far size:1.5 y:66
      glow 48
      gideon 48 armored blowing focus
      soldier 12 reaching stern size:0.9
      soldier 88 left reaching stern size:0.9
      bursting-pitcher 27 y:37 size:0.85
      bursting-pitcher 73 y:37 size:0.85
  - from: 22
    title: Midian runs away
    event: true
    alt: Midianites and their camels flee from their toppled tents toward the Jordan.
    picture: |
      river dawn
      tent 20 back rotate:-25 size:0.8
      camel 32 walking speaking size:0.9
      zalmunna 62 running afraid focus
      zebah 86 running afraid
      broken-jar 10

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
