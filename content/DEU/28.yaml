title: Blessed coming in and going out
story: Blessings and warnings
intro: Moses tells of the good that will come if Israel listens to God, and then, for much longer, of the sorrow if they will not. It is a long, hard warning from someone who loves them, and it is not the end of the story.
talk: People who love us warn us about dangers. What warning has someone given you because they love you?
speeches: |
  1-14 It shall happen ... | moses | beaming
  15-24 But it shall come ... | moses | turning serious
  25-37 The LORD will cause ... | moses | heavily
  38-46 You will carry ... | moses | sadly
  47-57 Because you didn’t ... | moses | warning
  58-68 If you will not ... | moses | close to tears
scenes:
  - from: 1
    title: Your basket shall be blessed
    alt: Light pours on a happy family at their door, with full baskets, fresh bread, a calf and lambs.
    picture: |
      pasture morning
      doorway 24 open size:0.9
      light 55
      woman 24 offering joyful holding:dough size:0.9
      man 62 praising joyful y:88
      basket 42 bread size:1.5 y:97 focus
      basket 66 fruit y:97 size:1.3
      calf 85 middle left
      lamb 88 left y:96
  - from: 15
    title: A sky of bronze
    alt: Under a sky of bronze, a farmer stands in his dusty field beside an empty basket.
    picture: |
      plowed-field noon drought
      man 34 shrugging sad size:1.15 focus
      metal-sky color:bronze
      basket 62 empty size:1.7
      withered-grain 86 size:1.4
      smoke 78 back color:d9bd8a size:1.6
      withered-grain 10
  - from: 25
    title: The donkey is led away
    alt: A soldier leads away a family’s donkey and lamb while the family reaches after them.
    picture: |
      road afternoon cloudy
      donkey 56 walking bare size:0.85 focus
      assyrian 86 walking stern holding:rope
      man 12 reaching crying
      girl 29 weeping
      lamb 72 walking y:99
  - from: 38
    title: Locusts in the field
    alt: Huge locusts swarm over bare fields and trees as a farmer holds his head.
    picture: |
      plowed-field afternoon drought
      locust 64 size:2.8 left focus
      locust 58 flying count:16 y:30 spread:76 left
      man 18 shielding afraid
      olive-tree 78 middle bare
      fig-tree 46 back bare
  - from: 47
    title: As the eagle flies
    alt: A great eagle swoops over a walled city with an army at its gates.
    picture: |
      city-walls sunset cloudy
      eagle 50 y:22 size:1.5 focus
      crowd 22 assyrians several stern size:0.6
      crowd 78 assyrians several left stern size:0.6
  - from: 58
    title: Far from home
    alt: At dusk a ship carries a few sad people back to the pyramids of Egypt.
    picture: |
      nile dusk cloudy
      boat 46 water size:1.35 focus
      man 34 on:boat sitting sad size:0.55
      woman 56 on:boat weeping size:0.5
notes: |
  26 | violent | Many will die, with no one to bury them.
  30 | sexual | Others will take the bride, the house and the vineyard that a man had hoped for.
  53-57 | violent | In the surrounded cities, hunger will drive people to do dreadful things.
echoes: |
  3 blessed in the city
  6 when you come in
  12 good treasure in the sky
  49 as the eagle flies
questions: |
  100 | 6 | Moses said, “You shall be blessed when you come in, and you shall be blessed when you” do what? | Go out | Sit down | Wake up | Fall over
  200 | 13 | Moses promised that God would make an obedient Israel “the head, and not the” what? | Tail | Foot | Hand | Neck
  300 | 38 | Which creature did Moses warn would consume the seed of a disobedient Israel? | The locust | The mouse | The raven | The ant
  400 | 7 | Moses said that enemies who came out one way against a faithful Israel would flee how many ways? | Seven | Two | Four | Twelve
  500 | 23 | In Moses’ last warnings, what would the sky over a disobedient Israel become? | Bronze | Silver | Lead | Clay
puzzleWords: |
  68 Egypt | The land that Israel was never meant to see again
