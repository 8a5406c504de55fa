title: Who will go up first?
story: The first judges
intro: Joshua has died, and there is no one leader in his place. Each tribe has been given its land, but much of the work is still to do.
talk: Many tribes began the work that God gave them and stopped halfway. What helps you finish a job when it gets hard?

speeches: |
  1 Who should | israelites | praying
  2 Judah shall | god | with assurance
  3 Come up | tribe-of-judah | inviting them
  7 Seventy kings | adoni-bezek | humbled
  12 I will | caleb | announcing
  14 What would | caleb | kindly
  15 Give me | achsah | boldly
  24 Please show | watchers-at-bethel | whispering

scenes:
  - from: 1
    title: Judah and Simeon go together
    event: true
    alt: Two soldiers greet each other under Judah’s lion banner and Simeon’s tower banner.
  - from: 11
    title: Achsah asks for water
    event: true
    alt: Achsah has climbed off her donkey to ask old Caleb for a blessing, and two springs bubble up behind them.
  - from: 16
    title: Chariots of iron
    event: true
    alt: A soldier of Judah stops short at the sight of horses and iron chariots in the valley.
  - from: 22
    title: The way into Bethel
    event: true
    alt: At dusk a man shows two crouching scouts the way into the walled city of Bethel.
  - from: 27
    title: The work left unfinished
    alt: An Israelite soldier naps beside his shield while Canaanites and their idol stay in the city by the sea.

notes: |
  6-7 | violent | A cruel king named Adoni-Bezek is caught, and he admits that he is being treated as he treated others.

echoes: |
  3 Come up with me
  15 springs of water
  16 city of palm trees

questions: |
  100 | 14 | What animal was Achsah riding when she came to her father Caleb? | A donkey | A camel | A horse | An ox
  200 | 2 | After Joshua died, which tribe did God say should go up first? | Judah | Dan | Asher | Reuben
  300 | 19 | Why could Judah not drive out the people of the valley? | They had chariots of iron | They had walls of bronze | They had ships of war | They had hidden in caves
  400 | 3 | Which brother tribe did Judah invite to fight beside him after Joshua died? | Simeon | Levi | Zebulun | Gad
  500 | 23 | What was the earlier name of Bethel, the city that the house of Joseph spied out? | Luz | Dor | Acco | Gezer

quotations: |
  15 Give me a blessing ... springs of water

puzzleWords: |
  3 Simeon | The tribe that went up with Judah
  22 Bethel | The city once called Luz
