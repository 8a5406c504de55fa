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
    alt: Big green frogs leap all over Pharaoh’s bed, and one sits on his head.
    picture: |
      palace
      bed 66
      pharaoh 22 praising afraid focus
      frog on:pharaoh size:1.2
      frog 56 on:bed size:1.6
      frog 82 on:bed left size:1.8
      frog 64 flying count:7 spread:56 y:38 size:1.5 rotate:-20
      frog 42 size:1.7 y:99
      frog 8 size:1.3 y:98
      frog 68 left size:1.4 y:99
      frog 90 left size:1.5 y:99
  - from: 16
    title: The dust becomes lice
    event: true
    alt: Aaron strikes the ground, and clouds of tiny lice rise around Pharaoh’s frightened magicians.
    picture: |
      egypt noon
      aaron 20 working stern holding:staff focus
      jannes 64 left shielding
      jambres 87 left pointing-up afraid
      lice-cloud
  - from: 20
    title: Swarms of flies
    event: true
    alt: Big buzzing flies swarm over the houses of Egypt as people run from them.
    picture: |
      egypt afternoon
      fly-plague
      egyptian-woman 22 left running afraid
      egyptian-man 52 shielding focus
      basket 80 fruit size:1.7
      fly 80 count:5 y:72 spread:26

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
