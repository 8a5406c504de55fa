title: Frogs, lice and flies
story: The ten plagues
intro: The great river has turned to blood, yet Pharaoh will not give in. Now something is stirring in the water.
talk: Pharaoh made promises when he was in trouble and broke them afterward. Why does keeping a promise matter?

speeches: |
  1 Go in to | god | warning
  5 Tell Aaron | god
  8 Entreat | pharaoh-of-exodus | fed up
  9 I give you | moses | politely
  10 Tomorrow | pharaoh-of-exodus | grumpily
  10 Let it be | moses | confidently
  16 Tell Aaron | god
  19 This is God’s | magicians-of-egypt | frightened
  20 Rise up | god | firmly
  25 Go, sacrifice | pharaoh-of-exodus | swatting flies
  26 It isn’t | moses | shaking his head
  28 I will let | pharaoh-of-exodus | bargaining
  29 Behold, I am | moses | warning him

scenes:
  - from: 1
    title: Frogs everywhere
    event: true
    alt: Big green frogs leap over Pharaoh’s bed and bowls while he throws up his hands.
  - from: 16
    title: The dust becomes lice
    event: true
    alt: Aaron strikes the ground, and clouds of tiny lice rise around the squirming magicians and a donkey.
  - from: 20
    title: Swarms of flies
    event: true
    alt: Big buzzing flies swarm over the houses of Egypt as people run from them.

echoes: |
  6 the frogs came up
  16 strike the dust
  24 swarms of flies

questions: |
  100 | 6 | Which animals came up out of the water and covered Egypt? | Frogs | Turtles | Crabs | Ducks
  200 | 17 | What did the dust of Egypt become when Aaron struck it? | Lice | Ants | Spiders | Worms
  300 | 22 | Which part of Egypt did God keep free of flies? | Goshen | Pithom | Migdol | Memphis
  400 | 10 | When did Pharaoh ask for the second plague to be taken away? | Tomorrow | At once | At sunset | In three days
  500 | 19 | What did Pharaoh’s magicians say when they could not copy the third plague? | This is God’s finger | This is Moses’ trick | This is Egypt’s end | This is heaven’s fire

quotations: |
  19 This is God’s finger

puzzleWords: |
  22 Goshen | The part of Egypt with no swarms of flies
