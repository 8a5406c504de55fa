title: Hold fast to the LORD
story: Joshua’s farewell
intro: Many peaceful years have gone by. Joshua is very old now, and he calls the leaders together to tell them what matters most.
talk: Joshua said to hold fast to God. Show how tightly you can hold someone’s hand. What helps you hold on to God like that?

speeches: |
  2 I am | joshua | old and earnest

scenes:
  - from: 1
    title: Old Joshua calls the leaders
    event: true
    alt: Very old Joshua sits among the elders and points to the sun going down over the great sea.
    picture: |
      seashore sunset
      stool 22
      joshua on:stool old pointing peaceful focus
      elder 62 left sitting
      judge 85 left sitting
  - from: 6
    title: Not to the right or the left
    alt: A child hugs the scroll of the law and walks straight down the road, past an idol on either side.
    picture: |
      road morning close
      boy 50 cradling holding:scroll size:1.35 focus
      light-beam 50
      idol 12 middle
      idol 88 middle left
  - from: 12
    title: The good land and the thorns
    alt: Old Joshua shows a basket of good fruit on one side, and thorns and a trap on the other.
    picture: |
      pasture cloudy
      basket 13 fruit size:1.6
      joshua 35 old shrugging focus
      thornbush 58 back size:1.3
      cage-trap 74 size:0.95 y:97

echoes: |
  6 be very courageous
  8 hold fast to the LORD
  14 all the good things

questions: |
  100 | 11 | Whom did old Joshua tell Israel’s leaders to take good care to love? | The LORD their God | The kings of Canaan | The gods of Egypt | The richest people
  200 | 6 | Old Joshua told the leaders to keep all that is written in the law of whom? | Moses | Aaron | Abraham | Noah
  300 | 10 | Joshua said that one man of Israel would chase how many? | A thousand | A hundred | Fifty | A dozen
  400 | 13 | Joshua warned that if Israel turned back, the nations would be what in their eyes? | Thorns | Smoke | Sand | Tears
  500 | 14 | How did Joshua tell the leaders that he would soon die? | I am going the way of all the earth | I am being gathered like a sheaf | I am crossing the last river | I am laying down my staff

quotations: |
  14 today I am going ... all the earth

puzzleWords: |
  2 Joshua | The old leader who said to hold fast to God
  6 Moses | The book of the law bears his name
