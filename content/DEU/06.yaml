title: With all your heart
story: Hear, Israel!
intro: Of all the commandments, which is the greatest? When Jesus was asked, he answered with words from this chapter.
talk: Moses says to talk about God at home, on the road, at bedtime and in the morning. Which of those times do you like best for it, and why?
speeches: |
  1-9 Now these are ... | moses | with all his heart
  10-19 It shall be ... | moses | warning kindly
  20-25 When your son ... | moses | like a grandfather
scenes:
  - from: 1
    title: Write them on your door posts
    alt: A father writes God’s words on the door post while his family watches, with a great heart glowing above.
    picture: |
      street sunset
      doorway 72 inscribed open size:0.95
      man 46 reaching happy holding:pen-and-ink
      woman 11 cradling happy holding:baby
      girl 28 pointing-up joyful
      glowing-heart 30 y:25 size:1.3 focus
  - from: 10
    title: Good things you did not plant
    alt: An amazed family finds a house, a well, a vineyard and olive trees all ready for them.
    picture: |
      vineyard morning
      house 72 back size:1.2
      olive-tree 14 middle
      well 78 size:0.8
      man 18 shrugging amazed focus
      woman 42 pointing joyful
      basket 58 fruit y:99
  - from: 20
    title: When your son asks
    alt: By the fire at night, a father tells his son about Egypt, and the pyramids appear in the story above them.
    picture: |
      camp night
      man 18 seated happy
      campfire 46
      boy 72 left sitting amazed size:1.15
      dream 62 focus
      pyramid in:dream
      pharaoh in:dream left stern
echoes: |
  4 The LORD is one
  5 with all your heart
  11 eat and be full
  21 with a mighty hand
questions: |
  100 | 5 | Moses said to love the LORD with all your soul, all your might and all your what? | Heart | Money | Songs | Friends
  200 | 7 | To whom were the Israelites to teach God’s words, at home and on the road? | Their children | Their kings | Their enemies | Their judges
  300 | 9 | Where on their houses were the Israelites to write God’s words? | On the door posts | On the roofs | On the floors | On the windows
  400 | 21 | When a son asked what the commandments meant, how was his parent to begin the answer? | We were Pharaoh’s slaves | We were Noah’s children | We were lost in the desert | We were shepherds in Haran
  500 | 16 | Moses said not to tempt the LORD as Israel had tempted him in which place? | Massah | Elim | Succoth | Hormah
quotations: |
  5 You shall love ... all your might
puzzleWords: |
  4 Israel | “Hear,” Moses calls to this people
  21 Pharaoh | “We were his slaves,” parents tell their children
