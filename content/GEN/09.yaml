title: The rainbow promise
story: Noah
intro: The flood is over, and the world is washed and new. God has a blessing for Noah’s family, and a promise for every living thing.
talk: The rainbow is the sign that God keeps his promise. What promise have you made, and what could help you remember it?

speeches: |
  1 Be fruitful | god | blessing them
  9 As for me | god | promising
  12 This is the token | god | warmly
  17 This is the token | god
  25 Canaan is | noah | sternly
  26 Blessed be | noah | giving a blessing

scenes:
  - from: 1
    title: A fresh start
    event: true
    alt: Light shines on Noah and his three sons beside a stream, where a deer walks, birds fly and a fish leaps.
    picture: |
      river wide
      light 50
      noahs-ark 16 far
      deer 84 back walking size:1.3
      fish 86 flying y:70 rotate:-30 size:1.2
      sparrow 78 y:30 count:4 size:0.9
      shem 11 praising size:1.15 y:95
      ham 30 looking-up happy size:1.15 y:95
      japheth 71 left looking-up happy size:1.15 y:95
      noah 50 praising size:1.5 y:96 focus
      rabbit 86 left y:97
  - from: 8
    title: A rainbow in the cloud
    event: true
    alt: A huge rainbow arches over the ship, the animals and Noah’s happy family.
    picture: |
      void wide
      covenant-rainbow focus
      noahs-ark 50 y:60 size:0.42
      giraffe 86 left y:86 size:0.62
      elephant 15 y:85 size:0.52
      shem 30 praising y:89 size:0.8
      japheth 72 left praising y:89 size:0.8
      noah 44 praising y:95 size:1.05
      noahs-wife 60 left praising y:95
      lion 18 y:98 size:0.65
      sheep 82 left y:98 size:0.8
      dove 50 y:37 size:0.7
  - from: 18
    title: Noah’s vineyard
    event: true
    alt: Beside Noah’s grapevines, Shem and Japheth walk backward toward his tent, eyes shut, with a cloak between them.
    picture: |
      vineyard afternoon
      tent 84 back
      basket 16 fruit size:1.3
      shem 44 left walking peaceful focus
      japheth 76 left walking peaceful
      cloak 60 flying y:70 size:1.25 color:red

notes: |
  21-23 | bodily | Noah drinks too much wine and lies uncovered in his tent; Ham tells about it, but Shem and Japheth respectfully cover their father.

echoes: |
  1 God blessed Noah
  13 my rainbow in the cloud
  20 planted a vineyard

questions: |
  100 | 13 | What did God set in the cloud as a sign for Noah? | A rainbow | A star | A trumpet | A ladder
  200 | 11 | What did God promise Noah would never again destroy the earth? | A flood | A wind | A famine | An earthquake
  300 | 20 | What did Noah plant when he became a farmer? | A vineyard | A wheat field | An olive grove | A fig orchard
  400 | 18 | Which son of Noah was the father of Canaan? | Ham | Shem | Japheth | Seth
  500 | 29 | How many years did Noah live in all? | Nine hundred fifty | Nine hundred sixty-nine | Six hundred one | Seven hundred seventy-seven

quotations: |
  13 I set my rainbow in the cloud

puzzleWords: |
  18 Ham | The son of Noah with the shortest name
