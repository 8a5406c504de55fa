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
    alt: A lion and a lamb lie asleep side by side while soft golden light rests on the finished world.
  - from: 4
    title: The breath of life
    event: true
    alt: A swirl of shining breath wakes the first man from the dust of the bare, misty ground.
  - from: 8
    title: The garden and its four rivers
    event: true
    alt: The shining tree of life stands in the middle of Eden, where one river parts into four.
  - from: 18
    title: A name for every animal
    event: true
    alt: Adam points and gives a name to each animal in a long line, from the tiny rabbit to the tall giraffe.
  - from: 21
    title: No longer alone
    event: true
    alt: Adam wakes among the flowers and reaches out with joy to the woman, who comes to him in a beam of light.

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
