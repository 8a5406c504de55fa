title: The camp waits for Miriam
story: Grumblers and spies
intro: Moses is used to hearing complaints. But this time they come from his own sister and brother.
talk: Miriam spoke against Moses, and he still prayed for her. Could you pray for someone who has hurt your feelings?

speeches: |
  2 Has | miriam+aaron | jealously
  4 You three | god | suddenly
  6 Now hear | god | sternly
  11 Oh, my lord | aaron | sorry
  13 Heal her | moses | crying out
  14 If her father | god

scenes:
  - from: 1
    title: Whispers about Moses
    event: true
    alt: Miriam and Aaron whisper and point beside a tent while Moses walks quietly with his Cushite wife.
    picture: |
      camp morning
      tent 14 middle size:0.8
      aaron 13 thinking stern
      miriam 35 old pointing sly focus
      moses 70 middle walking peaceful
      cushite-wife 87 middle walking happy
  - from: 5
    title: Heal her, God!
    event: true
    alt: Miriam stands white as snow beside a shocked Aaron as the cloud rises, and Moses kneels to pray.
    picture: |
      tabernacle-court cloudy
      glory-cloud 50 y:13 size:0.8
      aaron 16 shielding
      miriam 48 leprous old shrugging sad focus
      moses 82 left praying crying
  - from: 14
    title: Seven days of waiting
    event: true
    alt: Under seven suns for seven days, Miriam, well again, leaves her lone tent, and her brothers welcome her.
    picture: |
      wilderness morning
      seven-suns 50 y:22
      tent 14 back size:0.8
      miriam 28 old walking joyful focus
      moses 64 left welcoming
      aaron 88 left waving

notes: |
  12 | bodily | Aaron begs that his sister will not waste away.

echoes: |
  3 Moses was very humble
  13 Heal her, God

questions: |
  100 | 13 | What did Moses ask God to do when Miriam became sick? | Heal her | Send her away | Make her rich | Hide her
  200 | 15 | What did the people do while Miriam was shut outside the camp? | They didn’t travel | They went on ahead | They held a feast | They chose a new leader
  300 | 3 | Which word described Moses more than anyone else on earth? | Humble | Strong | Clever | Handsome
  400 | 15 | How many days did Miriam stay outside the camp? | Seven | Three | Twelve | Forty
  500 | 8 | God told Aaron and Miriam that he spoke to Moses plainly, and not in what? | Riddles | Whispers | Thunder | Songs

quotations: |
  13 Heal her, God, I beg you

puzzleWords: |
  15 Miriam | The whole camp waited for her
