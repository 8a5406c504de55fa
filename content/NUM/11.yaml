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
    alt: A sulky family sits by bowls of manna, dreaming of fish, melons, cucumbers and onions.
  - from: 10
    title: Too heavy for me
    event: true
    alt: Moses sits on a rock with his head in his hands under a beam of light, while people weep at their tent doors.
  - from: 24
    title: Seventy elders, and two more
    event: true
    alt: Elders raise their hands around the Tent under a shining cloud, as a young man runs up to Moses.
  - from: 31
    title: A wind full of quails
    event: true
    alt: Wind blows flocks of quails into the camp, and people heap them into overflowing baskets.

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
