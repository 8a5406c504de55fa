title: The song of the Rock
story: Moses says goodbye
intro: People forget speeches, but they remember songs. So Moses sings one, about a faithful God and the children who forget him.
talk: Moses’ song says that God is like a rock, and like an eagle carrying her young. What would you say God is like, and why?
speeches: |
  1-6 Give ear ... | moses | singing out
  7-14 Remember the days ... | moses | tenderly
  15-27 But Jeshurun ... | moses | grieved
  28-43 For they are ... | moses | with power
  46 Set your heart | moses | earnestly
  49 Go up into | god | solemn and gentle
scenes:
  - from: 1
    title: Like rain on tender grass
    event: true
    alt: Moses sings beside a mighty rock as soft rain falls on grass and flowers.
    picture: |
      pasture morning rain
      rock 74 middle size:2.8
      moses 20 welcoming joyful focus
      melody 56 y:30
      wildflowers 52 size:1.3
      wildflowers 84 size:1.3
      grass 68 y:99
  - from: 7
    title: On eagle’s wings
    alt: A great eagle spreads her wings over the chicks in her nest, high above the desert.
    picture: |
      wilderness dawn
      light 50 burst
      mother-eagle 50 y:34 focus
      rock 50 size:2.2 y:112
      eyrie 50 y:80 size:1.05
  - from: 15
    title: They forgot the Rock
    alt: Under storm clouds, people feast and dance around an idol with their backs to the great rock.
    picture: |
      wilderness sunset cloudy
      flat-topped-cliff 16 middle size:1.2
      light 14
      idol 90 left size:1.4 color:gold
      proud-merchant 46 dancing holding:cup focus
      woman 72 middle dancing
      meat 66 y:98 size:1.3
  - from: 28
    title: There is no god with me
    alt: A snake coils by a bitter vine and a fallen idol as light breaks out over God’s people.
    picture: |
      hills dawn cloudy
      light 68 opening
      vine 16 middle color:olive
      snake 14 y:96
      fallen-idol 38 y:97 size:1.1
      woman 62 praising joyful size:0.9 focus
      boy 86 left praising
  - from: 44
    title: Go up Mount Nebo
    event: true
    alt: Moses leaves Joshua and sets off toward the winding path up a shining mountain.
    picture: |
      desert sunset wide
      mount-tabor 62 back size:1.5
      light 62 opening
      moses 46 walking calm holding:staff size:1.35 focus
      joshua 14 waving sad size:1.35
notes: |
  24-25 | violent | Hunger, sickness and war will come on young and old.
  42 | violent | God will utterly defeat the enemy.
echoes: |
  4 his work is perfect
  10 the apple of his eye
  43 Rejoice, you nations
  47 it is your life
questions: |
  100 | 11 | In Moses’ last song, God carries his people as which bird carries her young? | An eagle | A duck | An owl | A sparrow
  200 | 4 | What does Moses’ last song call God, whose “work is perfect”? | The Rock | The River | The Star | The Tower
  300 | 10 | In Moses’ last song, God kept his people as the apple of his what? | Eye | Tree | Hand | Garden
  400 | 44 | Who spoke the words of the last song to the people together with Moses? | Joshua | Caleb | Eleazar | Miriam
  500 | 15 | By what name does Moses’ song call Israel when it “grew fat, and kicked”? | Jeshurun | Ephraim | Abarim | Meribah
quotations: |
  1 Give ear ... my mouth
puzzleWords: |
  49 Nebo | The mountain that God told Moses to climb
  49 Jericho | The city across from that mountain
