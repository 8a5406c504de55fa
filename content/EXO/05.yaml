title: Bricks without straw
story: Let my people go
intro: Moses and Aaron are back in Egypt, and their people believe them. Now they must face the king.
talk: When things got worse, Moses told God exactly how he felt. What would you like to tell God on a day when everything goes wrong?

speeches: |
  1 This is what | moses+aaron | boldly
  2 Who is | pharaoh-of-exodus | scornfully
  3 The God of | moses+aaron | earnestly
  4 Why do you | pharaoh-of-exodus | snapping
  5 Behold, the people | pharaoh-of-exodus
  7 You shall no | pharaoh-of-exodus | giving orders
  10 This is what | egyptian-taskmasters+israelite-foremen | announcing
  13 Fulfill your | egyptian-taskmasters | shouting
  14 Why haven’t | egyptian-taskmasters | harshly
  15 Why do you | israelite-foremen | pleading
  17 You are idle | pharaoh-of-exodus | shouting
  19 You shall not | pharaoh-of-exodus
  21 May | israelite-foremen | bitterly
  22 Lord, why | moses | discouraged

scenes:
  - from: 1
    title: Pharaoh says no
    event: true
    alt: Moses and Aaron ask, and Pharaoh on his golden throne angrily holds up his hand to say no.
    picture: |
      palace noon
      throne 80
      pharaoh on:throne left refusing angry focus
      moses 36 speaking stern holding:staff
      aaron 13 speaking
  - from: 6
    title: No more straw
    event: true
    alt: Tired slaves stoop to gather wisps of stubble in a bare field, beside rows of mud bricks and a shouting taskmaster.
    picture: |
      brickfield afternoon drought
      egyptian-guard 84 middle left pointing angry
      poor-woman 20 gleaning tired holding:wheat focus
      poor-man 58 gleaning sad holding:straw
      withered-grain 40
      withered-grain 76
      basket 90 empty
  - from: 15
    title: Moses asks why
    event: true
    alt: At dusk Moses kneels to pray beside a stack of bricks while the angry foremen walk away.
    picture: |
      brickfield dusk close
      crowd 80 back men few walking angry
      light-beam 36
      moses 36 kneeling crying focus
      bricks 70 size:1.4

echoes: |
  1 Let my people go
  11 get straw
  16 Make brick

questions: |
  100 | 19 | What did Pharaoh’s Hebrew slaves have to make every day? | Bricks | Boats | Baskets | Sandals
  200 | 7 | What did Pharaoh stop giving the slaves after Moses first spoke to him? | Straw | Water | Clay | Bread
  300 | 1 | What did Moses and Aaron first tell Pharaoh the people would hold in the wilderness? | A feast | A market | A race | A council
  400 | 17 | What did Pharaoh call the Israelite officers who begged him for help? | Idle | Greedy | Foolish | Proud
  500 | 12 | What did the slaves scatter through all Egypt to gather? | Stubble | Reeds | Flax | Palm leaves

quotations: |
  2 Who is the LORD ... let Israel go
  17 You are idle! You are idle

puzzleWords: |
  1 Pharaoh | The king of Egypt
