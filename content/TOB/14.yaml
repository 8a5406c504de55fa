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
      house-interior sunset medium
      chair 18
      tobit on:chair blessing old peaceful focus
      tobias 88 middle left adult happy
      boy 46 middle left happy
      boy 60 middle left happy color:green
      boy 74 middle left happy color:purple
      boy 50 left sitting happy color:red
      boy 68 left sitting amazed color:blue
      boy 86 left sitting happy color:orange
  - from: 12
    title: The road to Ecbatana
    event: true
    alt: Tobias, Sarah and their sons lead a loaded camel away from Nineveh in the sunset.
    picture: |
      desert sunset medium
      city 16 far
      tobias 80 walking old holding:staff focus
      sarah-of-ecbatana 60 walking old
      camel 32 middle loaded walking
      boy 40 walking happy color:red
      boy 18 walking color:blue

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
