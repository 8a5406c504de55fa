title: The serpent and the fruit
story: In the beginning
intro: The man and the woman may eat from every tree in the garden except one. Then someone sly comes along with a question.
talk: Adam blamed Eve, and Eve blamed the serpent. Why is it so hard to say “I did it, and I’m sorry,” and what helps you say it?

speeches: |
  1 Has God | serpent | slyly
  2 We may | eve | explaining
  4 You won’t | serpent | smooth and sweet
  9 Where are | god | calling out
  10 I heard | adam | trembling
  11 Who told | god | gravely
  12 The woman | adam | blaming her
  13 What have | god | sadly
  13 The serpent | eve | ashamed
  14 Because you | god | sternly
  16 I will | god | with sorrow
  17 Because you | god | slow and solemn
  22 Behold, the | god

scenes:
  - from: 1
    title: A sly question
    event: true
    alt: A bright serpent winds around a tree and whispers to Eve, who reaches for its red fruit.
    picture: |
      void
      serpent-tree focus
      adam 7 thinking worried y:80 size:0.62
      eve 26 reaching amazed y:92 size:0.96
      garden-border
  - from: 7
    title: Where are you?
    event: true
    alt: Adam and Eve peep out, afraid, from behind big fig leaves as a light comes through the garden.
    picture: |
      forest sunset close
      light 86
      adam 24 shielding afraid y:98
      eve 52 thinking afraid y:99 focus
      fig-thicket
  - from: 14
    title: Thorns and thistles
    event: true
    alt: The serpent crawls away in the dust while thorns and thistles spring up around a sad Adam and Eve.
    picture: |
      wilderness afternoon cloudy
      adam 35 weeping y:80 size:0.95
      eve 65 left mourning y:80
      crawling-serpent 52 y:93 focus
      bramble-border
  - from: 20
    title: Leaving the garden
    event: true
    alt: Adam and Eve walk away in clothes of skin while cherubim and a flaming sword guard the way into Eden.
    picture: |
      void wide
      eden-gate focus
      cherub 14 standing stern y:77 size:0.85
      cherub 52 left standing stern y:77 size:0.85
      eve 68 skins weeping y:95 size:1.35
      adam 87 skins walking sad y:96 size:1.35
      thornbush 18 y:98

echoes: |
  2 the trees of the garden
  9 Where are you
  18 thorns and thistles
  24 a flaming sword

questions: |
  100 | 1 | Which animal spoke to the woman in the garden of Eden? | The serpent | The lion | The raven | The fox
  200 | 8 | What did Adam and his wife do when they heard God in the garden after eating the fruit? | Hid among the trees | Ran to meet him | Sang him a song | Swam across the river
  300 | 7 | What did Adam and his wife sew together to cover themselves? | Fig leaves | Palm branches | Bird feathers | River reeds
  400 | 24 | Along with the cherubim, what guarded the way to the tree of life? | A flaming sword | A golden gate | A wall of thorns | A rushing river
  500 | 20 | Why did Adam call his wife Eve? | She would be the mother of all the living | She was made in the cool of the evening | She had been taken from one of his ribs | She would be the keeper of all the gardens

quotations: |
  5 your eyes will be opened ... good and evil
  13 The serpent deceived me, and I ate
  10 I heard your voice ... afraid

puzzleWords: |
  17 Adam | The first man
  20 Eve | The mother of all the living
