title: The golden calf
story: The calf and the tablets
intro: Moses has been on the mountain for almost forty days. Down in the camp, the people are tired of waiting.
talk: Aaron made an excuse and said the calf just came out of the fire. Why is it hard to say, “I did it, and I am sorry”?

speeches: |
  1 Come, make us | israelites | impatient
  2 Take off | aaron | giving in
  4 These are your | israelites | cheering
  5 Tomorrow shall | aaron | announcing
  7 Go, get down | god | grieved
  9 I have seen | god | sternly
  11 LORD, why | moses | begging
  17 There is the | joshua | alarmed
  18 It isn’t | moses | listening hard
  21 What did these | moses | angrily
  22 Don’t let | aaron | making excuses
  26 Whoever is | moses | calling out
  27 The LORD | moses
  29 Consecrate | moses
  30 You have sinned | moses | sadly
  31 Oh, this people | moses | pleading
  33 Whoever has | god

scenes:
  - from: 1
    title: A god made of earrings
    event: true
    alt: People dance around a gleaming golden calf on a pedestal while Aaron looks on uneasily.
    picture: |
      mountain-foot afternoon
      glow 50 y:50
      aaron 92 middle left worried thinking
      altar 50
      golden-calf on:altar size:1.3 focus
      woman 12 dancing holding:tambourine size:0.9
      man 80 left dancing size:0.9
      earrings 30 y:98
  - from: 7
    title: Moses begs for the people
    event: true
    alt: High on the mountain Moses kneels and pleads before a fiery cloud, with the tiny calf far below.
    picture: |
      desert sunset
      sinai-heights
      sinai-cloud 62 y:28
      golden-calf 86 back y:88
      crowd 76 far few dancing y:86
      moses 30 kneeling crying size:1.15 focus
  - from: 15
    title: The broken tablets
    event: true
    alt: An angry Moses throws down the tablets, which shatter on the rocks in front of the golden calf.
    picture: |
      mountain-foot dusk storm
      golden-calf 80 back size:1.6 y:66
      crowd 56 back few dancing
      moses 20 praising angry size:1.1
      shattering-tablets 64 y:96 focus
  - from: 30
    title: Please forgive them
    event: true
    alt: Moses climbs the mountain again at dawn, while the sorry people kneel beside the broken tablets.
    picture: |
      mountain-foot dawn
      light-beam 54
      moses 54 back walking sad holding:staff y:60
      man 14 mourning
      woman 86 left mourning
      broken-tablets 50 size:1.3 focus

notes: |
  27-29 | violent | The Levites carry out a terrible punishment in the camp, and many people die that day.

echoes: |
  13 the stars of the sky
  16 the writing of God
  32 forgive their sin

questions: |
  100 | 4 | Which animal did Aaron make out of gold? | A calf | A lion | A lamb | An eagle
  200 | 19 | What did Moses do with the tablets when he saw the people dancing? | Broke them | Hid them | Read them aloud | Gave them to Aaron
  300 | 2-3 | What did the people bring Aaron to make their idol? | Rings from their ears | Coins from their bags | Cups from their tents | Bells from their camels
  400 | 17 | What did Joshua think he heard as he came down Sinai with Moses? | The noise of war | A wedding song | A thunderstorm | A herd of cattle
  500 | 26 | Whose sons came when Moses called, “Whoever is on the LORD’s side, come to me”? | Levi | Judah | Reuben | Benjamin

quotations: |
  24 I threw it into the fire, and out came this calf
  17 There is the noise of war in the camp

puzzleWords: |
  26 Levi | His sons stood on the LORD’s side
