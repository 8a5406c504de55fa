title: Moses’ shining face
story: The calf and the tablets
intro: The first tablets lie in pieces. But God is ready to begin again.
talk: God gave his people new tablets and a second chance. When has someone given you a second chance?

speeches: |
  1 Chisel two | god
  6 The LORD | god | proclaiming
  9 If now I | moses | bowing low
  10 Behold, I make | god | solemnly
  27 Write these | god

scenes:
  - from: 1
    title: Two new tablets
    event: true
    alt: At sunrise Moses chisels two new, blank stone tablets, and chips of stone fly.
    picture: |
      mountain-foot dawn
      chiseled-tablets 66 size:1.15 focus
      moses 22 striking calm holding:hammer
  - from: 10
    title: The promise made again
    alt: A stone idol and a carved pole lie toppled on a green hill, while a family turns to pray toward the light.
    picture: |
      hills afternoon
      light 85
      asherah-pole 22 middle rotate:-70
      fallen-idol 24 size:1.4 focus
      man 62 praying
      girl 76 praying
      woman 89 praying
  - from: 18
    title: Rest, even at harvest
    alt: A farmer and his ox rest under a tree beside the plow and the ripe wheat.
    picture: |
      field noon
      oak 24 middle
      plow 76 y:99 size:0.75
      ox 68 lying left middle size:1.15
      man 26 sitting peaceful focus
      sheaf 7
  - from: 27
    title: A face full of light
    event: true
    alt: Moses comes down with the tablets, his face shining like the sun, and Aaron and the people shrink back.
    picture: |
      mountain-foot dusk
      radiant-moses 48 size:1.35 y:96 focus
      aaron 13 shielding
      woman 87 left shielding

notes: |
  15-16 | sexual | God warns his people not to be unfaithful to him by joining their neighbors in worshiping other gods.

echoes: |
  6 slow to anger
  10 I will do marvels
  21 you shall rest
  29 his face shone

questions: |
  100 | 29 | What was special about Moses’ face when he came down with the new tablets? | It shone | It was blue | It was muddy | It looked young
  200 | 1 | How many new tablets did God tell Moses to chisel? | Two | Five | Ten | Twelve
  300 | 33 | What did Moses put on his face after speaking to the people? | A veil | Some oil | Some ashes | A gold mask
  400 | 6 | When God proclaimed his name to Moses, what did he say he is slow to? | Anger | Speak | Answer | Forget
  500 | 22 | The feast of weeks was kept with the first fruits of which harvest? | Wheat | Barley | Grape | Olive

puzzleWords: |
  4 Sinai | Moses carried two new tablets up this mountain
