title: The baby in the basket
story: Young Moses
intro: No Hebrew baby boy is safe from Pharaoh. But one mother has a plan, and one big sister is keeping watch.
talk: Moses’ sister watched over her baby brother and spoke up at just the right time. Who is someone smaller that you can look after?

speeches: |
  6 This is one | daughter-of-pharaoh | tenderly
  7 Should I go | miriam as Moses’ sister | eagerly
  8 Go | daughter-of-pharaoh | nodding
  9 Take this child | daughter-of-pharaoh | kindly
  10 Because I drew | daughter-of-pharaoh | smiling
  13 Why do you | moses | stepping in
  14 Who made you | quarreling-hebrew | sneering
  14 Surely this | moses | afraid
  18 How is it | jethro as Reuel | surprised
  19 An Egyptian | daughters-of-jethro | excited
  20 Where is he | jethro as Reuel | warmly
  22 I have lived | moses | thoughtfully

scenes:
  - from: 1
    title: A basket in the reeds
    event: true
    alt: A mother sets her baby afloat in a basket among the tall reeds while his sister watches.
    picture: |
      nile dawn
      river-reeds
      jochebed 20 kneeling sad size:1.25 y:96
      miriam 88 child middle left thinking worried y:70
      reed-basket 58 size:2.1 y:89 focus
  - from: 5
    title: The princess finds a baby
    event: true
    alt: Pharaoh’s daughter cradles the baby beside the empty basket at the river, as his sister runs up.
    picture: |
      nile morning
      maid 10 standing amazed holding:fan
      pharaohs-daughter 36 cradling size:1.15 focus
      reed-basket 60 empty size:1.3
      reeds 94
      miriam 81 child left running happy
  - from: 11
    title: Moses runs away
    event: true
    alt: Young Moses, dressed as an Egyptian prince, runs off in fear as one of two quarreling brickmakers points at him.
    picture: |
      brickfield afternoon
      moses 77 prince running afraid focus
      quarreling-hebrew 36 pointing angry
      servant 13 shielding
      bricks 54
  - from: 16
    title: Seven sisters at the well
    event: true
    alt: Moses pours water into a trough for the thirsty sheep of seven sisters.
    picture: |
      well afternoon
      woman 62 middle left happy size:0.8 y:72 color:blue
      woman 76 middle left happy size:0.8 y:72 color:purple
      woman 90 middle left waving size:0.8 y:72 color:orange
      girl 58 middle left joyful y:84 color:red
      girl 70 middle left happy y:84 color:green
      girl 82 middle left waving y:84 color:pink
      girl 93 middle left happy y:84 color:teal
      moses 19 adult pouring happy y:96 focus
      poured-stream 44 y:76.5 size:1.05
      trough 40 y:98
      sheep 66 left grazing size:0.8 y:99
      lamb 85 left size:0.8 y:99

echoes: |
  3 by the river’s bank
  6 the baby cried
  10 out of the water
  24 God remembered

questions: |
  100 | 3 | What did Moses’ mother put him in at the river? | A basket | A clay jar | A fishing boat | A wooden box
  200 | 5 | Who spotted baby Moses among the reeds when she came to bathe? | Pharaoh’s daughter | Pharaoh’s mother | A Hebrew midwife | A shepherd girl
  300 | 15 | To which land did Moses flee from Pharaoh? | Midian | Moab | Canaan | Edom
  400 | 16 | How many daughters came to the well where Moses sat? | Seven | Three | Five | Twelve
  500 | 22 | What did Moses name his son, saying he had lived as a foreigner? | Gershom | Eliezer | Ithamar | Kohath

quotations: |
  10 Because I drew him out of the water
  14 Who made you a prince and a judge over us

puzzleWords: |
  10 Moses | The baby drawn out of the water
  15 Midian | The land where Moses sat down by a well
