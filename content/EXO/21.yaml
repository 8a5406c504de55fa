title: When someone gets hurt
story: Laws for a free people
intro: After the Ten Commandments, God gives laws for a rough, ancient world. They set limits on masters and on getting even.
talk: Whoever left a pit uncovered had to pay for the harm, even though it was an accident. How can you make things right after an accident?

speeches: |
  1 Now these | god | like a fair judge

scenes:
  - from: 1
    title: Free in the seventh year
    alt: A freed servant and his wife walk happily away with their bundle while the master waves from his door.
    picture: |
      road morning
      doorway 14 middle open
      elder 16 middle waving
      chains 30 size:1.3
      maid 54 walking joyful holding:bundle
      servant 79 praising focus
  - from: 12
    title: Until he is healed
    alt: A bandaged man gets up from his bed with a crutch, and the sorry man who hit him brings food and coins.
    picture: |
      house-interior close
      bed 18 middle
      bandaged-man 32 focus
      repentant-man 80 left offering sad holding:basket+bread
      coins 58
  - from: 28
    title: Cover your pit
    alt: A tearful donkey peers out of an open pit, while the man who dug it hands coins to its owner.
    picture: |
      plowed-field afternoon
      repentant-man 62 middle offering sad holding:coins
      elder 88 middle left shrugging
      donkey-in-pit 36 size:1.2 y:96 focus
      shovel 80 rotate:70 y:97

notes: |
  6 | violent | A servant who chooses to stay is given a mark on his ear.
  7-11 | sexual | A servant girl who is taken as a wife must be cared for fairly, or else go free.
  15-17 | violent | Attacking or cursing a father or mother, and kidnapping anyone, bring the heaviest punishment.
  20-27 | violent | These laws set the penalties for badly hurting a servant or a mother-to-be, and a penalty may not be greater than the harm.

echoes: |
  2 he shall go out free
  19 thoroughly healed
  34 make it good

questions: |
  100 | 33 | In God’s law, what should a man do after digging a pit, so that no donkey falls in? | Cover it | Paint it | Widen it | Sell it
  200 | 2 | In God’s law, what happens to a Hebrew servant when his years of work are done? | He goes out free | He becomes a priest | He goes to Egypt | He joins the army
  300 | 2 | How many years was a Hebrew servant to serve? | Six | Three | Ten | Twelve
  400 | 19 | Besides his healing, what must you pay for if you hurt a man in a quarrel? | The loss of his time | A feast for his family | A new set of clothes | A lamb for the altar
  500 | 32 | How many shekels of silver were owed if a bull hurt someone’s servant? | Thirty | Twenty | Fifty | Fifteen

puzzleWords: |
  2 Hebrew | Another name for an Israelite
