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
  - from: 6
    title: Joshua on his face
    event: true
    alt: At sunset Joshua lies face down before the ark while an elder mourns beside him.
  - from: 16
    title: Buried in the tent
    event: true
    alt: Achan hangs his head beside a hole in his tent floor, with a beautiful robe, silver and gold.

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
