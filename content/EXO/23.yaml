title: Help your enemy’s donkey
story: Laws for a free people
intro: God has more to say about being truthful and kind. Then he makes a promise about the road ahead.
talk: God says not to follow a crowd to do wrong. What could you say when everyone else is being unkind?

speeches: |
  1 You shall not | god | teaching

scenes:
  - from: 1
    title: The fallen donkey
    alt: A man lifts a heavy sack off a fallen, tearful donkey, to the surprise of its owner.
    picture: |
      road noon
      merchant 86 middle left shrugging amazed y:74
      donkey 60 lying loaded crying left size:1.3 y:96 focus
      man 17 carrying calm
  - from: 10
    title: Three feasts a year
    alt: A family celebrates beside flat bread, a sheaf of grain and a basket of fruit.
    picture: |
      vineyard afternoon
      man 18 middle praising
      girl 36 middle dancing
      woman 80 middle left dancing holding:tambourine
      flatbread 18 size:2
      sheaf 54 size:1.6 focus
      basket 82 fruit size:1.8
  - from: 20
    title: An angel before you
    alt: A tall, shining angel leads a family along a winding road toward green hills.
    picture: |
      road dawn
      glow 70
      angel 70 pointing size:1.25 focus
      man 10 walking holding:staff size:0.8
      woman 25 cradling size:0.8
      girl 40 walking happy size:0.8

echoes: |
  4 bring it back
  12 you shall rest
  20 I send an angel
  30 Little by little

questions: |
  100 | 4 | In God’s law, what should you do if you find your enemy’s lost donkey? | Bring it back | Keep it | Sell it | Chase it off
  200 | 20 | Whom did God promise at Sinai to send ahead and keep Israel on the way? | An angel | A king | A giant | A shepherd
  300 | 14 | How many times a year did God tell Israel at Sinai to keep a feast to him? | Three | Two | Five | Twelve
  400 | 11 | What were farmers to do with their land in the seventh year? | Let it rest | Plow it twice | Flood it | Sell it
  500 | 28 | Which creature did God say he would send to drive out the Hivite and the Hittite? | The hornet | The locust | The lion | The scorpion

quotations: |
  2 You shall not follow a crowd to do evil

puzzleWords: |
  15 Egypt | The feast of unleavened bread remembers leaving this land
