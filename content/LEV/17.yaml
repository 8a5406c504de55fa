title: Life belongs to God
story: A holy people
intro: Some people have been making sacrifices out in the fields, to gods that are not real. God calls them back to his own door, and tells them why every life is precious.
talk: The life of every creature belongs to God. How can we show respect for animals, and for the food on our table?
speeches: |
  2-9 Speak to Aaron ... | god | firmly
  10-16 Any man of the house ... | god | solemnly
scenes:
  - from: 1
    title: Bring it to my door
    alt: A man turns his back on a stone goat idol in the field and leads his lamb toward the tabernacle.
    picture: |
      pasture afternoon
      goat-idol 18 size:0.95
      tabernacle 80 back size:0.6
      glory-cloud 80 y:42 size:0.45
      man 48 walking happy holding:staff focus
      lamb 74 walking
  - from: 10
    title: The life of every creature
    alt: A hunter with his bow laid aside shovels dust into a hole, while a deer and wild birds go free.
    picture: |
      forest dawn
      deer 80 middle walking
      man 30 working calm holding:shovel focus
      bow 9
      quiver 16 y:99
      dug-hole 60 size:0.55 y:95
      quail 84 y:97
      sparrow 58 y:35
notes: |
  7 | sexual | The people must never again be unfaithful to God by sacrificing to goat idols.
echoes: |
  5 in the open field
  15 he shall be clean
questions: |
  100 | 5 | To whom were the Israelites to offer the sacrifices that they had been making in the open field? | The LORD | Pharaoh | The sun | The moon
  200 | 11 | God said, “The life of the flesh is in the” what? | Blood | Bones | Breath | Heart
  300 | 15 | What must a person wash after eating an animal that had died of itself? | His clothes | His tent | His table | His knife
  400 | 13 | With what did a hunter cover the blood of an animal that he had caught? | Dust | Leaves | Stones | Salt
  500 | 8-9 | What happened to a man who offered a sacrifice away from the Tent of Meeting? | He was cut off from his people | He was unclean until the evening | He was shut in for seven days | He was fined thirty shekels
puzzleWords: |
  2 Israel | The people told to bring every sacrifice to God’s door
