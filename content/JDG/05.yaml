title: Deborah’s song
story: Deborah and Barak
intro: Sisera’s iron chariots are beaten, and Israel is free after twenty years. Deborah and Barak tell it all again, this time as a song.
talk: Some tribes came to help, and others stayed with their sheep and ships. When could you say “I will help” before anyone asks?

speeches: |
  2 Because the | deborah+barak | singing in triumph

scenes:
  - from: 1
    title: Awake, awake, Deborah!
    event: true
    alt: Deborah and Barak sing with tambourine and harp as a rider passes on a white donkey.
    picture: |
      road morning
      donkey 82 middle left saddled color:white
      man on:donkey waving
      deborah 46 dancing holding:tambourine focus
      barak 17 joyful holding:harp
      sparkles 46 y:26
  - from: 13
    title: Who came, and who stayed home
    alt: A soldier hurries to help while Reuben sits piping to his sheep and Dan stays in his ship.
    picture: |
      seashore afternoon
      boat 76 water size:0.65
      man on:boat sitting asleep
      shepherd 52 sitting peaceful holding:flute focus
      sheep 82 left lying
      soldier 16 left running holding:spear
  - from: 19
    title: The stars and the river fight
    alt: Under shooting stars, the river Kishon sweeps Sisera’s empty chariots away.
    picture: |
      river night starry
      fighting-stars
      river-wave 28 water size:1.2
      iron-chariot 70 water rotate:20 size:1.5 focus
      helmet 36 rotate:40
      shield 66 size:0.8
  - from: 24
    title: Like the rising sun
    alt: A great sun rises over an empty road while Sisera’s mother watches from her lattice window.
    picture: |
      road dawn
      halted-sun 28 y:42
      lattice-window 75 left focus

notes: |
  26-27 | violent | The song tells how Jael killed Sisera.

echoes: |
  3 I will sing praise
  12 Awake, awake, Deborah
  21 march on with strength

questions: |
  100 | 1 | What did Deborah and Barak do on the day of their victory? | They sang | They hid | They sailed | They slept
  200 | 31 | Deborah’s song says that those who love God will be like what? | The rising sun | The falling rain | The tall cedar | The swift eagle
  300 | 20 | In Deborah’s song, what fought from the sky against Sisera? | The stars | The ravens | The hornets | The locusts
  400 | 21 | In Deborah’s song, which river swept the enemy away? | Kishon | Jordan | Jabbok | Arnon
  500 | 17 | In Deborah’s song, which tribe remained in ships instead of helping? | Dan | Reuben | Zebulun | Issachar

puzzleWords: |
  21 Kishon | The ancient river in Deborah’s song
  20 Sisera | The stars fought against him
