title: Nothing but manna!
story: Grumblers and spies
intro: The march has barely begun, and already people are grumbling. Even Moses has had enough.
talk: The people wanted other food so much that they forgot manna was a miracle. What good thing do you get every day and forget to say thank you for?

speeches: |
  4 Who will give | israelites | whining
  11 Why have you | moses | worn out
  16 Gather to me | god | firmly
  21 The people, among | moses | doubtfully
  23 Has | god | with power
  27 Eldad and Medad | camp-runner | out of breath
  28 My lord Moses | joshua | upset
  29 Are you jealous | moses | gently

scenes:
  - from: 1
    title: Dreaming of cucumbers
    event: true
    alt: A sulky family sits by a basket of manna, dreaming of fish, melons, cucumbers and onions.
    picture: |
      camp noon
      dream 58 y:28 size:1.1 focus
      egyptian-foods in:dream size:1.15
      man 16 sitting sad
      manna 42 size:1.3
      boy 62 left sitting angry
      woman 86 left sitting crying
  - from: 10
    title: Too heavy for me
    event: true
    alt: Moses kneels with his head in his hand under a beam of light, while people weep at their tent doors.
    picture: |
      desert dusk close
      tent 62 back size:0.6
      tent 92 back size:0.6
      light-beam 28
      moses 28 mourning tired focus
      woman 66 middle left weeping size:0.75
      man 88 middle left weeping size:0.75
      boy 77 left crying holding:bowl size:0.8
  - from: 24
    title: Seventy elders, and two more
    event: true
    alt: Elders raise their hands around the Tent under a shining cloud, as a young man runs up to Moses.
    picture: |
      tabernacle-court afternoon wide
      glory-cloud 50 y:22 size:1.4
      crowd 21 middle elders ten praising
      crowd 79 middle elders ten left praising
      moses 42 happy size:1.15 focus
      man 62 youth left running amazed size:1.15
      sparkles 20 y:48
      sparkles 80 y:48
  - from: 31
    title: A wind full of quails
    event: true
    alt: Wind blows flocks of quails into the camp, and a mother and her boy gather them into a basket.
    picture: |
      desert morning
      quail-wind
      boy 14 reaching joyful color:teal size:1.1
      basket 43 size:1.9 color:red
      quail on:basket count:3 size:0.7 focus
      woman 80 left gleaning happy size:0.9 color:purple y:96
      quail 60 y:98
      quail 26 y:98

notes: |
  15 | violent | Moses is so worn out that he tells God he cannot go on.

echoes: |
  5 and the melons
  14 too heavy for me
  27 Eldad and Medad
  31 quails from the sea

questions: |
  100 | 4 | What did the Israelites cry for when they were tired of manna? | Meat | Honey | Cheese | Apples
  200 | 31 | What did a wind from the LORD bring from the sea to the camp? | Quails | Fish | Frogs | Seagulls
  300 | 5 | Which of these foods from Egypt did the grumbling Israelites miss? | Cucumbers | Carrots | Oranges | Olives
  400 | 16 | How many elders did God tell Moses to gather to share his burden? | Seventy | Twelve | Forty | Fifty
  500 | 26 | Which two men prophesied in the camp instead of at the Tent? | Eldad and Medad | Nadab and Abihu | Dathan and Abiram | Mahli and Mushi

quotations: |
  5 We remember the fish ... the garlic
  29 I wish that all the LORD’s people were prophets

puzzleWords: |
  26 Eldad | He prophesied in the camp with Medad
