title: Jethro’s good advice
story: The road to Sinai
intro: News of the great escape has reached Midian. Some visitors whom Moses loves are on their way to the camp.
talk: Even Moses could not do everything alone. Which job in our home would be lighter if we shared it?

speeches: |
  3 I have lived | moses
  4 My father’s God | moses | thankfully
  6 I, your | jethro | warmly
  10 Blessed be | jethro | rejoicing
  14 What is this | jethro | concerned
  15 Because the people | moses | tired
  17 The thing that | jethro | like a father

scenes:
  - from: 1
    title: The family together again
    event: true
    alt: Moses opens his arms as his two boys run to him, with Zipporah and old Jethro behind them.
    picture: |
      mountain-foot morning
      jethro 90 middle left waving
      zipporah 73 middle left happy walking
      moses 20 welcoming joyful focus
      gershom 50 left running joyful
      boy 68 left running joyful size:0.85
  - from: 13
    title: From morning to evening
    event: true
    alt: A tired Moses sits before a great crowd of waiting people, while Jethro raises a hand to advise him.
    picture: |
      camp sunset
      crowd 70 back many left tired y:62
      crowd 76 middle left arguing y:88 size:0.9
      stool 36
      moses on:stool thinking tired focus
      jethro 12 speaking worried
  - from: 24
    title: Sharing the load
    event: true
    alt: New judges sit listening to small groups while Moses waves goodbye to Jethro on his camel.
    picture: |
      desert morning
      camel 62 back walking y:63 size:0.9
      jethro on:camel left waving
      moses 38 back waving y:64
      stool 16
      judge on:stool speaking focus
      woman 39 left sitting size:0.85 y:97
      stool 86
      elder on:stool left speaking
      man 61 sitting size:0.85 y:97

echoes: |
  10 Blessed be the LORD
  22 share the load
  24 Moses listened

questions: |
  100 | 5 | Whom did Jethro bring to Moses in the wilderness? | Moses’ wife and sons | Moses’ mother and father | Pharaoh and his soldiers | Two magicians
  200 | 13 | How long did people stand waiting for Moses on the day Jethro watched? | From morning to evening | From breakfast to noon | From sunset to midnight | From midnight to sunrise
  300 | 21-22 | What did Jethro advise Moses to do? | Choose able men to help judge | Take his family home to Midian | Build a wall around the camp | Get up earlier every morning
  400 | 25 | What was the smallest group given its own ruler, as Jethro advised? | Tens | Fives | Twelves | Twenties
  500 | 4 | One of Moses’ sons was Gershom. Who was the other? | Eliezer | Ithamar | Abihu | Phinehas

quotations: |
  18 the thing is too heavy ... yourself alone

puzzleWords: |
  1 Jethro | Moses’ father-in-law, who gave good advice
