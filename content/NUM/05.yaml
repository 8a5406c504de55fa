title: Say sorry and pay it back
story: A holy camp
intro: God lives in the middle of the camp, so the camp must be holy. These laws deal with things that come between people.
talk: God said to admit a wrong, pay it back, and add a little extra. What extra kindness could you add the next time you say sorry?

speeches: |
  2 Command the | god
  6 Speak to the | god | teaching
  12 Speak to the | god | gravely

scenes:
  - from: 1
    title: Outside the camp
    event: true
    alt: A sick man rests by a lone tent outside the camp, where a friend has left him bread and a water jar.
    picture: |
      wilderness afternoon
      camp 80 far
      tent 28 middle size:0.7
      pale-man 30 sitting tired size:1.15 focus
      bread 56
      jar 70
      woman 84 back left waving
  - from: 5
    title: Pay it back, and more
    alt: A sorry man kneels to give his neighbor five sacks of grain, and holds out one more.
    picture: |
      camp afternoon
      man 16 kneeling sad holding:sack color:teal size:1.1
      five-sacks 54 focus
      man 86 left amazed speaking color:orange
  - from: 11
    title: A couple comes to the priest
    alt: A troubled husband and wife stand apart before the priest at the tabernacle, with a bowl of barley meal between them.
    picture: |
      tabernacle-court cloudy
      priest 50 middle speaking
      man 15 thinking stern
      woman 85 left sad
      flour 50 size:1.5 y:96 color:brown focus
  - from: 23
    title: God knows the truth
    alt: A priest holds a scroll beside a clay pitcher of water and a pen, under a beam of light.
    picture: |
      tabernacle-court dusk close
      light-beam 66
      priest 22 holding:scroll
      table 68
      pitcher 62 on:table size:1.3 focus
      pen-and-ink 80 on:table

notes: |
  2 | bodily | People who are unclean through sickness, or from touching the dead, must stay outside the camp.
  12-14 | sexual | A husband may suspect that his wife has broken her marriage promise.
  18-31 | sexual | The priest leads her through a solemn oath and test, so that God, who knows the truth, is her judge.

echoes: |
  9 all the holy things
  17 holy water

questions: |
  100 | 7 | In the laws of Numbers, what must someone who has wronged a neighbor do first? | Confess his sin | Run far away | Hide what he did | Blame his friend
  200 | 3 | Why did Israel’s camp have to be kept pure? | God would dwell in its midst | A king was coming to visit | The tents were all new | The Egyptians were watching
  300 | 8 | Who got the repayment for a wrong if there was no kinsman to receive it? | The priest | The judge | The oldest neighbor | The army captain
  400 | 7 | In Numbers, how much extra was added when paying back a wrong? | A fifth | A tenth | A half | A third
  500 | 8 | Which animal was offered for atonement when a wrong was paid back? | A ram | A dove | A heifer | A goat

puzzleWords: |
  4 Israel | The people in whose camp God lived
