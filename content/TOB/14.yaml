title: A good old age
story: Tobias comes home
intro: Many happy years have gone by. Tobit is a very old grandfather now, and he has some last things to tell his family.
talk: Tobit wanted his grandchildren to remember to be merciful. What have you learned from someone old?

speeches: |
  3 My child, take | tobit | old and peaceful

scenes:
  - from: 1
    title: Tobit and his six grandsons
    event: true
    alt: Very old Tobit, seated, blesses Tobias and six boys gathered around him.
    picture: |
      house-interior sunset
      chair 19
      tobit on:chair blessing peaceful focus
      tobias 89 middle left father happy size:1.25
      boy 44 middle left happy size:1.25
      boy 58 middle left happy color:green size:1.25
      boy 72 middle left happy color:purple size:1.25
      boy 48 left sitting happy color:red y:97
      boy 66 left sitting amazed color:blue y:97
      boy 84 left sitting happy color:orange y:97
  - from: 12
    title: The road to Ecbatana
    event: true
    alt: Tobias, Sarah and their sons lead a loaded camel away from Nineveh in the sunset.
    picture: |
      desert sunset
      city 12 far
      camel 24 middle loaded walking size:0.9
      tobias 82 father walking holding:staff focus
      sarah-of-ecbatana 61 walking
      boy 42 walking happy color:red y:97
      boy 16 walking color:blue y:98

echoes: |
  1 giving thanks
  7 bless the Lord

questions: |
  100 | 3 | Whom did Tobit call to him when he was very old? | His son and his son’s sons | The king and his guards | His doctors | His neighbors
  200 | 8 | Which city did old Tobit tell his son to leave? | Nineveh | Jerusalem | Jericho | Rages
  300 | 3 | How many sons did Tobias have? | Six | Two | Seven | Twelve
  400 | 4 | Which prophet’s warning did old Tobit say that he believed? | Jonah’s | Amos’s | Elijah’s | Samuel’s
  500 | 2 | For how many years was Tobit blind? | Eight | Four | Twelve | Twenty

quotations: |
  3 My child, take your sons ... grown old

puzzleWords: |
  4 Jonah | The prophet who warned Nineveh
