title: Into the cloud
story: Laws for a free people
intro: Moses has heard God’s laws. Now the people must give their answer. Will they be his people?
talk: The people promised together, “We will do all that the LORD has said.” What promise could our family make to God together?

speeches: |
  1 Come up to | god | inviting
  3 All the words | israelites | with one voice
  7 We will do | israelites | promising
  8 Look, this is | moses | solemnly
  12 Come up to me | god
  14 Wait here | moses

scenes:
  - from: 1
    title: Twelve pillars and a promise
    event: true
    alt: Moses reads from a scroll beside an altar ringed by twelve standing stones, and the people raise their hands.
    picture: |
      mountain-foot morning
      crowd 80 middle few left praising
      altar 50 middle burning
      moses 18 middle speaking holding:scroll size:1.15
      twelve-pillars 50 y:98 focus
  - from: 9
    title: A pavement of sapphire
    event: true
    alt: The elders sit and eat on the mountain beneath a shining pavement of clear blue stone.
    picture: |
      mountain-foot noon
      sapphire-pavement
      crowd 50 middle elders ten sitting amazed
      moses 14 kneeling amazed
      aaron 86 left sitting amazed holding:cup
      bread 42
      jug 58
  - from: 12
    title: Forty days and forty nights
    event: true
    alt: Moses climbs up into a glowing, fiery cloud on the mountaintop while Joshua waits below.
    picture: |
      desert sunset
      sinai-ascent
      sinai-cloud 57 y:33 size:1.15
      moses 52 back walking holding:staff y:70 size:1.1 focus
      joshua 16 looking-up amazed size:0.85 y:98

echoes: |
  3 with one voice
  11 ate and drank
  18 forty days and forty nights

questions: |
  100 | 15 | What covered the mountain when Moses went up for the stone tablets? | A cloud | Snow | Flowers | A flock of birds
  200 | 18 | How many days and nights did Moses stay on Mount Sinai? | Forty | Three | Seven | A hundred
  300 | 4 | How many pillars did Moses set up by the altar at the foot of Sinai? | Twelve | Four | Seven | Ten
  400 | 13 | Which servant set out with Moses when he went up for the stone tablets? | Joshua | Caleb | Hur | Bezalel
  500 | 10 | When the elders saw God, the pavement under his feet was like which stone? | Sapphire | Emerald | Ruby | Onyx

quotations: |
  7 We will do all ... be obedient
  8 Look, this is the blood of the covenant

puzzleWords: |
  13 Joshua | Moses’ servant, who set out up the mountain with him
