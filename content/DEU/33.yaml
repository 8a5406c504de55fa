title: The everlasting arms
story: Moses says goodbye
intro: Before he climbs the mountain, Moses looks around at the tribes like a father at his children. His very last words to them are blessings.
talk: Moses had a special blessing for tribe after tribe. What blessing would you give to the person sitting next to you?
speeches: |
  2 The LORD came | moses | in awe
  7 Hear, O LORD | moses | praying
  8 Your Thummim | moses | with honor
  12 The beloved | moses | tenderly
  13 His land | moses | overflowing
  18 Rejoice, Zebulun | moses | cheerfully
  20 He who enlarges | moses | strongly
  22 Dan is | moses | playfully
  23 Naphtali | moses | contented
  24 Asher is | moses | with great joy
scenes:
  - from: 1
    title: Moses blesses the tribes
    event: true
    alt: Moses lifts his hands over the tribes and their banners as light rises behind Mount Sinai.
    picture: |
      mountain-foot dawn
      light 50 burst
      moses 20 blessing joyful focus
      banner 50 middle lion
      banner 70 middle waves
      banner 89 middle gems
      crowd 68 several left kneeling happy size:0.8
  - from: 8
    title: Levi and little Benjamin
    alt: A priest of Levi offers incense, while a small boy rides safely on his father’s shoulders.
    picture: |
      camp morning
      priest 14 offering peaceful holding:censer
      incense-altar 42
      smoke on:incense-altar size:0.7
      shoulder-ride 76 left focus
  - from: 13
    title: Precious things for Joseph
    alt: A mighty horned ox stands among fruit and grain, under both the sun and the moon.
    picture: |
      orchard afternoon
      sun 20 y:16
      moon 80 y:16
      ox 50 size:1.25 focus
      sheaf 9 size:1.2
      basket 86 fruit y:99 size:1.3
      grapes 26 y:99
      grain-heap 56 y:100 size:0.7
  - from: 18
    title: Sea treasure and a lion’s cub
    alt: A lion’s cub leaps beside a lioness on the shore, near a ship and treasure in the sand.
    picture: |
      seashore morning
      boat 76 size:0.6
      lion 18 lioness lying size:0.9
      lion 52 cub walking y:91 rotate:-14 size:1.3 focus
      chest 84 open size:1.2
      jewels 68 y:98
  - from: 26
    title: Israel dwells in safety
    alt: A family sleeps beside a fountain, cradled in a great curve of shining cloud.
    picture: |
      pasture night starry
      cloud-cradle 50 y:98
      spring 50 back size:1.4
      man 32 sitting asleep y:84 size:0.9
      woman 68 left sitting asleep y:84 size:0.9
      girl 50 sitting asleep y:85 focus
      sparkles 50 y:32
echoes: |
  3 he loves the people
  12 all day long
  22 a lion’s cub
  27 the everlasting arms
questions: |
  100 | 22 | In Moses’ blessing, Dan is the cub of which animal? | A lion | A bear | A fox | A wolf
  200 | 27 | Moses said, “The eternal God is your dwelling place. Underneath are the everlasting” what? | Arms | Waters | Stones | Roots
  300 | 24 | In Moses’ blessing, what would Asher dip his foot in? | Oil | Milk | Honey | Wine
  400 | 12 | Which tribe did Moses call “the beloved of the LORD,” dwelling between his shoulders? | Benjamin | Judah | Reuben | Gad
  500 | 18 | Which tribe did Moses tell to rejoice “in your going out”? | Zebulun | Issachar | Naphtali | Levi
quotations: |
  27 The eternal God ... everlasting arms
puzzleWords: |
  24 Asher | He would dip his foot in oil
  12 Benjamin | The beloved of the LORD
  13 Joseph | His land is blessed with precious things
