title: Forty years of wandering
story: Grumblers and spies
intro: Ten spies say the land is too dangerous. Two say God will give it to them. Whom will the people believe?
talk: Joshua and Caleb trusted God when nearly everyone else gave up. When is it hard to be different from everybody else?

speeches: |
  2 We wish | israelites | wailing
  4 Let’s choose | israelites | muttering
  7 The land, which | joshua+caleb | urging them
  11 How long | god | grieved
  13 Then the Egyptians | moses | pleading
  20 I have pardoned | god | solemnly
  27 How long | god | sternly
  40 Behold, we are | israelites | stubbornly
  41 Why now | moses | warning

scenes:
  - from: 1
    title: Don’t be afraid of them
    event: true
    alt: At night Joshua and Caleb plead beside the giant grapes with a weeping, angry crowd.
    picture: |
      camp night
      crowd 76 middle families several left weeping y:76
      joshua 12 speaking worried
      caleb 33 speaking worried focus
      grapes 56 size:2.2 y:97
      woman 84 left mourning size:0.85 y:98
  - from: 11
    title: Moses asks for pardon
    event: true
    alt: Moses bows to the ground before the Tent of Meeting, which blazes with light.
    picture: |
      tabernacle-court dusk
      glory-cloud 50 y:22
      moses 44 prostrate size:1.25 focus
  - from: 26
    title: Back into the wilderness
    event: true
    alt: Sad families turn their backs on a green tree and follow a looping trail into the desert.
    picture: |
      desert sunset wide
      wandering-trail
      fruit-tree 8 back size:1.3
      crowd 30 families several walking sad size:1.2 focus
      donkey 56 middle loaded walking
  - from: 39
    title: Going up without God
    event: true
    alt: Men with spears rush up a mountain while Moses stays below by the ark, calling them back.
    picture: |
      desert dawn wide
      steep-peak 68 middle size:1.3
      soldier 78 middle left running holding:spear y:48 size:0.6
      soldier 66 middle running holding:spear y:56 size:0.7
      soldier 86 middle left running holding:spear y:68 size:0.85
      soldier 68 running holding:spear
      ark-of-covenant 15
      moses 38 refusing worried size:1.25 focus

notes: |
  32-33 | sexual | The parents were unfaithful to God, so their lives will end in the wilderness, and their children will wander for forty years.

echoes: |
  9 the LORD is with us
  18 slow to anger
  31 your little ones

questions: |
  100 | 4 | Where did the people want to go after hearing the spies’ report? | Egypt | Babylon | Midian | Moab
  200 | 34 | How many years must Israel wander after refusing to enter the land? | Forty | Seven | Twelve | Seventy
  300 | 30 | Which two spies would live to enter the promised land? | Caleb and Joshua | Palti and Igal | Shammua and Shaphat | Gaddi and Ammiel
  400 | 6 | What did the two faithful spies do when the people wanted to turn back? | Tore their clothes | Blew the trumpets | Drew their swords | Left the camp
  500 | 45 | How far were the Israelites beaten back when they went up without Moses or the ark? | To Hormah | To Hebron | To Elim | To Heshbon

quotations: |
  4 Let’s choose a leader, and let’s return into Egypt

puzzleWords: |
  6 Joshua | The son of Nun, who said the land was very good
