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
    alt: Joseph leads a long, slow line of mourners and chariots behind the wagon that carries Jacob home.
  - from: 15
    title: Don’t be afraid
    event: true
    alt: In warm light, Joseph reaches out to lift up his kneeling brothers while their little children play.
  - from: 22
    title: God will surely visit you
    event: true
    alt: Old Joseph sits among his great-grandchildren by the Nile and points to a bright star over the faraway hills.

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
