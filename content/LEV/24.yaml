title: The lamps, the loaves and the Name
story: Priests, feasts and lamps
intro: Inside the Tent there must always be light and bread. Outside, a fight breaks out, and an angry man says something terrible.
talk: God’s name is holy. How can we be careful with our words, even when we are very angry?
speeches: |
  2-4 Command the children ... | god | softly
  5-9 You shall take ... | god | warmly
  14 Bring him | god | gravely
scenes:
  - from: 1
    title: Light from evening to morning
    alt: Aaron fills the seven lamps of the golden lamp stand with olive oil.
    picture: |
      holy-place night close
      lampstand 66 size:1.25 focus
      glow 66
      aaron 20 vestments pouring peaceful holding:oil
      olives 42 y:98
  - from: 5
    title: Twelve loaves in two rows
    alt: A priest sets twelve round loaves in two rows of six on the golden table.
    picture: |
      holy-place close
      showbread-table 62 size:1.35 focus
      priest 16 offering happy holding:incense
      sparkles 62 y:40
  - from: 10
    title: A fight in the camp
    alt: Two men quarrel between the tents as a mother weeps and Moses lifts his hand to stop them.
    picture: |
      camp noon cloudy
      quarreling-hebrew 28 pointing angry focus
      shelomiths-son 63 left refusing angry
      shelomith 8 middle weeping
      moses 89 left refusing stern
notes: |
  14 | violent | God says that the man who cursed must be punished.
  16 | violent | Anyone who blasphemes the LORD’s name faces the heaviest punishment.
  23 | violent | The people carry out the sentence, and the man dies.
echoes: |
  2 pure olive oil
  5 bake twelve cakes
  22 one kind of law
questions: |
  100 | 4 | What was the lamp stand in the Tent of Meeting made of? | Gold | Wood | Clay | Glass
  200 | 2 | What did the people bring to keep the Tent’s lamps burning? | Olive oil | Beeswax | Dry sticks | Charcoal
  300 | 5 | How many cakes of bread were set on the table before the LORD? | Twelve | Seven | Ten | Three
  400 | 8 | How often was the bread set in order on the table before the LORD? | Every Sabbath | Every morning | Every new moon | Every Passover
  500 | 11 | Who was the mother of the man who blasphemed the Name in the camp? | Shelomith | Elisheba | Jochebed | Zipporah
puzzleWords: |
  3 Aaron | He tended the lamps from evening to morning
