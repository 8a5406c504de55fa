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
    picture: |
      hills sunset wide
      house 84 middle size:0.9
      levite-of-micah 88 left speaking size:1.3 focus
      first-danite-scout 62 pointing amazed size:1.25
      second-danite-scout 48 holding:staff size:1.25
      man 35 holding:staff size:1.2
      man 21 holding:bundle size:1.2
      man 8 holding:staff size:1.2
  - from: 7
    title: Quiet Laish
    event: true
    alt: A scout peeks from behind a bush at a peaceful town with a spring and grazing sheep.
    picture: |
      pasture morning
      snowy-hermon 62 far
      village 66 back size:0.9
      spring 58 middle size:0.7
      sheep 84 grazing left
      first-danite-scout 18 kneeling sly size:1.15 focus
      bush 26 y:99 size:1.2
  - from: 14
    title: Hush, and come with us
    event: true
    alt: Men of Dan run off with Micah’s silver idol and ephod while the young priest stares.
    picture: |
      hills sunset
      house 16 back
      levite-of-micah 16 shrugging amazed
      second-danite-scout 46 running sly holding:ephod
      first-danite-scout 76 offering sly focus
      idol 89 flying y:53 color:silver size:0.85
  - from: 21
    title: You have taken my gods!
    event: true
    alt: Micah chases a cart that is carrying his idol away, and a man of Dan bars the road.
    picture: |
      road afternoon
      micah 18 running crying
      first-danite-scout 50 left refusing
      cart 78 size:0.75
      idol on:cart color:silver size:1.5 focus
  - from: 27
    title: A city called Dan
    alt: The silver idol stands under Dan’s serpent banner while men build a city on the ruins of Laish.
    picture: |
      hills afternoon
      city 60 back ruined
      banner 16 serpent
      altar 46 unlit size:0.8
      idol on:altar color:silver size:1.5 focus
      man 84 left carrying holding:bricks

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
