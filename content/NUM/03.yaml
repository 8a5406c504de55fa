title: The Levites belong to God
story: The camp at Sinai
intro: One tribe was left out of the great count. God has not forgotten them. He has special work for them.
talk: Some Levites looked after the golden ark, and some looked after tent pegs. Why do small jobs matter too?

speeches: |
  6 Bring the tribe | god
  12 Behold, I have | god | warmly
  15 Count the children | god | instructing
  40 Count all | god
  45 Take the Levites | god | solemnly

scenes:
  - from: 1
    title: Helpers for Aaron
    event: true
    alt: Moses presents a row of Levites in white to Aaron the high priest, who welcomes them with open arms.
    picture: |
      tabernacle-court morning
      crowd 52 middle levites several happy
      moses 12 speaking happy
      aaron 82 left vestments welcoming focus
  - from: 14
    title: Even the babies are counted
    event: true
    alt: Levite mothers hold up their tiny baby boys while Moses counts them on his scroll.
    picture: |
      camp morning close
      woman 17 cradling color:cream
      woman 47 cradling color:teal focus
      moses 83 left holding:scroll happy
  - from: 27
    title: A job for every family
    alt: Levites stand by what they look after, a stack of curtains, the golden lamp stand, and pegs and ropes.
    picture: |
      camp noon
      levite 10 middle pointing happy y:77
      levite 90 middle left pointing happy y:77
      cloth 18 size:2.2 y:96
      lampstand 50 size:1.25 focus
      rope 79 size:1.6 color:brown y:96
      tent-peg 92 size:1.2 y:96
      tent-peg 67 size:1.2 y:96
  - from: 40
    title: Five shekels each
    event: true
    alt: Moses hands Aaron a bag of silver beside five big coins on a table.
    picture: |
      tent-interior
      table 50 size:1.15
      five-shekels on:table focus
      moses 12 holding:money-bag
      aaron 88 left vestments speaking happy

echoes: |
  13 They shall be mine
  15 from a month old
  38 toward the sunrise

questions: |
  100 | 6 | Which priest were the Levites given to as helpers at Sinai? | Aaron | Jethro | Melchizedek | Eli
  200 | 15 | From what age were the Levite boys counted at Sinai? | A month | Five years | Twelve years | Twenty years
  300 | 12 | God took the Levites for himself in place of whom? | All the firstborn | All the elders | All the shepherds | All the soldiers
  400 | 38 | Who camped right in front of the tabernacle, toward the sunrise? | Moses and the priests | The families of Gershon | The families of Merari | Joshua, Caleb and Hur
  500 | 47 | How many shekels were paid for each person left over after the Levites were counted? | Five | Two | Ten | Thirty

puzzleWords: |
  17 Kohath | Levi’s son, whose family cared for the ark
  17 Merari | Levi’s son, whose family cared for the boards and pins
