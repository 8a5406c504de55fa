title: As a man speaks to his friend
story: The calf and the tablets
intro: The calf is gone and the tablets are broken. Will God still travel with his people? Moses goes to ask.
talk: God talked with Moses the way a friend does. What do you tell your best friend that you could also tell God?

speeches: |
  1 Depart, go up | god | gravely
  5 Tell the children | god | sternly
  7 The Tent | narrator
  12 Behold, you tell | moses | earnestly
  14 My presence | god | gently
  15 If your presence | moses | pleading
  17 I will do | god | warmly
  18 Please show | moses | longing
  19 I will make | god | kindly
  20 You cannot | god
  21 Behold, there is | god

scenes:
  - from: 1
    title: No more jewelry
    event: true
    alt: Sad Israelites lay their necklaces and rings in a heap on the sand.
    picture: |
      mountain-foot afternoon cloudy close
      woman 22 offering sad holding:necklace focus
      man 80 left offering sad holding:bracelets
      jewels 50 size:1.3
      earrings 38 y:98
      ring 64 y:98 size:0.7
  - from: 7
    title: The cloud at the door
    event: true
    alt: The pillar of cloud stands at the door of a small tent, and Moses talks with God while families bow far off.
    picture: |
      desert morning
      pillar-of-cloud 48 middle size:1.05 y:84 focus
      tent 76 size:0.62 y:88
      crowd 14 back bowing size:0.8 y:62
      moses 24 speaking happy y:97
      joshua 84 youth left praying y:98 size:0.8
  - from: 12
    title: In the cleft of the rock
    event: true
    alt: Moses shelters in a crack of a huge rock as dazzling light sweeps past.
    picture: |
      wilderness morning
      rock-cleft
      moses 30 shielding amazed y:90 focus

echoes: |
  3 milk and honey
  11 face to face
  17 I know you by name

questions: |
  100 | 11 | God spoke to Moses the way a man speaks to whom? | His friend | His enemy | His donkey | A stranger
  200 | 9 | What stood at the door of the Tent when Moses went in to talk with God? | The pillar of cloud | A guard with a spear | A golden lion | A burning bush
  300 | 22 | Where did God say he would put Moses while his glory passed by? | In a cleft of the rock | Under a palm tree | Behind a curtain | Inside a dry well
  400 | 6 | What did the Israelites stop wearing from Mount Horeb onward? | Jewelry | Sandals | Turbans | Belts
  500 | 11 | Who stayed in the Tent outside the camp when Moses went back? | Joshua | Aaron | Hur | Eleazar

quotations: |
  18 Please show me your glory
  14 My presence will go with you, and I will give you rest

puzzleWords: |
  6 Horeb | The mountain where Israel took off its jewelry
