title: Jacob goes down to Egypt
story: Jacob’s family in Egypt
intro: "Jacob has heard the best news of his life: Joseph is alive. Old as he is, he packs up everything and sets out to see him."
talk: God told Jacob not to be afraid of moving, because he would go with him. What new place or new thing would you like God to go with you into?

speeches: |
  2 Jacob, Jacob | god | calling softly
  2 Here I am | jacob | waking
  3 I am God | god | comforting
  30 Now let me | jacob | with happy tears
  31 I will go | joseph | explaining his plan

scenes:
  - from: 1
    title: A voice in the night
    event: true
    alt: At night, old Jacob kneels in a beam of light by an altar, with a wagon waiting nearby.
    picture: |
      desert starry
      cart 84 middle covered size:0.8
      altar 14 middle burning size:0.8
      light-beam 48
      jacob 48 old kneeling amazed size:1.25 focus
  - from: 5
    title: Seventy in the family
    event: true
    alt: Old Jacob and a little girl ride a wagon toward the pyramids, with a great crowd of family and their sheep.
    picture: |
      desert wide
      pyramid 84 back size:0.7
      crowd 34 back many walking size:1.3
      cart 14 middle covered
      ox 80 walking size:0.95
      cart 40 size:1.35
      jacob on:cart 44 old sitting happy size:0.8 focus
      girl on:cart 28 waving size:0.7
      sheep 14 walking y:100 size:0.8
      lamb 62 walking y:100 size:0.8
  - from: 28
    title: Father and son
    event: true
    alt: Joseph has left his horse and chariot to hug his old father beside the river in Goshen.
    picture: |
      nile afternoon
      horse 88 left size:0.7 color:white y:88
      chariot 14 size:0.65
      jacob 41 old embracing crying size:1.15 y:97 focus
      joseph 64 left vizier embracing size:1.15 y:97

echoes: |
  2 Jacob, Jacob
  21 Muppim, Huppim, and Ard
  30 I have seen your face

questions: |
  100 | 5 | What did Jacob and the little ones ride in on the way to Egypt? | Wagons | Boats | Baskets | Sleds
  200 | 29 | What did Joseph get ready so that he could go and meet his father? | His chariot | His camel | His ship | His donkey
  300 | 32 | What did Joseph plan to tell Pharaoh that his brothers were? | Shepherds | Builders | Soldiers | Fishermen
  400 | 27 | How many people of Jacob’s house came into Egypt in all, counting Joseph’s family? | Seventy | Forty | Twelve | One hundred
  500 | 1 | Where did Jacob stop to offer sacrifices on his way to Egypt? | Beersheba | Bethel | Shechem | Peniel

quotations: |
  30 I have seen your face ... still alive

puzzleWords: |
  11 Levi | The father of Gershon, Kohath and Merari
