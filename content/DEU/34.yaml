title: Moses sees the land
story: Moses says goodbye
intro: The baby from the basket is now a very old man, and his work is done. He has one more mountain to climb, and God will meet him at the top.
talk: The people wept for Moses and remembered all that he had done. What is your favorite memory from the story of Moses?
speeches: |
  4 This is the land | god | tenderly
scenes:
  - from: 1
    title: The view from Mount Nebo
    event: true
    alt: From a high cliff, Moses gazes over the winding Jordan, the palms of Jericho and green hills reaching to the sea.
  - from: 5
    title: Israel weeps for Moses
    event: true
    alt: Families weep among their tents at dusk, with one bright star above the quiet mountain.
  - from: 9
    title: Joshua leads the way
    event: true
    alt: In the morning light, Joshua points toward the Jordan and the people rise to follow.
echoes: |
  3 the city of palm trees
  4 This is the land
  10 face to face
questions: |
  100 | 9 | To whom did Israel listen after Moses died? | Joshua | Aaron | Noah | Samson
  200 | 1 | Which mountain did Moses climb to see the promised land? | Nebo | Sinai | Ararat | Carmel
  300 | 7 | How old was Moses when he died? | One hundred twenty | Eighty | One hundred ten | One hundred seventy-five
  400 | 3 | Which city, seen by Moses from the mountain, is called the city of palm trees? | Jericho | Hebron | Zoar | Bethel
  500 | 8 | For how many days did Israel weep for Moses? | Thirty | Seven | Forty | Seventy
quotations: |
  4 I have caused you ... over there
puzzleWords: |
  1 Nebo | Moses saw the whole land from this mountain
  3 Jericho | The city of palm trees
  10 Moses | The LORD knew him face to face
