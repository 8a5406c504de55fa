title: A safe place to run
story: Kings, prophets and judges
intro: A terrible accident is not the same as a crime. Moses tells how the new land can be fair to everyone, even when people are very angry.
talk: What is the difference between an accident and doing something on purpose? How can you find out which it was before you get angry?
speeches: |
  1-13 When the LORD ... | moses | urgently
  14 You shall not remove ... | moses | firmly
  15-21 One witness ... | moses | like a judge
scenes:
  - from: 1
    title: The road to refuge
    alt: A woodcutter drops his ax and runs along the road to a city’s open gate.
    picture: |
      road afternoon
      gate 76 middle open size:0.6
      woodcutter 42 running worried focus
      axe 14 rotate:70 size:1.3
      firewood 14 y:98
      oak 10 middle size:0.8
      signpost 88 size:0.7
  - from: 14
    title: Leave the landmark
    alt: By moonlight, a sneaky man is caught pushing the boundary stone between two fields.
    picture: |
      plowed-field night
      moon 50 full y:18
      boundary-stone 50 size:1.8 focus
      man 26 wrestling sly
      elder 84 left offering stern holding:lantern
  - from: 15
    title: Two or three witnesses
    alt: Three witnesses raise their hands before a judge, beside a pair of scales.
    picture: |
      street noon
      man 10 waving calm size:0.9
      woman 29 waving calm size:0.9
      shepherd 48 waving calm size:0.9
      stool 69 y:97
      scales on:stool size:1.1 focus
      judge 89 left thinking
echoes: |
  3 prepare the way
  9 love the LORD your God
  15 three witnesses
questions: |
  100 | 5 | In Moses’ example of an accident in the forest, which tool came apart? | An ax | A saw | A hammer | A shovel
  200 | 2 | How many safe cities was Israel to set apart at first in the middle of the land? | Three | Two | Ten | Twelve
  300 | 14 | What thing of a neighbor’s, set “of old time,” must never be removed? | His landmark | His tent peg | His ladder | His beehive
  400 | 15 | What is the smallest number of witnesses that could establish a matter? | Two | One | Five | Seven
  500 | 19 | In Moses’ law, what punishment did a false witness receive? | What he meant for his brother | A fine of fifty silver shekels | Seven years in a city of refuge | A year of silence at the gate
puzzleWords: |
  13 Israel | The people who must protect the innocent
