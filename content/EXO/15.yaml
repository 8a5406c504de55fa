title: The song by the sea
story: Out of Egypt
intro: The sea has closed behind them, and no one will ever drag them back to the brickfields. It is time to sing.
talk: Moses and Miriam thanked God with singing and dancing. What would you put in a thank-you song to God?

speeches: |
  1 I will sing | moses+israelites | singing
  21 Sing to | miriam | singing for joy
  24 What shall we | israelites | grumbling
  26 If you will | god | kindly

scenes:
  - from: 1
    title: I will sing to the LORD
    event: true
    alt: Moses and the people sing with their arms raised beside the sparkling sea in the morning sun.
    picture: |
      seashore morning
      light 50 burst
      melody 76 y:24 size:0.7
      man 13 praising joyful size:0.85
      boy 29 praising joyful y:97
      girl 71 left praising joyful y:97
      woman 87 left praising joyful size:0.85
      moses 50 praising size:1.1 focus
  - from: 19
    title: Miriam’s tambourine
    event: true
    alt: Miriam leads the women and girls in a dance on the beach, shaking tambourines.
    picture: |
      seashore morning
      woman 17 dancing holding:tambourine size:0.8
      miriam 48 old dancing holding:tambourine size:1.2 focus
      girl 70 dancing left holding:cymbals y:97
      woman 85 dancing left holding:tambourine size:0.8
  - from: 22
    title: Bitter water made sweet
    event: true
    alt: Moses throws a leafy branch into a desert pool, and it sparkles clear and blue for the thirsty people.
    picture: |
      oasis noon
      moses 18 reaching
      branch 50 flying size:2.2 rotate:70 y:56 focus
      sparkles 54 y:72
      girl 70 left kneeling happy holding:cup
      woman 88 left holding:jar amazed

echoes: |
  2 my strength and song
  18 forever and ever
  21 Sing to the LORD
  27 seventy palm trees

questions: |
  100 | 20 | What did Miriam play after Israel crossed the sea? | A tambourine | A harp | A trumpet | A flute
  200 | 23 | Why could Israel not drink the water at Marah? | It was bitter | It was frozen | It was boiling | It was guarded
  300 | 25 | What did Moses throw into the water at Marah? | A tree | A stone | His cloak | Some salt
  400 | 27 | How many palm trees grew by the twelve springs of Elim? | Seventy | Forty | Fifty | Thirty
  500 | 10 | In the song by the sea, Pharaoh’s army sank like which metal? | Lead | Iron | Bronze | Gold

quotations: |
  24 What shall we drink

puzzleWords: |
  20 Miriam | She danced with a tambourine
  23 Marah | The place of bitter water
  27 Elim | A camp with twelve springs
