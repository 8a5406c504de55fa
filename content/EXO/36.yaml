title: More than enough
story: Building the tabernacle
intro: The gifts for God’s tent are pouring in, and the work begins. Soon the builders have a surprising problem.
talk: The people loved giving so much that Moses had to ask them to stop! When has giving something made you happy?

speeches: |
  1 Bezalel and | moses
  5 The people have | tabernacle-craftsmen | amazed
  6 Let neither | moses | calling out

scenes:
  - from: 1
    title: Too many gifts
    event: true
    alt: Moses holds up his hands to stop the givers beside a heap of gifts taller than he is.
    picture: |
      camp morning
      gift-heap 50 middle size:1.5 focus
      moses 15 refusing amazed
      woman 88 left carrying happy
      boy 70 left offering happy holding:cloth
  - from: 8
    title: Weaving the curtains
    event: true
    alt: Two weavers work blue, purple and scarlet cloth on a great wooden loom.
    picture: |
      tent-interior
      loom 50 size:1.35 focus
      oholiab 14 reaching happy
      man 87 left offering happy holding:yarn
      yarn 30 y:99
      yarn 70 y:99
  - from: 20
    title: Sawing the boards
    event: true
    alt: Bezalel saws a long acacia plank, with finished golden boards standing behind him.
    picture: |
      camp noon
      boards 76 middle
      bezalel 16 wrestling happy
      sawhorse 54 focus
      boy 90 left carrying happy holding:firewood

echoes: |
  5 much more than enough
  13 fifty clasps of gold
  24 sockets of silver

questions: |
  100 | 5 | How much did the people bring for building the tabernacle? | More than enough | Nothing at all | Only a little | About half
  200 | 6 | What did Moses tell the people after the tabernacle’s builders came to him? | Make nothing else | Bring twice as much | Pack up the tents | Go and cut more trees
  300 | 3 | How often did people bring their gifts for building the sanctuary? | Every morning | Every Sabbath | Every new moon | Every harvest
  400 | 20 | From which wood were the tabernacle’s boards made? | Acacia | Cedar | Olive | Oak
  500 | 13 | How many gold clasps joined the tabernacle’s linen curtains? | Fifty | Twelve | Forty | Seventy

quotations: |
  5 The people have brought much more than enough

puzzleWords: |
  2 Bezalel | Moses called him to lead the building work
