title: The Day of Atonement
story: A holy people
intro: Behind the veil is the holiest room in the world. On just one day of the year one man may go in, and on that day two goats wait at the door.
talk: The goat carried the people’s sins far away, never to come back. How does it feel when you are forgiven and nobody brings it up again?
speeches: |
  2-10 Tell Aaron ... | god | gravely
  11-19 Aaron shall present ... | god | hushed and holy
  20-28 When he has finished ... | god | with mercy
  29-34 It shall be a statute ... their sins | god | as a promise
scenes:
  - from: 1
    title: Two goats at the door
    alt: Aaron, dressed in plain white linen, stands between two goats at the door of the Tent.
    picture: |
      tabernacle-court dawn
      aaron 50 linen offering calm holding:lots size:1.1 focus
      goat 19 size:1.2 color:white
      goat 82 left dark size:1.2
  - from: 11
    title: Behind the veil
    alt: Aaron holds a censer before the golden ark as a cloud of incense covers the mercy seat.
    picture: |
      most-holy-place
      ark-of-covenant 64 size:1.4 focus
      glory-cloud 62 y:30
      aaron 17 linen offering amazed holding:censer
      smoke 33 y:68 color:white
      glow 64
  - from: 20
    title: The scapegoat goes away
    alt: A goat walks off alone into the wide wilderness while a man watches it go.
    picture: |
      wilderness sunset
      footprint-trail
      goat 62 walking dark size:1.7 focus
      man 20 back waving
      camp 16 far size:0.7
      thornbush 12 size:0.7
  - from: 29
    title: Clean from all your sins
    alt: Families kneel quietly among their tents, their tools laid down, under a clear and shining sky.
    picture: |
      camp dawn
      light 50 opening
      man 22 praying color:white
      girl 48 praying color:white focus
      woman 76 left praying color:white
      crowd 50 back many praying
      sickle 36 y:99 size:0.8
      hammer 62 y:99 size:0.8
echoes: |
  7 the two goats
  12 sweet incense
  22 release the goat
  30 You shall be clean
questions: |
  100 | 22 | Which animal carried the people’s sins away into the wilderness? | A goat | A camel | A donkey | A horse
  200 | 34 | How often did the Day of Atonement come? | Once a year | Once a week | Once a month | Once in seven years
  300 | 8 | How did Aaron choose between the two animals on the Day of Atonement? | He cast lots | He weighed them | He asked Moses | He asked the elders
  400 | 13 | On the Day of Atonement, a cloud of what covered the mercy seat? | Incense | Dust | Ashes | Mist
  500 | 29 | On which day of the seventh month was the Day of Atonement? | The tenth | The first | The fourteenth | The fifteenth
puzzleWords: |
  21 Aaron | He laid both hands on the scapegoat
