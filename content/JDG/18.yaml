title: The tribe of Dan moves north
story: No king in Israel
intro: Micah has his own idols and his own priest, and he thinks that all is well. Then five travelers stop at his house.
talk: Micah’s gods could be picked up and carried off. How is the true God different?

speeches: |
  2 Go, explore | children-of-dan | sending them off
  3 Who brought | five-danite-spies | surprised
  4 Thus and | levite-of-micah
  5 Please ask | five-danite-spies | hopefully
  6 Go in | levite-of-micah | smoothly
  8 What do | children-of-dan | eagerly
  9 Arise, and | five-danite-spies | urging them
  14 Do you | five-danite-spies | slyly
  18 What are | levite-of-micah | startled
  19 Hold your | five-danite-spies | hushing him
  23 What ails | children-of-dan | acting innocent
  24 You have | micah-of-ephraim | wailing
  25 Don’t let | children-of-dan | threatening

scenes:
  - from: 1
    title: Five scouts at Micah’s house
    event: true
    alt: Five travelers with staffs stop to question the young Levite at Micah’s door.
  - from: 7
    title: Quiet Laish
    event: true
    alt: A scout peeks from behind a bush at a peaceful town with a spring and grazing sheep.
  - from: 14
    title: Hush, and come with us
    event: true
    alt: Men of Dan run off with Micah’s silver idol and ephod while the young priest stares.
  - from: 21
    title: You have taken my gods!
    event: true
    alt: Micah chases a cart that is carrying his idol away, and a soldier bars the road.
  - from: 27
    title: A city called Dan
    alt: The silver idol stands under Dan’s serpent banner while men build a city on the ruins of Laish.

echoes: |
  2 Go, explore the land
  6 Go in peace
  18 What are you doing

questions: |
  100 | 24 | What did Micah cry that the men of Dan had taken, along with his priest? | The gods he had made | The sheep he had raised | The bread he had baked | The tent he had sewn
  200 | 2 | How many men did the tribe of Dan send to explore the land? | Five | Two | Twelve | Forty
  300 | 7 | How were the people living in the city that Dan’s scouts found? | Quiet and secure | Hungry and poor | Armed and watchful | Noisy and quarreling
  400 | 29 | What was the city of Dan called before the Danites took it? | Laish | Luz | Zorah | Jebus
  500 | 11 | How many armed Danites set out from Zorah and Eshtaol? | Six hundred | Three hundred | Nine hundred | Four hundred

quotations: |
  24 You have taken away my gods which I made

puzzleWords: |
  7 Laish | The quiet city that was renamed Dan
