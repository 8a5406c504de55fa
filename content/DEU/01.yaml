title: Carried like a son
story: Moses remembers the road
intro: Forty years after Egypt, Israel is camped across the river from the promised land. Old Moses gathers the people, most of them born in the desert, and tells them their own story.
talk: Moses says that God carried his people the way a father carries his child. When has someone carried you, and how did it feel?
speeches: |
  6-8 The LORD our God spoke ... | moses | beginning a story
  9-18 I spoke to you ... | moses | remembering fondly
  19-25 We traveled from ... | moses | eagerly
  26-33 Yet you wouldn’t ... | moses | sadly, then tenderly
  34-40 The LORD heard ... | moses | gravely
  41-46 Then you answered ... | moses | shaking his head
scenes:
  - from: 1
    title: Long enough at this mountain
    alt: Moses points the way as families and loaded donkeys set out from the foot of Mount Horeb.
    picture: |
      mountain-foot dawn
      moses 76 pointing happy holding:staff focus
      donkey 26 loaded walking size:0.9
      girl 54 walking joyful
      crowd 30 back many walking
  - from: 9
    title: As many as the stars
    alt: Moses points to a sky crowded with stars, above a crowded camp and the wise men who will help him.
    picture: |
      camp night starry wide
      stars 50 y:24 size:1.3
      crowd 50 middle many size:0.9
      moses 16 pointing-up amazed size:1.5 focus
      elder 72 left looking-up happy size:1.25 y:97
      judge 89 left looking-up happy size:1.25 y:97
  - from: 19
    title: It is a good land
    alt: Scouts come down from the green hills with grapes, figs and pomegranates.
    picture: |
      valley morning
      man 16 balancing joyful holding:basket+fruit
      caleb 44 raising joyful holding:grapes focus
      joshua 84 left offering happy holding:figs
      grapes 64 size:1.9
      pomegranate 30 y:98
      vine 66 middle
  - from: 26
    title: As a man carries his son
    alt: A father carries his sleeping son through the desert at dusk, following the pillar of fire.
    picture: |
      desert dusk close
      pillar-of-fire 82 back
      man 38 cradling happy holding:boy+sitting+asleep focus
      donkey 12 back loaded size:0.7
  - from: 34
    title: The children will go in
    alt: Joshua and Caleb stand with the little children, pointing to the green land far away.
    picture: |
      summit morning
      joshua 14 pointing happy
      caleb 86 left speaking happy
      girl 38 pointing joyful focus
      boy 56 pointing-up joyful
      lamb 68 y:99 size:0.8
      light 55
  - from: 41
    title: Chased as if by bees
    alt: Men with spears run down from the hills with a swarm of bees behind them.
    picture: |
      hills afternoon
      soldier 56 running afraid holding:spear focus
      soldier 84 running afraid
      bee 24 y:46 count:12 spread:40
      soldier 34 back running afraid
      helmet 26 rotate:60
      shield 12 size:0.8
echoes: |
  10 the stars of the sky
  25 It is a good land
  29 Don’t be afraid
  44 as bees do
questions: |
  100 | 10 | Moses told Israel that they had become as many as what? | The stars of the sky | The fish of the sea | The leaves of a tree | The drops of rain
  200 | 44 | Moses remembered that the Amorites chased Israel like which creatures? | Bees | Wolves | Lions | Locusts
  300 | 31 | Moses said that God carried Israel through the wilderness as a man carries what? | His son | His lamb | His staff | His treasure
  400 | 36 | Moses recalled that which son of Jephunneh “wholly followed the LORD”? | Caleb | Joshua | Eleazar | Korah
  500 | 2 | How many days’ journey is it from Horeb to Kadesh Barnea, by way of Mount Seir? | Eleven | Seven | Forty | Twenty
puzzleWords: |
  6 Horeb | God said, “You have lived long enough at this mountain”
  36 Caleb | The scout who wholly followed the LORD
