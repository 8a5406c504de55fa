title: The tower of Babel
story: Babel and Abram’s call
intro: Everyone on earth still speaks the same language. On a wide, flat plain, some people get a very tall idea.
talk: The builders wanted to make a name for themselves. What could we make or do together that would help someone else instead?

speeches: |
  3 Come, let’s make | builders-of-babel | eagerly
  4 Come, let’s build | builders-of-babel | proudly
  6 Behold, they | god | thoughtfully

scenes:
  - from: 1
    title: A tower to the sky
    event: true
    alt: A giant brick tower winds up into the clouds while workers bake and carry bricks below.
  - from: 5
    title: Nobody understands
    event: true
    alt: Puzzled builders talk in bubbles of different squiggles and walk away from the unfinished tower.
  - from: 10
    title: From Shem to Abram
    alt: A long line of fathers and sons winds down a hill, from white-haired Shem to little Abram.
  - from: 27
    title: Terah leaves Ur
    event: true
    alt: Old Terah leads Abram, Sarai, Lot and a camel along a river, away from the city of Ur.

echoes: |
  3 let’s make bricks
  4 reaches to the sky
  11 more sons and daughters
  31 They came to Haran

questions: |
  100 | 4 | What did the people in Shinar want to build up to the sky? | A tower | A ship | A tent | A statue
  200 | 7 | What did God confuse to stop the builders of Babel? | Their language | Their maps | Their tools | Their eyesight
  300 | 3 | What did the builders of Babel use in place of stone? | Brick | Wood | Iron | Reeds
  400 | 26 | Who was the father of Abram? | Terah | Serug | Eber | Peleg
  500 | 31 | Where did Abram’s family settle after leaving Ur for Canaan? | Haran | Shechem | Damascus | Nineveh

quotations: |
  4 let’s make a name for ourselves
  3 Come, let’s make bricks ... thoroughly

puzzleWords: |
  9 Babel | Where the languages were mixed up
  26 Terah | Abram’s father
