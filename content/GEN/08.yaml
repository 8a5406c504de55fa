title: The dove and the olive leaf
story: Noah
intro: For months, Noah’s family and all the animals have seen nothing but water. Has God forgotten them?
talk: Noah waited a very long time, and when he came out he built an altar to God. What have you waited for, and how did you say thank you?

speeches: |
  16 Go out | god | gladly
  21 I will not | god | softly, promising

scenes:
  - from: 1
    title: God remembers Noah
    event: true
    alt: The ship rests on top of a mountain while wind blows the clouds away and the water sinks.
  - from: 6
    title: The dove comes back
    event: true
    alt: At evening, a white dove with an olive leaf flies to Noah’s hand at the window of the ship.
  - from: 13
    title: Dry ground at last
    event: true
    alt: Animals hurry away from the open ship onto fresh grass, and birds stream into the sky.
  - from: 20
    title: Noah gives thanks
    event: true
    alt: Noah and his family kneel around a stone altar as its smoke rises, with the empty ship far behind.

echoes: |
  1 God remembered Noah
  11 The dove came back
  14 the earth was dry
  22 summer and winter

questions: |
  100 | 11 | What did the dove bring back to Noah? | An olive leaf | A little fish | A bunch of grapes | A red flower
  200 | 20 | What did Noah build after he left the ship? | An altar | A tower | A barn | A city
  300 | 7 | Which bird did Noah send out first? | A raven | An eagle | A sparrow | An owl
  400 | 4 | On which mountains did Noah’s ship come to rest? | Ararat | Sinai | Gilead | Moriah
  500 | 1 | What did God make pass over the earth so that the floodwaters went down? | A wind | A fire | A cloud | A shadow

quotations: |
  22 While the earth remains ... will not cease

puzzleWords: |
  4 Ararat | The mountains where Noah’s ship came to rest
