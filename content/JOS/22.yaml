title: The altar called Witness
story: Joshua’s farewell
intro: The soldiers of Reuben, Gad and half of Manasseh promised to help their brothers before going home. They have kept their word for years, and their families are waiting across the river.
talk: The tribes nearly fought because they guessed wrong about the altar. What could you ask before you get angry with someone?

speeches: |
  2 You have | joshua | proud and grateful
  8 Return with | joshua | blessing them
  11 Behold, the | bringer-of-altar-news | shocked
  16 The whole | phinehas+leaders-of-israel | accusing
  22 The Mighty | eastern-tribes | earnestly
  31 Today we | phinehas | relieved
  34 A Witness | narrator

scenes:
  - from: 1
    title: Going home at last
    event: true
    alt: Old Joshua blesses a soldier who sets off for home with a loaded camel and a chest of treasure.
    picture: |
      road morning
      camel 74 middle loaded walking size:1.1
      joshua 15 old blessing happy
      soldier 44 left bowing focus
      chest 76 open
  - from: 9
    title: A great altar by the river
    event: true
    alt: Men pile up an enormous stone altar beside the Jordan.
    picture: |
      river morning
      witness-altar 52 size:0.9 focus
      man 11 carrying holding:stone size:0.8
      man-of-gad 90 left balancing holding:stone size:0.8
      stone 24 y:99 count:3
  - from: 13
    title: What have you done?
    event: true
    alt: Phinehas and the princes point sternly at the great altar, and a man of Gad is startled.
    picture: |
      river cloudy
      witness-altar 60 back size:1.7
      elder 10 stern
      phinehas 32 pointing angry focus
      man-of-gad 84 left shrugging amazed
  - from: 21
    title: It is for our children
    event: true
    alt: A father of Gad kneels with his children by the great altar and explains, thinking of God’s tent.
    picture: |
      hills afternoon
      witness-altar 22 middle size:0.95
      man-of-gad 46 kneeling happy focus
      girl 69 left happy
      boy 86 left looking-up
      dream 70 size:0.9
      tabernacle in:dream
  - from: 30
    title: Brothers again
    event: true
    alt: Phinehas hugs a man of Gad beside the river, their sword and shield laid on the ground.
    picture: |
      river sunset
      witness-altar 82 back size:1.2
      phinehas 39 embracing joyful focus
      man-of-gad 58 left embracing joyful
      shield 16
      sword 76 rotate:85
      dove 24 y:24

echoes: |
  5 with all your heart
  10 a great altar
  22 The Mighty One
  31 the LORD is among us

questions: |
  100 | 10 | What did Reuben, Gad and half of Manasseh build by the Jordan on their way home? | An altar | A bridge | A boat | A palace
  200 | 5 | Joshua told the eastern tribes to serve God with all their soul and all their what? | Heart | Gold | Flocks | Land
  300 | 12 | What did Israel first gather to do on hearing what the eastern tribes had built? | Go to war | Hold a feast | Send them gifts | Build another
  400 | 13 | Which priest was sent to question the eastern tribes in Gilead? | Phinehas | Ithamar | Aaron | Abihu
  500 | 27 | What did the eastern tribes say their building by the Jordan was meant to be? | A witness | A fortress | A tomb | A treasury

quotations: |
  31 Today we know ... among us

puzzleWords: |
  9 Gilead | The land across the Jordan where the soldiers went home
  9 Reuben | This tribe built the great altar with Gad
