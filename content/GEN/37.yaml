title: The coat of many colors
story: Joseph the dreamer
intro: Jacob has twelve sons, and everyone knows which one he loves best. Joseph is seventeen, and he is about to have a very strange dream.
talk: The brothers let their jealousy grow until they did something cruel. How can you be glad when someone else gets something special?

speeches: |
  6 Please hear | joseph | excited
  8 Will you | sons-of-jacob | scoffing
  9 Behold, I | joseph | full of wonder
  10 What is | jacob | scolding
  13 Aren’t your | jacob
  13 Here I am | joseph | ready
  14 Go now | jacob | fondly
  15 What are | man-near-shechem | friendly
  16 I am looking | joseph | a little lost
  17 They have | man-near-shechem | pointing
  19 Behold, this | sons-of-jacob | sneering
  21 Let’s not | reuben | alarmed
  22 Shed no | reuben | thinking fast
  26 What profit | judah | scheming
  30 The child | reuben | in a panic
  32 We have found | sons-of-jacob | pretending
  33 It is my | jacob | heartbroken
  35 For I will | jacob | weeping

scenes:
  - from: 1
    title: A gift for Joseph
    event: true
    alt: Joseph spreads out his dazzling coat of many colors beside his father while his brothers scowl.
    picture: |
      void
      coat-rays
      josephs-brothers 85 three left angry y:86 size:0.76
      jacob 11 old speaking joyful y:90 size:0.95
      joseph 47 welcoming joyful size:1.38 y:97 focus
  - from: 5
    title: Two dreams
    event: true
    alt: In Joseph’s dream, sheaves of wheat bow around him under the sun, the moon and eleven stars.
    picture: |
      void wide
      eleven-stars
      ornate-sun 14 y:15
      sheaf 22 bowing y:84 size:1.1
      sheaf 78 left bowing y:84 size:1.1
      joseph 50 welcoming amazed size:1.6 y:88 focus
      sheaf 10 bowing y:95 size:1.3
      sheaf 29 bowing y:98 size:1.3
      sheaf 71 left bowing y:98 size:1.3
      sheaf 90 left bowing y:95 size:1.3
  - from: 12
    title: Into the pit
    event: true
    alt: Joseph looks up from the bottom of a deep, dry pit while his brothers hold his coat above.
    picture: |
      void wide
      dry-pit
      josephs-brothers 16 five angry y:40 size:0.72
      judah 82 left reaching sly y:40 size:0.8
      reuben 94 left worried y:40 size:0.75
      colorful-coat 66 flying y:23 size:0.9
      joseph 50 plain looking-up crying y:91 size:1.35 focus
  - from: 25
    title: Twenty pieces of silver
    event: true
    alt: Traders with camels lead Joseph away toward Egypt while his brothers stand over a pile of silver.
    picture: |
      road sunset wide
      pyramid 42 far size:0.6 y:60
      camel 70 middle count:2 spread:26 loaded walking y:68 size:0.85
      josephs-brothers 15 three stern size:1.1
      coins 33 y:97 size:1.2
      joseph 52 plain walking crying size:1.2 y:98 focus
      merchant 78 walking holding:rope size:1.05 y:98
  - from: 31
    title: A father’s tears
    event: true
    alt: Old Jacob kneels and weeps over the coat of many colors while his sons look away.
    picture: |
      tent-interior dusk
      josephs-brothers 80 middle three worried
      jacob 26 old mourning size:1.3 focus
      colorful-coat 60 rotate:20 y:98

echoes: |
  3 a tunic of many colors
  9 the sun and the moon
  17 Let’s go to Dothan
  27 he is our brother

questions: |
  100 | 3 | What special gift did Joseph’s father make for him? | A tunic of many colors | A crown of gold | A harp with ten strings | A bow and arrows
  200 | 24 | Where did Joseph’s brothers throw him? | Into a pit | Into a river | Into a thorn bush | Into a wagon
  300 | 9 | How many stars bowed down to Joseph in his dream? | Eleven | Seven | Twelve | Three
  400 | 21-22 | Which brother secretly planned to bring Joseph back to their father? | Reuben | Judah | Simeon | Levi
  500 | 17 | Where did Joseph finally find his brothers and their flock? | Dothan | Shechem | Hebron | Bethel

quotations: |
  9 the sun and the moon ... bowed down to me
  22 Shed no blood ... no hand on him

puzzleWords: |
  2 Joseph | He wore a tunic of many colors
  21 Reuben | The oldest brother, who tried to save Joseph
