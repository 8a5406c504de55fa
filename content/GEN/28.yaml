title: A stairway to heaven
story: Jacob and Esau
intro: Jacob has tricked his brother, and now he must leave home. He sets out all alone on the long road to his uncle’s house.
talk: Jacob said, “The LORD is in this place, and I didn’t know it.” Where do you sometimes forget that God is with you?

speeches: |
  1 You shall | isaac | blessing him
  6 You shall | isaac
  13 I am the | god | with great love
  16 Surely the | jacob | waking up
  17 How awesome | jacob | in awe
  20 If God | jacob | making a promise

scenes:
  - from: 1
    title: Jacob leaves home
    event: true
    alt: Old Isaac lifts his hands in blessing beside Rebekah as Jacob sets off down a long road with his staff.
    picture: |
      road
      tent 10 back
      rebekah 10 weeping
      isaac 30 old blessing blind
      jacob 74 walking sad holding:staff focus
      bundle 56
  - from: 10
    title: Jacob’s dream
    event: true
    alt: Jacob sleeps with a stone for a pillow while angels go up and down a golden stairway to heaven.
    picture: |
      void wide
      heavenly-stairway focus
      angel 57 walking y:24 size:0.34
      angel 45 left walking y:40 size:0.48
      angel 54 praising y:58 size:0.62
      angel 74 left welcoming y:80 size:0.8
      jacob 34 sleeping y:93 size:1.45
      pillow-stone 17 y:94 size:1.55
  - from: 16
    title: The gate of heaven
    event: true
    alt: At sunrise, Jacob pours golden oil over a stone that he has set up as a pillar.
    picture: |
      hills dawn close
      glow 66
      standing-stone 66 anointed size:0.68 focus
      jacob 30 pouring happy holding:jug
      poured-stream 62 y:57 size:0.4 color:gold

echoes: |
  3 May God Almighty bless you
  15 I am with you
  17 the gate of heaven

questions: |
  100 | 18 | What did Jacob put under his head when he slept on the way to Haran? | A stone | A sandal | A bag | A log
  200 | 12 | Who went up and down the stairway in Jacob’s dream? | Angels | Kings | Shepherds | Children
  300 | 18 | What did Jacob pour on his pillar the morning after his dream? | Oil | Milk | Water | Honey
  400 | 19 | What did Jacob name the place where he dreamed of the stairway? | Bethel | Peniel | Beersheba | Succoth
  500 | 19 | What was the earlier name of the city where Jacob dreamed of the stairway? | Luz | Zoar | Ai | Salem

quotations: |
  16 Surely the LORD is in this place ... know it

puzzleWords: |
  19 Bethel | Where Jacob dreamed of a stairway
