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
  - from: 5
    title: Two dreams
    event: true
    alt: In Joseph’s dream, sheaves of wheat bow around him under the sun, the moon and eleven stars.
  - from: 12
    title: Into the pit
    event: true
    alt: Joseph looks up from the bottom of a deep, dry pit while his brothers hold his coat above.
  - from: 25
    title: Twenty pieces of silver
    event: true
    alt: Traders with camels lead Joseph away toward Egypt while his brothers stand over a pile of silver.
  - from: 31
    title: A father’s tears
    event: true
    alt: Old Jacob kneels and weeps over the torn coat of many colors while his sons look away.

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
