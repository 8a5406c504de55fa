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
    picture: |
      void wide
      babel-plain focus
      servant 27 carrying holding:bricks y:63.5 size:0.3
      servant 68 left carrying holding:bricks y:61.5 size:0.3
      man 44 striking holding:hammer y:54.5 size:0.28
      servant 56 left carrying holding:bricks y:45 size:0.25
      man 49 waving y:10.5 size:0.2
      oven 12 y:97 size:1.2
      bricks 30 y:98 size:1.2
      man 44 carrying holding:bricks y:98 size:0.75
      man 68 left pointing-up joyful y:98 size:0.8
      maid 86 left balancing holding:bricks y:98 size:0.75
  - from: 5
    title: Nobody understands
    event: true
    alt: Puzzled builders talk in bubbles of different squiggles and walk away from the unfinished tower.
    picture: |
      desert sunset
      babel-tower 50 back
      crowd 90 back few travelers walking
      crowd 8 back few travelers left walking
      man 18 shrugging size:0.9 y:97
      woman 50 thinking worried size:0.9 y:98 focus
      servant 82 left refusing angry size:0.9 y:97
      babble 20 y:37
      babble 54 y:39 spirals color:blue
      babble 82 y:37 wedges left color:green
      bricks 35 y:99
  - from: 10
    title: From Shem to Abram
    alt: A line of fathers and sons winds down a long road from Noah’s ship, from white-haired Shem to little Abram.
    picture: |
      void wide
      road-of-generations
      noahs-ark 14 y:34 size:0.24
      shem 30 old waving y:41 size:0.6
      elder 48 walking y:43 size:0.62
      elder 66 walking y:47 size:0.68
      man 88 left walking y:60 size:0.8
      nahor 72 left walking y:80 size:0.95
      terah 48 left walking happy y:90 size:1.25
      abraham 20 child left waving y:94 size:1.9 focus
  - from: 27
    title: Terah leaves Ur
    event: true
    alt: Old Terah leads Abram, Sarai, Lot and a camel along a river, away from the city of Ur.
    picture: |
      river afternoon wide
      ziggurat 22 back size:0.9
      camel 18 loaded walking size:0.9
      lot 43 youth walking size:1.1
      sarah 57 adult walking size:1.1
      abraham 71 adult walking size:1.1
      terah 87 walking holding:staff size:1.1 focus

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
