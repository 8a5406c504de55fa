title: A garden in Eden
story: In the beginning
intro: The world is finished, and it is very good. Now we come closer, to see the first man and the home that God makes for him.
talk: God said that it is not good for the man to be alone. Who might be lonely this week, and how could you keep them company?

speeches: |
  16 You may | god | kind but serious
  18 It is not | god | with care
  23 This is now | adam | overjoyed

scenes:
  - from: 1
    title: 'The seventh day: rest'
    event: true
    alt: A lion and a lamb lie side by side while soft golden light rests on the finished world.
    picture: |
      void wide
      paradise twilight
      deer 83 left lying y:72
      lion 40 lying size:2.1 y:84 focus
      lamb 72 left lying size:2 y:86
      rabbit 28 y:94 size:0.9
      fox 46 lying y:95
      tortoise 66 left y:95 size:0.9
      garden-border
  - from: 4
    title: The breath of life
    event: true
    alt: A swirl of shining breath wakes the first man from the dust of the bare, misty ground.
    picture: |
      void close
      breath-of-life
      adam 48 kneeling amazed y:90 focus
  - from: 8
    title: The garden and its four rivers
    event: true
    alt: The shining tree of life stands in the middle of Eden, where one river parts into four.
    picture: |
      void wide
      four-rivers focus
      adam 50 praising y:98 size:0.75
      peacock 19 y:88 size:0.7
      deer 83 left y:88 size:0.7
      parrot 13 y:22 size:0.7
      dove 88 left y:20 size:0.8
      garden-border
  - from: 18
    title: A name for every animal
    event: true
    alt: Adam points and gives a name to each animal in turn, from the tiny rabbit to the tall giraffe.
    picture: |
      void wide
      paradise fresh
      giraffe 82 left y:74 size:0.95
      elephant 59 left y:70 size:0.55
      bear 84 left y:85 size:0.85
      peacock 58 left y:85 size:0.95
      adam 20 pointing joyful size:1.6 y:92 focus
      fox 72 left y:96 size:1.2
      monkey 55 left y:97
      rabbit 40 left y:96 size:0.9
      parrot 48 left y:30
      garden-border
  - from: 21
    title: No longer alone
    event: true
    alt: Adam wakes among the flowers and reaches out with joy to the woman, who comes to him in a beam of light.
    picture: |
      void close
      paradise rosy
      light-beam 70
      adam 28 kneeling joyful y:92
      eve 70 left welcoming y:91 size:0.92 focus
      wildflowers 46 y:97 size:0.8
      butterfly 47 y:36 size:0.6
      dove 30 y:22 size:0.8
      garden-border

echoes: |
  3 God blessed the seventh day
  7 the breath of life
  9 the tree of life
  19 every bird of the sky
  23 bone of my bones

questions: |
  100 | 2 | What did God do on the seventh day? | He rested | He made the fish | He made the stars | He sent rain
  200 | 20 | What did the first man give to all the animals and birds? | Names | Nests | Bells | Baths
  300 | 7 | From what did God form the first man? | The dust of the ground | The water of the river | The wood of a tree | The light of a star
  400 | 10 | Into how many rivers did the river of Eden part? | Four | Two | Seven | Twelve
  500 | 11 | Which river from Eden flows through Havilah, where there is gold? | Pishon | Gihon | Hiddekel | Euphrates

quotations: |
  23 This is now bone ... my flesh
  18 It is not good ... alone

puzzleWords: |
  8 Eden | Where God planted a garden
