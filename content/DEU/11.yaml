title: A land that drinks the rain
story: Remember and love
intro: In Egypt, every garden had to be watered by hard work. Moses tells of a different kind of land, and of a choice that waits there.
talk: God watches over the land from the beginning of the year to the end. What gift of his do you see outside in this season?
speeches: |
  1-7 Therefore you shall ... | moses | stirring them up
  8-17 Therefore you shall ... | moses | with delight
  18-25 Therefore you shall ... | moses | warmly
  26-32 Behold, I set ... | moses | solemnly
scenes:
  - from: 1
    title: Your own eyes have seen it
    alt: The Red Sea rolls over Egypt’s empty chariots while Israel watches from the shore.
    picture: |
      seashore morning wind
      breaking-wave 38 size:1.05 focus
      chariot 72 water rotate:20 size:0.8
      wheel 92 water
      man 14 pointing amazed size:0.8 y:99
      girl 32 looking-up amazed size:0.8 y:99
  - from: 8
    title: Hills and valleys
    alt: Rain falls on green hills and valleys where cows and sheep graze.
    picture: |
      valley morning
      cloud 26 raining y:20 size:1.2
      cloud 74 raining y:26
      cow 30 grazing focus
      sheep 80 left
      lamb 68 back grazing
      wildflowers 64 y:100 size:0.8
  - from: 18
    title: When you walk by the way
    alt: A mother and father teach their children from a scroll as they walk along a path from home.
    picture: |
      road morning
      house 16 back
      man 20 walking happy holding:scroll focus
      boy 46 walking joyful
      girl 64 walking happy
      woman 85 left speaking happy
  - from: 26
    title: Two mountains
    alt: Moses spreads his arms toward two mountains, one green and sunny, one bare and dark.
    picture: |
      pasture noon
      gerizim-and-ebal
      moses 50 welcoming calm size:0.9 y:97 focus
      wildflowers 20
      thornbush 82 size:0.8
echoes: |
  2 his mighty hand
  11 hills and valleys
  19 when you rise up
  31 pass over the Jordan
questions: |
  100 | 11 | Moses said that the promised land drinks its water from what? | The rain | The sea | Buckets | Canals
  200 | 4 | Moses recalled that the water of which sea overflowed Egypt’s chariots? | The Red Sea | The Salt Sea | The Great Sea | The Sea of Galilee
  300 | 26 | Moses said, “I set before you today a blessing and” what? | A curse | A crown | A riddle | A feast
  400 | 29 | On which mountain was Israel to set the blessing? | Gerizim | Ebal | Nebo | Hermon
  500 | 10 | With what did Moses say that the people had watered their seed in Egypt? | Their foot | Their tears | Clay jars | Goatskins
puzzleWords: |
  29 Gerizim | The mountain of the blessing
  31 Jordan | The river that Israel was about to cross
