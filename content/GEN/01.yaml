title: Let there be light
story: In the beginning
intro: There is no sun yet, no sky, and not one living thing. Everything is dark and still, and God is about to speak.
talk: God looked at everything he had made and saw that it was very good. Which part would you most like to thank him for, and how could you take care of it?

speeches: |
  3 Let there | god | with joy
  5 day | narrator
  5 night | narrator
  6 Let there | god | strong and calm
  8 sky | narrator
  9 Let the waters | god | commanding
  10 earth | narrator
  10 seas | narrator
  11 Let the earth | god | warmly
  14 Let there | god | grandly
  20 Let the waters | god | with delight
  22 Be fruitful | god | blessing them
  24 Let the earth | god | gladly
  26 Let’s make | god | slowly, with love
  28 Be fruitful | god | blessing them
  29 Behold, I | god | giving a gift

scenes:
  - from: 1
    title: 'The first day: light'
    event: true
    alt: A great golden light bursts through the darkness over deep, dark water.
    picture: |
      void
      first-light
  - from: 6
    title: 'The second day: sky'
    event: true
    alt: A wide blue sky opens between the rolling waves below and the waters and clouds above.
    picture: |
      void
      divided-waters
  - from: 9
    title: 'The third day: land and plants'
    event: true
    alt: Green hills rise out of the sea, covered with flowers and fruit trees.
    picture: |
      void
      new-land
  - from: 14
    title: 'The fourth day: sun and moon'
    event: true
    alt: A huge golden sun shines on one side of the sky, and the moon and stars on the other.
    picture: |
      void
      sun-and-moon
  - from: 20
    title: 'The fifth day: fish and birds'
    event: true
    alt: A great whale and bright fish swim in the sea while birds fill the sky.
    picture: |
      void wide
      teeming-sea
      whale 48 flying y:59 size:1.15 focus
      fish 72 flying y:84 count:5 spread:26 color:ffb52e
      fish 11 flying y:66 count:3 spread:10 color:f0527a size:0.7
      fish 44 flying y:85 color:b06fe0
      parrot 27 y:23 size:1.25
      parrot 76 y:25 left color:3fb85a
      dove 52 y:13
      sparrow 9 y:9 color:ffc53d size:0.7
      sparrow 90 y:9 left color:4f9cf0 size:0.7
      sparrow 68 y:7 color:f79ac0 size:0.55
  - from: 24
    title: 'The sixth day: animals'
    event: true
    alt: An elephant, a giraffe, a lion and many small creatures walk out onto the new grass.
    picture: |
      void wide
      paradise fresh
      giraffe 72 left y:76 size:1.1
      elephant 30 y:77 size:1.05 focus
      monkey on:elephant
      lion 62 left y:90 size:1.25
      sheep 20 y:89
      rabbit 36 y:94 size:0.9
      tortoise 84 left y:88
      butterfly 47 y:24 size:0.6
      frog 48 y:97 size:0.55
      lizard 66 y:98 size:0.8 color:ff9a2a
      garden-border
  - from: 26
    title: In God’s own image
    event: true
    alt: The first man and woman lift their arms in golden light, with animals and fruit trees all around.
    picture: |
      void wide
      paradise golden
      deer 14 y:80
      giraffe 89 left y:76 size:0.55
      adam 36 praising size:1.6 y:90 focus
      eve 63 left praising size:1.6 y:90
      lion 20 cub y:95 size:0.9
      lamb 80 left y:95 size:1.2
      rabbit 51 y:97 size:0.8
      parrot 27 y:23 size:0.8
      dove 68 left y:21
      butterfly 50 y:29 size:0.5
      garden-border

echoes: |
  3 there was light
  7 and it was so
  10 it was good
  16 He also made the stars
  20 let birds fly
  24 creeping things
  31 it was very good

questions: |
  100 | 3 | On the first day of creation, what did God say there should be? | Light | Rain | Music | Fire
  200 | 20-23 | Which living things did God make on the fifth day? | Sea creatures and birds | Cattle and sheep | Grass and fruit trees | Man and woman
  300 | 27 | What did God create in his own image? | Man, male and female | The sun and the moon | The large sea creatures | The birds of the sky
  400 | 8 | What name did God give to the expanse that divided the waters? | Sky | Earth | Day | Seas
  500 | 16-19 | On which day of creation did God make the stars? | The fourth | The first | The second | The sixth

quotations: |
  3 Let there be light

