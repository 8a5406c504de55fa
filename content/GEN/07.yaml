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
  - from: 10
    title: The door is shut
    event: true
    alt: Rain pours on the ship, still standing among puddles on the ground, and golden light seals its shut door.
  - from: 17
    title: Water everywhere
    event: true
    alt: The ship rides a giant wave in the storm, high above drowned mountains where fish swim.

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
