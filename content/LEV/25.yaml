title: The Year of Jubilee
story: Jubilee and promises
intro: People get a day of rest, and now God says that the fields need a rest too. And once in a lifetime comes a year when a trumpet sends everybody home.
talk: In the Jubilee, people who had lost everything got a fresh start. If you could blow the trumpet, whom would you give a fresh start?
speeches: |
  2-7 Speak to the children ... | god | restfully
  8-22 You shall count off ... | god | proclaiming joyfully
  23-34 The land shall not ... | god | with authority
  35-46 If your brother ... | god | earnestly
  47-55 If an alien ... | god | protectively
scenes:
  - from: 1
    title: The land takes a rest
    alt: A farmer naps beside his plow while deer and sheep graze in a field of wildflowers.
    picture: |
      pasture afternoon
      man 16 sitting asleep size:1.15
      plow 52 size:1.05 focus
      sparrow 48 perched y:84 size:0.8
      deer 80 middle left
      sheep 50 back grazing
      wildflowers 70 y:100 size:0.9
      rabbit 90 y:98 left
      wildflowers 38 y:101 size:0.8
      butterfly 50 y:42 count:3
  - from: 8
    title: Sound the trumpet!
    alt: A priest blows a great ram’s horn from a hilltop and people dance for joy.
    picture: |
      hills dawn
      rock 20 size:1.2
      priest on:rock blowing holding:shofar size:0.8 focus
      melody 59 y:15 size:1.05
      woman 56 dancing holding:tambourine size:0.9
      boy 73 dancing y:97
      man 87 left praising joyful size:0.9
  - from: 23
    title: The family field comes back
    alt: A kinsman pays a bag of silver so that a poor family can go back to its house and field.
    picture: |
      field morning
      house 76 back
      man 17 offering happy holding:money-bag
      merchant 46 left speaking calm focus
      poor-man 72 middle praising joyful
      girl 88 running joyful
  - from: 35
    title: Hold your brother up
    alt: A man holds out his hands to lift a poor neighbor from the street while his daughter brings bread.
    picture: |
      street afternoon close
      poor-man 54 left kneeling happy focus
      man 18 offering happy
      girl 85 left offering happy holding:basket+bread
  - from: 47
    title: Free, with his children
    alt: A father and his children run from a rich man’s gate to their uncle, leaving a broken chain behind.
    picture: |
      city-gate morning
      merchant 9 middle calm
      chains 16 y:98 size:1.5
      poor-man 44 running joyful focus
      girl 64 running joyful
      boy 22 running joyful y:88
      elder 86 left speaking joyful holding:money-bag
echoes: |
  4 rest for the land
  9 sound the loud trumpet
  19 eat your fill
  41 his own family
  54 the Year of Jubilee
questions: |
  100 | 9 | What was sounded through all the land to begin the Jubilee? | A trumpet | A drum | A bell | A harp
  200 | 4 | In which year did the fields of Israel get their Sabbath rest? | The seventh | The third | The tenth | The twelfth
  300 | 11 | Which year was the Year of Jubilee? | The fiftieth | The fortieth | The seventieth | The hundredth
  400 | 23 | Why could land in Israel never be sold forever? | The land is God’s | The land is the king’s | The land is the priests’ | The land is too small
  500 | 21 | For how many years did God promise that the sixth year’s harvest would bear fruit? | Three | Two | Five | Seven
quotations: |
  10 proclaim liberty ... inhabitants
puzzleWords: |
  1 Sinai | The mountain where God spoke of the Jubilee
  38 Canaan | The land that God would give his people
