title: The burning bush
story: Young Moses
intro: Moses, once a prince in Egypt, is now a shepherd in the desert. One ordinary day he leads his flock to a mountain.
talk: Moses felt too small for the job, and God said, “I will be with you.” When would it help you to remember those words?

speeches: |
  3 I will go | moses | curious
  4 Moses! Moses | god | calling
  4 Here I am | moses | amazed
  5 Don’t come close | god | solemnly
  6 I am the God | god
  7 I have surely | god | with compassion
  11 Who am I | moses | unsure
  12 Certainly I will | god | reassuring
  13 Behold, when I | moses | carefully
  14 I AM WHO | god | slowly
  14 You shall tell | god
  15 You shall tell | god | with majesty

scenes:
  - from: 1
    title: A bush that does not burn up
    event: true
    alt: Moses the shepherd stops among his sheep and stares at a green bush blazing with fire.
    picture: |
      mountain-foot afternoon
      burning-bush 72 middle size:0.9 focus
      moses 26 amazed holding:crook
      sheep 50 size:0.8 y:98
      sheep 8 size:0.7 y:98
      lamb 90 left y:99 size:0.8
  - from: 5
    title: Holy ground
    event: true
    alt: Moses kneels and hides his face before the great burning bush, his sandals beside him.
    picture: |
      mountain-foot dusk
      burning-bush 71 y:88 focus
      moses 19 mourning afraid y:95
      sandals 42 y:98 size:1.1
  - from: 16
    title: A land of milk and honey
    alt: Milk and honey stand in a green land with a cow, a goat and buzzing bees.
    picture: |
      pasture morning
      light 50
      cow 18 back size:1.4
      goat 88 middle left
      milk 36 size:2.7 focus
      honey 68 size:2.7
      bee 66 count:4 y:46
      wildflowers 8
      wildflowers 92

echoes: |
  4 Here I am
  12 I will be with you
  17 milk and honey

questions: |
  100 | 2 | What did Moses see on fire that did not burn up? | A bush | A tent | A haystack | A boat
  200 | 5 | What did God tell Moses to take off on holy ground? | His sandals | His cloak | His belt | His ring
  300 | 8 | At Horeb, God promised Moses a land flowing with what? | Milk and honey | Oil and wine | Silver and gold | Rivers and springs
  400 | 14 | What did God answer when Moses asked his name? | I AM WHO I AM | I AM MOST HIGH | I AM HE WHO SEES | I AM THE FIRST
  500 | 18 | How long a journey into the wilderness was Moses to ask the king of Egypt for? | Three days | Seven days | Twelve days | Forty days

quotations: |
  5 Take off your sandals ... holy ground
  11 Who am I, that I should go to Pharaoh

puzzleWords: |
  1 Horeb | God’s mountain, where the bush burned
