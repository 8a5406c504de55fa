title: My brother’s keeper
story: In the beginning
intro: Outside the garden, Adam and Eve start a family. Their two boys grow up, and each brings a gift to God.
talk: God warned Cain that he must rule over his anger. What helps you stop when you feel angry or jealous?

speeches: |
  1 I have gotten | eve | full of wonder
  6 Why are | god | gently warning
  8 Let’s go | cain | hiding his anger
  9 Where is | god | quietly
  9 I don’t | cain | with a shrug
  10 What have | god | grieving
  13 My punishment | cain | frightened
  15 Therefore whoever | god | firmly
  23 Adah and | lamech-of-cain | boasting
  25 for God | eve | comforted

scenes:
  - from: 1
    title: Two brothers, two gifts
    event: true
    alt: Light shines on Abel, his sheep and his altar, while Cain scowls beside his own altar of fruit and grain.
    picture: |
      pasture afternoon
      light 32
      altar 36 middle burning size:0.9
      smoke on:altar
      abel 16 praying focus
      lamb 38 left
      altar 66 middle wood size:0.9
      basket on:altar fruit size:1.5
      sheaf 64 size:0.8
      cain 85 left refusing angry
  - from: 8
    title: Where is your brother?
    event: true
    alt: Cain turns away from a beam of light in a dark field, where Abel’s sheep stand beside a fallen shepherd’s staff.
    picture: |
      plowed-field dusk cloudy
      light 24 opening
      sheep 14 middle
      lamb 40 middle left
      crook 34 rotate:84 size:0.8 y:95
      cain 72 shrugging angry size:1.2 focus
  - from: 17
    title: Tents, harps and hammers
    event: true
    alt: Outside the first city, Jabal keeps cattle by his tent, Jubal plays a harp and Tubal Cain hammers at his anvil.
    picture: |
      pasture afternoon
      city 74 far
      tent 14 far
      jabal 42 back waving
      cow 56 back left size:0.8
      jubal 15 sitting happy focus
      harp 32 size:1.7
      anvil 60
      sparkles 60 y:72 size:0.5
      tubal-cain 83 left striking happy holding:hammer
  - from: 25
    title: A baby named Seth
    event: true
    alt: Eve cradles baby Seth while Adam kneels and thanks God at sunrise.
    picture: |
      valley dawn close
      glow 36
      eve 33 skins cradling joyful focus
      adam 74 left skins praying
      lamb 54 lying size:0.7
      dove 68 left y:24 size:0.7

echoes: |
  2 a keeper of sheep
  16 east of Eden
  21 the harp and pipe
  25 named him Seth

questions: |
  100 | 2 | Which animals did Abel keep? | Sheep | Camels | Horses | Chickens
  200 | 5 | How did Cain feel when God did not respect his offering? | Very angry | Very sleepy | Very glad | Very shy
  300 | 25 | Which son did God give Eve in place of Abel? | Seth | Enoch | Noah | Jabal
  400 | 16 | In which land, east of Eden, did Cain go to live? | Nod | Cush | Havilah | Shinar
  500 | 21 | Who was the father of all who play the harp and pipe? | Jubal | Jabal | Tubal Cain | Irad

quotations: |
  9 Am I my brother’s keeper

puzzleWords: |
  1 Cain | The first baby ever born
  2 Abel | The brother who kept sheep
  25 Seth | Adam and Eve’s third son
