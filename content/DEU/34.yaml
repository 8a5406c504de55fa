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
    picture: |
      summit noon
      nebo-view
      moses 22 y:80 looking-up happy holding:staff size:0.9 focus
  - from: 5
    title: Israel weeps for Moses
    event: true
    alt: Families weep among their tents at dusk, with one bright star above the quiet mountain.
    picture: |
      mountain-foot dusk
      star 50 y:12 size:1.3
      camp 50 back
      man 16 mourning
      woman 42 weeping focus
      girl 60 left weeping
      elder 84 left mourning
  - from: 9
    title: Joshua leads the way
    event: true
    alt: In the morning light, Joshua points toward the Jordan and the people rise to follow.
    picture: |
      river dawn
      joshua 64 pointing happy holding:staff size:1.15 focus
      light-beam 64
      man 10 walking happy
      woman 27 walking happy
      boy 43 walking joyful
      city 86 far size:0.7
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
