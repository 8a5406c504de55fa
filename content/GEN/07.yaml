title: Forty days of rain
story: Noah
intro: The great ship is ready, and the food is stored. The sky is still clear, but God says that it is time to go aboard.
talk: God himself shut Noah safely in before the storm. What helps you remember that God is near when you feel afraid?

speeches: |
  1 Come with | god | calm and urgent

scenes:
  - from: 1
    title: Two by two
    event: true
    alt: Pairs of elephants, giraffes, lions and sheep walk toward the ramp of the great ship as Noah waves them in.
    picture: |
      void wide
      boarding-path
      noahs-ark 58 open y:47 size:0.74 focus
      noah 61 left welcoming y:60 size:0.52
      sheep 42 y:54 size:0.35
      sheep 49 y:52 size:0.33
      deer 20 y:60 size:0.42
      deer 31 y:57 size:0.4
      lion 36 left y:72 size:0.55
      lion 53 left lioness y:74 size:0.58
      giraffe 76 left y:81 size:0.52
      giraffe 91 left y:85 size:0.55
      elephant 15 y:95 size:0.56
      elephant 44 y:95 size:0.56
      rabbit 65 y:94 size:0.6
      rabbit 73 y:93 size:0.6
      parrot 10 y:30 size:0.55
      parrot 20 y:17 size:0.55
  - from: 10
    title: The door is shut
    event: true
    alt: Rain pours on the ship, still standing among puddles on the ground, and golden light shines on its shut door.
    picture: |
      pasture storm wide
      noahs-ark 50 middle y:76 focus
      light 50 rings front y:66 size:0.45
      pool 22 y:90
      pool 72 y:96 size:1.3
      pool 84 y:84 size:0.6
      frog 44 y:92 size:0.6
      frog 52 left y:90 size:0.6
  - from: 17
    title: Water everywhere
    event: true
    alt: The ship rides a giant wave in the storm, high above drowned mountains where fish swim.
    picture: |
      void wide
      great-wave
      noahs-ark 43 flying y:42 rotate:-15 size:0.68 focus
      fish 30 flying y:82 count:3 color:ffb52e size:0.7
      fish 76 flying y:80 left count:2 size:0.6

echoes: |
  4 forty days and forty nights
  12 It rained on the earth
  18 the ship floated

questions: |
  100 | 9 | How did the animals go into Noah’s ship? | In pairs | One at a time | In threes | In tens
  200 | 12 | For how many days and nights did it rain in Noah’s flood? | Forty | Seven | Twelve | One hundred
  300 | 16 | Who shut Noah inside the ship? | The LORD | His wife | His son Shem | His neighbors
  400 | 2 | How many pairs of every clean animal was Noah told to take? | Seven | Two | Three | Twelve
  500 | 6 | How old was Noah when the flood came? | Six hundred years | Five hundred years | Three hundred years | Nine hundred years

puzzleWords: |
  13 Japheth | He went aboard with his brothers Shem and Ham
