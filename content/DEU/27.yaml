title: All the people say Amen
story: Blessings and warnings
intro: Moses plans a great day for after the river is crossed, with huge white stones and tribes on two mountains. Everyone has a word to say in this one!
talk: “Amen” means “Yes, it is true.” When do we say Amen, and what are you saying yes to?
speeches: |
  1 Keep all | moses+elders-in-moab | with authority
  9 Be silent | moses+levitical-priests | calling for quiet
  12-13 These shall stand ... | moses | pointing each way
  14-15 With a loud voice ... answer and say | moses | in a loud voice
  15 Amen ... | israelites | all together
  16 Cursed is ... shall say | moses | solemnly
  16 Amen ... | israelites | loudly
  17 Cursed is ... shall say | moses | firmly
  17 Amen ... | israelites | firmly
  18 Cursed is ... shall say | moses | indignant
  18 Amen ... | israelites | with feeling
  19 Cursed is ... shall say | moses | protectively
  19 Amen ... | israelites | from the heart
  20 Cursed is ... shall say | moses | gravely
  20 Amen ... | israelites | gravely
  21 Cursed is ... shall say | moses | sternly
  21 Amen ... | israelites | steadily
  22 Cursed is ... shall say | moses | gravely
  22 Amen ... | israelites | solemnly
  23 Cursed is ... shall say | moses | sternly
  23 Amen ... | israelites | steadily
  24 Cursed is ... shall say | moses | low and serious
  24 Amen ... | israelites | quietly
  25 Cursed is ... shall say | moses | growing louder
  25 Amen ... | israelites | louder
  26 Cursed is ... shall say | moses | ringing out
  26 Amen ... | israelites | loudest of all
scenes:
  - from: 1
    title: Great white stones
    alt: A man writes the law on tall, white-plastered stones beside an altar of rough rocks.
    picture: |
      hills morning
      plastered-stone 46 size:1.15 focus
      plastered-stone 72 middle size:1.15
      man 15 reaching calm holding:pen-and-ink
      stone-heap 83 size:0.6 y:96
      fire on:stone-heap
      bucket 30 y:99
  - from: 9
    title: Six tribes on each mountain
    alt: Six banners fly on a green mountain and six on a bare one, with Moses and the priests between.
    picture: |
      pasture morning wide
      gerizim-and-ebal
      moses 50 welcoming size:1.3 focus
      priest 30 size:1.2
      priest 70 left size:1.2
      banner 7 back y:42 tower size:0.8
      banner 13 back y:37 gems size:0.8
      banner 19 back y:35 lion size:0.8
      banner 25 back y:35 donkey size:0.8
      banner 31 back y:38 grain size:0.8
      banner 37 back y:44 wolf size:0.8
      banner 63 back y:42 waves size:0.8
      banner 69 back y:37 tents size:0.8
      banner 75 back y:35 olive size:0.8
      banner 81 back y:35 ship size:0.8
      banner 87 back y:35 serpent size:0.8
      banner 93 back y:39 deer size:0.8
  - from: 14
    title: Amen!
    alt: A Levite calls out from a rock, and a great crowd throws up its hands to answer.
    picture: |
      valley noon
      rock 16 size:1.2
      levite on:rock speaking stern size:0.8
      crowd 66 middle many left praising size:0.9
      man 50 left praising focus
      girl 69 left praising
      woman 87 left praising
notes: |
  20-23 | sexual | The people say Amen to four warnings against sins that dishonor marriage and the body.
echoes: |
  3 milk and honey
  9 Be silent and listen
  26 Amen
questions: |
  100 | 15 | What were all the people to answer after each of the Levites’ warnings? | Amen | Hosanna | Alleluia | Shalom
  200 | 8 | On what was Israel to write the law very plainly after crossing the Jordan? | Stones | Trees | Tents | Shields
  300 | 4 | What coating was Israel to use on Mount Ebal before writing out the law? | Plaster | Gold | Pitch | Beeswax
  400 | 5 | What must not be used in building the altar on Mount Ebal? | An iron tool | A wooden cart | A measuring line | A rope
  500 | 13 | Which of these tribes was to stand on Mount Ebal? | Reuben | Judah | Levi | Benjamin
puzzleWords: |
  4 Ebal | The mountain of the plastered stones
  12 Gerizim | Six tribes stood here to bless
