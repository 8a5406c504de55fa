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
  - from: 15
    title: A sky of bronze
    alt: Dust falls from a bronze sky on a farmer and his empty basket.
  - from: 25
    title: The donkey is led away
    alt: Soldiers lead away a family’s donkey and sheep while the family reaches after them.
  - from: 38
    title: Locusts in the vineyard
    alt: Huge locusts swarm over bare vines and trees as a farmer holds his head.
  - from: 47
    title: As the eagle flies
    alt: A great eagle swoops over a walled city with an army at its gates.
  - from: 58
    title: Far from home
    alt: A ship carries a few sad people across a dark sea toward the pyramids.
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
