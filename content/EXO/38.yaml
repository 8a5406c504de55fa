title: A basin made of mirrors
story: Building the tabernacle
intro: The golden things for the inside of God’s tent are finished. Next comes the courtyard, and then some careful counting.
talk: The women gave up their mirrors to make something for God’s house. What is something of yours that you could give for a good reason?

scenes:
  - from: 1
    title: The women’s mirrors
    event: true
    alt: Two women hold up their shiny hand mirrors beside the new bronze basin.
    picture: |
      camp morning close
      woman 17 offering happy holding:mirror
      woman 83 left offering joyful holding:mirror
      basin 50 size:1.05 y:97 focus
      sparkles 50 y:62 size:0.6
  - from: 9
    title: Pillars, hooks and pins
    event: true
    alt: Workers hammer in pins and stretch white linen between silver-topped pillars.
    picture: |
      desert afternoon
      curtains 28 middle
      curtains 74 middle focus
      man 24 kneeling happy holding:hammer
      tent-peg 44
      rope 60
      oholiab 84 left offering happy holding:rope
  - from: 21
    title: Ithamar counts it all
    event: true
    alt: Ithamar writes on a scroll beside big scales and heaps of gold, silver and bronze.
    picture: |
      tent-interior
      ithamar 16 speaking holding:scroll
      scales 60 size:2.3 focus
      gold-bars 38 y:99
      gold-bars 62 color:silver y:99
      gold-bars 86 color:bronze y:99

echoes: |
  3 the pots, the shovels
  17 silver bands
  23 in blue, in purple

questions: |
  100 | 8 | What did the women give to make the tabernacle’s bronze basin? | Mirrors | Combs | Sandals | Blankets
  200 | 16 | What were the hangings around the tabernacle’s court made of? | Linen | Leather | Straw | Fur
  300 | 7 | What was the altar of burnt offering like inside? | Hollow | Solid gold | Full of sand | Lined with brick
  400 | 23 | Which engraver and embroiderer worked with Bezalel? | Oholiab | Abihu | Gershom | Nahshon
  500 | 21 | Which son of Aaron was in charge of counting the tabernacle’s materials? | Ithamar | Eleazar | Nadab | Abihu

puzzleWords: |
  21 Ithamar | Aaron’s son, who counted the gold and silver
