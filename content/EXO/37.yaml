title: Bezalel works in gold
story: Building the tabernacle
intro: The curtains and boards are ready. Now Bezalel picks up his hammer to make the holiest things of all.
talk: Bezalel covered the ark with gold even on the inside, where no one would look. What can you do well even when nobody sees?

scenes:
  - from: 1
    title: Making the ark
    event: true
    alt: Bezalel lifts his hammer to finish the golden ark and its two winged cherubim in his workshop.
    picture: |
      tent-interior night
      glow 62
      ark-of-covenant 63 size:1.5 focus
      bezalel 17 striking happy holding:hammer
      sparkles 66 y:36
  - from: 10
    title: Dishes, spoons and bowls
    event: true
    alt: A young helper carries a pitcher to the new golden table, where Bezalel sets out bowls.
    picture: |
      tent-interior
      showbread-table 50 size:1.15 focus
      bezalel 16 offering happy holding:bowl
      boy 86 left offering happy holding:pitcher size:1.15
      ladle 36 color:gold y:99
      platter 62 color:gold y:99
  - from: 17
    title: Hammering golden flowers
    event: true
    alt: By the glow of a furnace, Bezalel kneels to hammer the seven-branched lamp stand, with the little incense altar nearby.
    picture: |
      camp night
      oven 10 middle
      incense-altar 90 middle
      glow 60
      lampstand 60 size:1.45 focus
      bezalel 24 kneeling happy holding:hammer

echoes: |
  2 inside and outside
  16 its spoons, its bowls
  19 like almond blossoms

questions: |
  100 | 9 | What did the golden cherubim spread out over the mercy seat? | Their wings | Their robes | Their nets | Their branches
  200 | 5 | What did Bezalel put through the ark’s rings so that it could be carried? | Poles | Ropes | Chains | Ribbons
  300 | 18 | How many branches went out from the sides of the lamp stand Bezalel made? | Six | Four | Eight | Twelve
  400 | 24 | How much gold went into the lamp stand and its vessels? | A talent | A shekel | A beka | A mina
  500 | 1 | How long was the ark that Bezalel made? | Two and a half cubits | Four and a half cubits | Five cubits | Ten cubits

puzzleWords: |
  1 Bezalel | He made the ark of the covenant
