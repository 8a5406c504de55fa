title: God gives ten commandments
story: The Ten Commandments
intro: The mountain is wrapped in smoke, and all Israel stands at its foot. God himself is about to speak.
talk: Some commandments are about loving God, and some are about loving people. What is one way to honor your father or mother tomorrow?

speeches: |
  2 I am | god | with majesty
  19 Speak with us | israelites | trembling
  20 Don’t be afraid | moses | reassuring
  22 This is what | god

scenes:
  - from: 1
    title: Love God
    alt: Two great stone tablets numbered one to ten shine in rays of light above the mountain.
    picture: |
      mountain-foot dusk wide
      numbered-tablets 50 flying size:2.3 y:38 focus
      crowd 22 looking-up amazed size:0.7 y:97
      crowd 78 left looking-up amazed size:0.7 y:97
  - from: 12
    title: Love your neighbor
    alt: A boy and a girl bring bread and water to their smiling father and mother outside the family tent.
    picture: |
      camp morning
      tent 78 middle
      numbered-tablets 26 flying size:0.6 y:22
      girl 12 offering happy holding:jug
      boy 34 offering happy holding:bread focus
      woman 62 left welcoming
      man 86 left happy
  - from: 18
    title: Moses draws near
    event: true
    alt: The people shrink back while Moses walks alone toward a thick, dark cloud flashing with lightning.
    picture: |
      desert dusk
      sinai-ascent
      sinai-cloud 58 dark y:24 size:1.3
      moses 56 middle walking holding:staff y:82 size:0.85 focus
      crowd 18 few shielding size:0.85 y:98

echoes: |
  6 loving kindness
  8 keep it holy
  12 your father and your mother
  24 I will bless you

questions: |
  100 | 12 | Whom do the Ten Commandments tell you to honor? | Your father and mother | Your king and queen | The rich and strong | The brave and clever
  200 | 8 | Which day do the Ten Commandments say to remember and keep holy? | The Sabbath | The new moon | Harvest day | Market day
  300 | 3 | Which of these commandments did God speak first at Sinai? | Do not have other gods | Do not misuse God’s name | Do not give false testimony | Do not steal
  400 | 19 | After hearing the commandments, whom did the people ask to speak to them instead of God? | Moses | Aaron | Joshua | An angel
  500 | 25 | Just after the Ten Commandments, what did God say not to build his altar with? | Cut stones | Plain earth | River clay | Cedar beams

quotations: |
  12 Honor your father and your mother
  19 Speak with us yourself, and we will listen

puzzleWords: |
  21 Moses | He walked toward the thick darkness where God was
