title: Go to the land I will show you
story: Babel and Abram’s call
intro: Abram and Sarai are growing old in Haran, and they have no children. One day, God asks them to do something brave.
talk: Abram set out without knowing where God would lead him. What would be hardest for you to leave behind, and what would help you go?

speeches: |
  1 Leave your | god | calling him
  7 I will give | god | promising
  11 See now | abraham as Abram | nervously
  18 What is this | pharaoh-of-abram | upset

scenes:
  - from: 1
    title: Abram sets out
    event: true
    alt: Abram points toward a bright light down the road, leading Sarai on a camel, Lot and their sheep.
    picture: |
      road dawn wide
      light 84 burst y:30
      camel 24 walking size:1.1
      sarah on:camel riding happy
      lot 51 walking holding:crook
      abraham 72 pointing happy size:1.4 focus
      sheep 91 middle walking
      lamb 90 walking
  - from: 6
    title: An altar in a new land
    event: true
    alt: Abram carries a stone to build an altar under a great oak, with his tent pitched on the hill.
    picture: |
      hills
      tent 88 far y:58
      oak 30 middle size:1.15
      altar 28
      stone 50 count:3
      abraham 66 left offering happy holding:stone focus
      sarah 89 middle left sitting happy
  - from: 10
    title: Down to Egypt
    event: true
    alt: In a dry land with one thin cow, a worried Abram talks to Sarai as the pyramids of Egypt come into view.
    picture: |
      desert drought
      pyramid 72 back size:0.65
      pyramid 94 far
      palm 8 back
      abraham 26 speaking worried size:1.1 focus
      sarah 54 left thinking worried size:1.1
      cow 84 thin size:0.6
  - from: 17
    title: Pharaoh sends them away
    event: true
    alt: In his palace, an angry Pharaoh points Abram and Sarai to the door.
    picture: |
      palace
      throne 82 left
      pharaoh-of-abraham on:throne pointing angry focus
      abraham 36 left walking sad
      sarah 14 left walking worried

echoes: |
  2 I will bless you
  8 pitched his tent
  16 and camels
  19 go your way

questions: |
  100 | 1 | What did God tell Abram to do when he lived in Haran? | Go to a new land | Build a big ship | Climb a tall tower | Plant a garden
  200 | 5 | Which nephew went with Abram to Canaan? | Lot | Isaac | Laban | Seth
  300 | 10 | Why did Abram go down into Egypt? | There was a famine | There was a flood | Pharaoh invited him | His sheep ran there
  400 | 13 | What did Abram ask Sarai to tell the Egyptians that she was? | His sister | His servant | His daughter | His queen
  500 | 4 | How old was Abram when he left Haran? | Seventy-five | Forty | Eighty-six | Ninety-nine

quotations: |
  2 I will bless you ... be a blessing
  13 Please say that you are my sister

puzzleWords: |
  1 Abram | God told him to leave his country
  5 Canaan | The land that God promised to Abram
  5 Sarai | Abram’s wife, before her name was changed
