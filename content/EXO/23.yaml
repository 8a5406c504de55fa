title: Help your enemy’s donkey
story: Laws for a free people
intro: God has more to say about being truthful and kind. Then he makes a promise about the road ahead.
talk: God says not to follow a crowd to do wrong. What could you say when everyone else is being unkind?

speeches: |
  1 You shall not | god | teaching

scenes:
  - from: 1
    title: The fallen donkey
    alt: A man hurries to lift the sacks from a fallen donkey, to the surprise of its scowling owner.
  - from: 10
    title: Three feasts a year
    alt: A family celebrates in a field beside flat bread, a sheaf of grain and baskets of grapes.
  - from: 20
    title: An angel before you
    alt: A tall, shining angel leads a family along a winding road toward green hills.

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
