title: God meant it for good
story: Jacob’s family in Egypt
intro: "Jacob has died, and Joseph has a promise to keep. His brothers have a worry of their own: with their father gone, will Joseph still be kind?"
talk: Joseph saw that God had brought good out of the worst thing that ever happened to him. When has something good come out of a hard time for us?

speeches: |
  4 If now | joseph | sadly
  6 Go up | pharaoh-of-joseph | kindly
  11 This is a | canaanites-at-atad | in hushed voices
  15 It may be | sons-of-jacob | worried
  16 Your father | sons-of-jacob | pleading
  18 Behold, we | sons-of-jacob | bowing low
  19 Don’t be | joseph | comforting them
  24 I am dying | joseph | old and peaceful
  25 God will | joseph | full of hope

scenes:
  - from: 1
    title: The long road to Canaan
    event: true
    alt: Joseph and a crowd of mourners walk with the wagon that carries Jacob home to the family’s cave.
    picture: |
      desert sunset wide
      pyramid 10 far
      tomb 86 back size:0.9 y:64
      crowd 36 back many egyptians walking sad size:1.4 y:68
      cart 32 size:1.55 y:96
      coffin on:cart size:0.75 focus
      ox 66 walking y:96
      joseph 89 vizier weeping y:97 size:1.25
  - from: 15
    title: Don’t be afraid
    event: true
    alt: In warm light, Joseph reaches out to lift up his kneeling brothers while their little children play.
    picture: |
      egypt afternoon
      light 70
      josephs-brothers 24 five kneeling worried size:0.85
      joseph 70 left vizier welcoming size:1.1 focus
      girl 91 left dancing y:99 size:0.85
      boy 52 dancing y:101 size:0.75
  - from: 22
    title: God will surely visit you
    event: true
    alt: Old Joseph stands among his great-grandchildren by the Nile and points to a bright star far away.
    picture: |
      nile dusk
      star 82 y:16 size:1.6
      joseph 44 vizier old pointing-up peaceful size:1.1 focus
      girl 14 looking-up happy
      boy 26 sitting happy y:98
      boy 70 looking-up amazed
      girl 86 pointing-up joyful

echoes: |
  9 a very great company
  20 God meant it for good
  24 God will surely visit you

questions: |
  100 | 21 | How did Joseph speak to his frightened brothers after their father died? | Kindly | Angrily | Proudly | Rudely
  200 | 13 | To which land did Jacob’s sons carry him to be buried? | Canaan | Moab | Midian | Edom
  300 | 20 | Joseph told his brothers, “You meant evil against me, but God meant it for” what? | Good | A test | A warning | Judgment
  400 | 26 | How old was Joseph when he died? | One hundred ten | One hundred twenty | One hundred forty-seven | Ninety-nine
  500 | 3 | For how many days did the Egyptians weep for Joseph’s father? | Seventy | Forty | Thirty | Seven

quotations: |
  20 you meant evil against me, but God meant it for good

puzzleWords: |
  23 Machir | Manasseh’s son, whose children Joseph held
