title: Back to Bethel
story: Jacob comes home
intro: Long ago, Jacob made a promise at the place where he dreamed of the stairway. Now God calls him back there, with all his family.
talk: Jacob went back to thank God for being with him all along the way. Looking back, when has God been with our family?

speeches: |
  1 Arise, go | god | calling him
  2 Put away | jacob | firmly
  10 Your name | god | blessing him
  11 I am God | god | with majesty
  15 Bethel | narrator
  17 Don’t be | midwife-of-rachel | soothing

scenes:
  - from: 1
    title: Buried under the oak
    event: true
    alt: Jacob buries little idols and gold earrings in a hole under a big oak while his family watches.
    picture: |
      hills
      oak 56 middle size:1.2
      leah 78 middle left
      rachel 91 middle left
      dug-hole 64 y:97
      household-idols 56 size:1.6 y:95 focus
      earrings 74 y:99 size:0.8
      jacob 16 working holding:shovel y:96
  - from: 6
    title: Your name is Israel
    event: true
    alt: Light streams down on Jacob and his family beside an altar and a stone pillar at Bethel.
    picture: |
      hills afternoon
      light 50 opening
      crowd 14 middle few praying
      altar 80 middle burning size:0.9
      jacob 42 praising size:1.1 focus
      standing-stone 74 anointed size:0.7 y:98
  - from: 16
    title: Rachel’s last gift
    event: true
    alt: A sad Jacob holds baby Benjamin beside Rachel’s pillar, among flowers on the road to Bethlehem.
    picture: |
      road dusk
      village 82 far
      standing-stone 68 size:1.1
      wildflowers 56 y:96
      wildflowers 82 y:96
      jacob 28 cradling sad size:1.2 focus
  - from: 23
    title: Twelve sons come home
    event: true
    alt: Very old Isaac sits by his tent and welcomes Jacob and his long line of sons.
    picture: |
      hills afternoon wide
      tent 90 back
      josephs-brothers 36 ten waving y:76 size:0.85
      joseph 14 child plain waving y:97 size:1.2
      jacob 42 cradling joyful size:1.25 y:98
      isaac 80 old left seated blind size:1.45 y:96 focus

notes: |
  22 | sexual | Reuben does a great wrong against his father’s family, and Jacob, who now has twelve sons, hears of it.

echoes: |
  3 go up to Bethel
  10 He named him Israel
  24 Joseph and Benjamin

questions: |
  100 | 18 | What did Jacob name his youngest son? | Benjamin | Samuel | David | Abel
  200 | 1 | What did God tell Jacob to make when he went back to Bethel? | An altar | A ladder | A boat | A palace
  300 | 4 | Where did Jacob hide his household’s foreign gods? | Under an oak | Down a well | Inside a cave | Behind a wall
  400 | 19 | Rachel was buried on the way to which town? | Bethlehem | Jericho | Beersheba | Dothan
  500 | 28 | How many years did Isaac live? | One hundred eighty | One hundred twenty | One hundred forty-seven | One hundred seventy-five

quotations: |
  2 Put away the foreign gods ... change your garments

puzzleWords: |
  18 Benjamin | Jacob’s youngest son
