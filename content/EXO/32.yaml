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
      mountain-foot sunset
      crowd 17 back many dancing y:63 size:0.8
      crowd 84 back many dancing left y:63 size:0.8
      golden-calf 52 size:1.9 left y:88 focus
      woman 15 dancing holding:tambourine size:0.75 y:98
      aaron 89 left worried thinking size:0.8 y:98
      earrings 44 y:98 size:0.8
      jewels 60 y:98
  - from: 7
    title: Moses begs for the people
    event: true
    alt: High on the mountain Moses kneels and pleads before a shining cloud, with the tiny calf far below.
    picture: |
      desert sunset
      sinai-heights
      glory-cloud 66 y:28 size:1.2
      golden-calf 86 back y:93
      crowd 74 far few dancing y:87
      moses 30 kneeling crying size:1.15 focus
  - from: 15
    title: The broken tablets
    event: true
    alt: An angry Moses throws down the tablets, which shatter on the rocks in front of the golden calf.
    picture: |
      mountain-foot afternoon cloudy
      golden-calf 82 back size:1.7 y:64
      crowd 56 back few dancing y:63 size:0.8
      moses 20 praising angry size:1.1
      shattering-tablets 64 y:97 focus
  - from: 30
    title: Please forgive them
    event: true
    alt: Moses climbs the mountain again at dawn, while the sorry people kneel beside the broken tablets.
    picture: |
      desert dawn
      sinai-ascent
      light 58
      moses 52 back walking sad holding:staff y:70 size:1.1
      man 14 mourning y:98
      woman 86 left mourning y:98
      broken-tablets 50 size:1.3 y:98 focus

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
  500 | 26 | Which tribe came when Moses called, “Whoever is on the LORD’s side, come to me”? | Levi | Judah | Reuben | Benjamin

quotations: |
  24 I threw it into the fire, and out came this calf
  17 There is the noise of war in the camp

puzzleWords: |
  26 Levi | His sons stood on the LORD’s side
