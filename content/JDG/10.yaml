title: We have sinned
story: Abimelech and Jephthah
intro: After cruel Abimelech come two quiet judges, and a great many donkeys. But Israel’s old habit is about to return.
talk: The people said they were sorry, and then they put their idols away. What can you do to show that you mean it when you say sorry?

speeches: |
  10 We have | israelites | crying out
  11 Didn’t I | god | grieved
  15 We have | israelites | truly sorry
  18 Who is | elders-of-gilead | anxiously

scenes:
  - from: 1
    title: Thirty sons on thirty donkeys
    event: true
    alt: Jair’s sons ride past their villages in a long parade of young donkeys.
    picture: |
      road morning wide
      village 22 far
      village 76 far
      donkey 50 back count:9 spread:85 walking
      donkey 17 walking saddled
      man on:donkey youth waving
      donkey 50 walking saddled focus
      man on:donkey youth riding happy
      donkey 83 walking saddled
      jair on:donkey waving
  - from: 6
    title: Too many idols
    event: true
    alt: Under a stormy sky, a worried man kneels among a whole row of idols that cannot help.
    picture: |
      hills storm
      idol 10 size:1.4
      asherah-pole 30 middle
      idol 68 middle left color:gold size:1.4
      idol 90 left color:bronze size:1.6
      household-idols 70
      man 44 kneeling worried focus
  - from: 15
    title: Putting the idols away
    event: true
    alt: A father throws the family’s idols into a pit while mother and child pray in the light.
    picture: |
      valley dawn
      light-beam 20
      woman 12 praying
      girl 30 praying
      man 50 reaching stern focus
      pit 78 size:0.8
      idol 74 flying y:66 rotate:70

echoes: |
  4 thirty donkey colts
  15 deliver us, please, today

questions: |
  100 | 4 | What did the sons of Jair the judge ride? | Donkey colts | Young camels | White horses | Ox carts
  200 | 16 | When Ammon troubled them, what did Israel put away to show they were sorry? | Their foreign gods | Their fine clothes | Their swords | Their harps
  300 | 4 | How many sons did Jair the judge have? | Thirty | Twelve | Forty | Seventy
  400 | 1 | Which judge arose to save Israel right after Abimelech? | Tola | Ibzan | Elon | Abdon
  500 | 8 | For how long did the Ammonites and Philistines oppress Israel in Gilead? | Eighteen years | Seven years | Twenty years | Forty years

quotations: |
  15 We have sinned ... please, today

puzzleWords: |
  1 Tola | A judge who was the grandson of Dodo
  3 Jair | His thirty sons rode thirty donkeys
