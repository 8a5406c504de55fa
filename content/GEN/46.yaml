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
  - from: 5
    title: Seventy in the family
    event: true
    alt: Wagons full of children, with old Jacob in front, roll toward the pyramids among a great crowd and their sheep.
  - from: 28
    title: Father and son
    event: true
    alt: Joseph has jumped down from his chariot to hug his old father in the green fields of Goshen.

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
