title: What Achan hid
story: Jericho and Ai
intro: Jericho has fallen, and everyone was told that its treasure belongs to God. The next town, Ai, is so small that it looks easy.
talk: Achan saw, wanted, took and hid. At which of those steps could he have turned back, and what makes it easier to tell the truth?

speeches: |
  2 Go up | joshua | briskly
  3 Don’t let | spies-at-ai | too sure
  7 Alas, Lord | joshua | heartbroken
  10 Get up | god | sternly
  19 My son | joshua | gently but firmly
  20 I have | achan | ashamed
  25 Why have | joshua | gravely
  26 The valley | narrator

scenes:
  - from: 1
    title: Running from Ai
    event: true
    alt: Frightened soldiers of Israel drop their shields and run from the little town of Ai.
    picture: |
      hills afternoon cloudy
      city 80 far size:0.8
      soldier 18 left running afraid focus
      soldier 44 left running afraid
      shield 66 rotate:60 y:98
      helmet 84 y:98
      canaanite-soldier 68 middle left running angry size:0.8
      canaanite-soldier 88 middle left running angry holding:spear size:0.8
  - from: 6
    title: Joshua on his face
    event: true
    alt: At sunset Joshua lies face down before the ark while an elder mourns beside him.
    picture: |
      camp sunset
      ark-of-covenant 74 middle size:1.3
      glow 74 middle
      joshua 46 prostrate sad focus
      elder 13 mourning
  - from: 16
    title: Buried in the tent
    event: true
    alt: Achan hangs his head beside a hole in his tent floor, with a beautiful robe, silver and gold.
    picture: |
      tent-interior
      achan 18 weeping sad
      pit 55 size:1.05
      cloak 50 color:purple y:90 size:1.1 focus
      gold-bars 67 y:93
      coins 41 y:95
      joshua 86 left sad speaking

notes: |
  15 | violent | God says that whoever took the forbidden things must be punished.
  24-25 | violent | Achan and his household lose their lives because of what he did.

echoes: |
  2 spy out the land
  10 Get up
  19 give glory to the LORD

questions: |
  100 | 21 | Where did Achan hide what he took from Jericho? | In the ground in his tent | At the bottom of a well | In the branches of a tree | Under a donkey’s saddle
  200 | 4 | What did Israel’s soldiers do the first time they went up to Ai? | They fled from it | They took the city | They fell asleep | They made peace
  300 | 21 | What did Achan take besides silver and gold? | A beautiful robe | A jeweled sword | An ivory cup | A royal crown
  400 | 1 | To which tribe did Achan belong? | Judah | Benjamin | Reuben | Ephraim
  500 | 4 | About how many men went up in Israel’s first attack on Ai? | Three thousand | Three hundred | Twelve thousand | Forty thousand

quotations: |
  21 I coveted them and took them
  19 Tell me now ... from me

puzzleWords: |
  1 Achan | He buried treasure under his tent
