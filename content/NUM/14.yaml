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
  - from: 11
    title: Moses asks for pardon
    event: true
    alt: Moses bows to the ground before the Tent of Meeting, which blazes with light.
  - from: 26
    title: Back into the wilderness
    event: true
    alt: Sad families turn their backs on the green hills and follow a looping trail of footprints into the desert.
  - from: 39
    title: Going up without God
    event: true
    alt: Men with spears rush up a mountain while Moses stays below by the ark, calling them back.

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
