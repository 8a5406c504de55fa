title: Twelve stones to remember
story: Crossing the Jordan
intro: The people have walked across the bottom of the Jordan. The priests are still standing in the middle with the ark, and there is one more thing to do.
talk: The stones were there to make children ask questions. What in your home or your church would you like to ask about?

speeches: |
  2 Take twelve | god | instructing
  5 Cross before | joshua | explaining
  16 Command the | god
  17 Come up | joshua | calling loudly
  21 When your | joshua | like a teacher

scenes:
  - from: 1
    title: A stone on every shoulder
    event: true
    alt: Men heave big, smooth stones out of the dry riverbed, one for each tribe.
    picture: |
      dry-jordan noon
      man 30 carrying holding:stone happy focus
      man 58 balancing holding:stone
      man 84 carrying holding:stone
      stone 44 count:3
      jordan-ark-bearers 70 far
  - from: 10
    title: The river comes back
    event: true
    alt: The priests stand safely on the bank with the ark, and the Jordan comes rushing back with leaping fish.
    picture: |
      river afternoon
      river-wave 31 water size:0.95 focus
      fish 56 flying y:36 rotate:-30
      fish 68 flying y:44 rotate:30 color:orange
      jordan-ark-bearers 68 size:0.55 y:99
      frog 24
  - from: 19
    title: What do these stones mean?
    event: true
    alt: At Gilgal a girl points at twelve stacked stones, and Joshua kneels to tell the children the story.
    picture: |
      oasis afternoon
      twelve-stones 50 size:1.15 y:86 focus
      joshua 86 left kneeling happy
      girl 12 pointing amazed
      boy 30 sitting y:98
      camp 50 far

echoes: |
  3 twelve stones
  10 the people hurried
  21 What do these stones mean

questions: |
  100 | 8 | What did the men carry out of the middle of the Jordan? | Stones | Fish | Shells | Reeds
  200 | 4 | How many men did Joshua send back into the riverbed, one from every tribe? | Twelve | Seven | Ten | Forty
  300 | 18 | What happened as soon as the priests came up out of the Jordan? | The waters returned | The sun stood still | The ground shook | The manna fell
  400 | 20 | Where did Joshua set up the memorial of crossing the Jordan? | Gilgal | Shiloh | Bethel | Hebron
  500 | 19 | On which day of the first month did Israel come up out of the Jordan? | The tenth | The first | The seventh | The fourteenth

quotations: |
  17 Come up out of the Jordan

puzzleWords: |
  19 Gilgal | The camp where twelve stones were set up
