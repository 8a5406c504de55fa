title: Say Shibboleth
story: Abimelech and Jephthah
intro: Jephthah has beaten the Ammonites. But the tribe of Ephraim feels left out, and a quarrel starts between people who should be brothers.
talk: The way people said one word was used against them. How can you be kind to someone who talks differently from you?

speeches: |
  1 Why did | men-of-ephraim | furious
  2 I and | jephthah | defending himself
  4 You are | men-of-ephraim | taunting
  5 Let me | fugitive-of-ephraim | nervously
  5 Are you | men-of-gilead | suspicious
  5 No | fugitive-of-ephraim | too quickly
  6 Now say | men-of-gilead | testing him
  6 Sibboleth | fugitive-of-ephraim | carefully

scenes:
  - from: 1
    title: A quarrel between brothers
    event: true
    alt: Angry men of Ephraim wave a torch outside Jephthah’s house as he tries to explain.
    picture: |
      street sunset
      man 14 raising angry holding:torch
      soldier 42 pointing angry focus
      jephthah 82 left shrugging
  - from: 5
    title: The password at the river
    alt: A guard with a spear stops a worried traveler at the river, and their speech bubbles say SH and S.
    picture: |
      river noon
      spear 10
      soldier 26 refusing focus
      stranger 74 left shrugging
      password-bubble 28 sh y:26 size:1.3
      password-bubble 72 s y:28 size:1.3
  - from: 8
    title: Ibzan, Elon and Abdon
    event: true
    alt: Old Ibzan blesses the brides of his family while one of Abdon’s grandsons rides by on a donkey.
    picture: |
      pasture morning
      canopy 46 middle
      ibzan 11 speaking happy
      bride 36 left happy focus
      bride 55 left happy holding:flowers
      donkey 82 walking saddled size:0.7
      boy on:donkey waving size:1.3

echoes: |
  5 Let me go over
  14 seventy donkey colts

questions: |
  100 | 14 | What did Abdon’s sons and grandsons ride? | Donkey colts | Tall camels | War horses | Iron chariots
  200 | 5 | At which river did the men of Gilead guard the crossings against Ephraim? | The Jordan | The Nile | The Kishon | The Tigris
  300 | 6 | Which word did the guards of Gilead ask each man to say at the river? | Shibboleth | Hallelujah | Jeshurun | Zamzummim
  400 | 1 | Why did the men of Ephraim say they were angry with Jephthah? | He didn’t call them to fight | He didn’t share his gold | He didn’t return their sheep | He didn’t come to their feast
  500 | 8 | Which town was Ibzan the judge from? | Bethlehem | Pirathon | Aijalon | Shamir

quotations: |
  5 Are you an Ephraimite

puzzleWords: |
  8 Ibzan | A judge with thirty sons and thirty daughters
  13 Abdon | His family rode seventy donkeys
