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
  - from: 9
    title: As many as the stars
    alt: Under a sky crowded with stars, a tired Moses chooses wise men to help him lead the camp.
  - from: 19
    title: It is a good land
    alt: Scouts come down from the green hills with grapes, figs and pomegranates.
  - from: 26
    title: As a man carries his son
    alt: A father carries his little son through the desert night, following the pillar of fire.
  - from: 34
    title: The children will go in
    alt: Joshua and Caleb stand with the little children, pointing to the green land far away.
  - from: 41
    title: Chased as if by bees
    alt: Men with spears run down from the hills with a swarm of bees behind them.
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
