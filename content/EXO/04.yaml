title: What is that in your hand?
story: Young Moses
intro: From the burning bush, God has told Moses to go back to Egypt. Moses can think of many reasons not to.
talk: Moses found speaking hard, so God sent his brother to help. What is hard for you, and who helps you with it?

speeches: |
  1 But, behold | moses | worried
  2 What is that | god | gently
  2 A rod | moses | puzzled
  3 Throw it | god
  4 Stretch out | god | calmly
  5 This is so | god
  6 Now put your | god
  7 Put your hand | god | calmly
  8 It will happen | god | patiently
  10 O Lord | moses | haltingly
  11 Who made | god | firmly
  13 Oh, Lord | moses | pleading
  14 What about Aaron | god | sternly
  18 Please let me | moses | respectfully
  18 Go in peace | jethro | warmly
  19 Go, return | god | reassuring
  21 When you go | god | gravely
  25 Surely you are | zipporah | urgently
  26 You are a | zipporah
  27 Go into the | god

scenes:
  - from: 1
    title: The rod becomes a snake
    event: true
    alt: Moses runs from a big snake whose tail is still his wooden rod, near the burning bush.
    picture: |
      mountain-foot sunset
      burning-bush 88 back
      rod-serpent 64 left size:1.1 focus
      moses 20 left running afraid
      sheep 42 back left
  - from: 10
    title: Please send someone else
    alt: A worried Moses touches his mouth by the burning bush and thinks of Aaron, who speaks well.
    picture: |
      wilderness dusk portrait
      moses 24 thinking worried focus
      burning-bush 76 size:0.5 middle y:94
      dream 70 size:0.9 y:25
      aaron in:dream speaking happy
  - from: 18
    title: Back to Egypt
    event: true
    alt: Moses, rod in hand, leads a donkey carrying Zipporah and their baby while Jethro waves goodbye.
    picture: |
      desert morning
      pyramid 88 far
      jethro 9 middle waving
      donkey 42 walking focus
      zipporah on:donkey cradling
      moses 79 walking holding:staff
      gershom 16 walking happy
  - from: 27
    title: Two brothers meet
    event: true
    alt: Moses and Aaron hug each other at the foot of God’s mountain.
    picture: |
      mountain-foot dawn close
      moses 39 embracing joyful focus
      aaron 62 left embracing joyful
      bundle 14
      waterskin 86

notes: |
  24-26 | bodily | On the way Moses’ life is in danger, and Zipporah saves him by giving their son the sign of God’s covenant.

echoes: |
  4 take it by the tail
  14 glad in his heart
  18 Go in peace
  31 The people believed

questions: |
  100 | 3 | What did Moses’ rod become when he threw it down at the burning bush? | A snake | A frog | A tree | A bird
  200 | 14 | Whom did God choose to speak for Moses? | Aaron | Joshua | Jethro | Caleb
  300 | 20 | What did Moses’ wife and sons ride on the way to Egypt? | A donkey | A camel | A horse | An ox cart
  400 | 6 | How did Moses’ hand look when he first took it out of his cloak? | As white as snow | As red as fire | As black as coal | As bright as gold
  500 | 22 | What did God tell Moses to call Israel when speaking to Pharaoh? | My son, my firstborn | My flock, my sheep | My vine, my planting | My servant, my chosen

quotations: |
  10 I am slow of speech, and of a slow tongue
  13 Oh, Lord, please send someone else

puzzleWords: |
  14 Aaron | Moses’ brother, who could speak well
