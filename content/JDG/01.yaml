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
    picture: |
      hills dawn
      banner 14 lion
      banner 86 tower
      soldier 38 offering happy focus
      soldier 63 left offering happy
  - from: 11
    title: Achsah asks for water
    event: true
    alt: Achsah has climbed off her donkey to ask old Caleb for a blessing, and two springs bubble up behind them.
    picture: |
      desert afternoon
      spring 62 back size:1.1
      donkey 16 middle saddled size:0.9
      achsah 42 kneeling happy focus
      spring 66 size:0.55
      caleb 88 old left blessing happy
  - from: 16
    title: Chariots of iron
    event: true
    alt: A soldier of Judah stops short at the sight of horses and iron chariots in the valley.
    picture: |
      valley noon
      iron-chariot-team 30 back left y:62
      iron-chariot-team 62 left color:black size:0.72 focus
      soldier 11 shielding size:0.9
  - from: 22
    title: The way into Bethel
    event: true
    alt: At dusk a man shows two crouching scouts the way into the walled city of Bethel.
    picture: |
      hills dusk
      city 70 back size:0.9
      woodcutter 54 pointing worried holding:lantern focus
      soldier 12 kneeling
      soldier 32 kneeling amazed
      bush 20 y:100 size:0.8
  - from: 27
    title: The work left unfinished
    alt: An Israelite soldier naps beside his shield while a Canaanite and his idol stay by their city.
    picture: |
      hills afternoon
      city 70 back size:0.7
      soldier 30 sitting asleep size:1.15 focus
      shield 11
      idol 66 size:1.2
      merchant 88 left happy size:0.85

notes: |
  6-7 | violent | A cruel king named Adoni-Bezek is caught, and he admits that he is being treated as he treated others.

echoes: |
  3 Come up with me
  15 springs of water
  16 city of palm trees

questions: |
  100 | 14 | What animal was Achsah riding when she came to her father Caleb? | A donkey | A camel | A horse | An ox
  200 | 2 | After Joshua died, which tribe did God say should go up first? | Judah | Dan | Asher | Reuben
  300 | 19 | After Joshua died, why could the people of the valley not be driven out? | They had chariots of iron | They had walls of bronze | They had ships of war | They had hidden in caves
  400 | 3 | After Joshua died, which tribe was told by its brother, “Come up with me into my lot”? | Simeon | Levi | Zebulun | Gad
  500 | 23 | What was the earlier name of Bethel, the city that the house of Joseph spied out? | Luz | Dor | Acco | Gezer

quotations: |
  15 Give me a blessing ... springs of water

puzzleWords: |
  3 Simeon | The tribe that went up with Judah
  22 Bethel | The city once called Luz
