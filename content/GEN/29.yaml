title: Seven years for Rachel
story: Jacob and Laban
intro: After a long walk east, Jacob comes to a well in a field. He is about to meet his uncle’s family, and his uncle knows some tricks too.
talk: Seven years of work felt like a few days to Jacob because of love. What job feels easier when you do it for someone you love?

speeches: |
  4 My relatives | jacob | friendly
  4 We are from | shepherds-of-haran
  5 Do you | jacob | hopefully
  5 We know | shepherds-of-haran | nodding
  6 Is it well | jacob
  6 It is well | shepherds-of-haran | pointing
  7 Behold, it | jacob | a little bossy
  8 We can’t | shepherds-of-haran | explaining
  14 Surely you | laban | warmly
  15 Because you | laban | making a deal
  18 I will serve | jacob | eagerly
  19 It is better | laban | pleased
  21 Give me | jacob
  25 What is | jacob | shocked
  26 It is not | laban | with a shrug
  32 Because the | leah | hopefully
  33 Because the | leah | softly
  34 Now this | leah | longing
  35 This time | leah | joyfully

scenes:
  - from: 1
    title: The stone on the well
    event: true
    alt: Jacob rolls a huge round stone off a well as Rachel arrives with her sheep.
  - from: 13
    title: Only a few days
    event: true
    alt: Jacob happily carries a lamb among Laban’s flock, thinking of Rachel, with seven suns across the sky.
  - from: 21
    title: It was Leah!
    event: true
    alt: Under the wedding garlands, a shocked Jacob sees that his bride is Leah, while Laban shrugs.
  - from: 31
    title: Leah’s four boys
    event: true
    alt: Leah holds baby Judah in a beam of light, with three little boys playing around her.

echoes: |
  6 It is well
  20 seven years for Rachel
  25 it was Leah
  35 I will praise the LORD

questions: |
  100 | 9 | Which animals was Rachel bringing to the well when Jacob first saw her? | Sheep | Camels | Geese | Cows
  200 | 10 | What did Jacob roll away from the mouth of the well? | A stone | A log | A barrel | A wagon
  300 | 18 | How many years did Jacob first offer to work so that he could marry Rachel? | Seven | Three | Ten | Twelve
  400 | 25 | Whom did Laban trick Jacob into marrying? | Leah | Zilpah | Bilhah | Dinah
  500 | 35 | Which son was born when his mother said, “This time I will praise the LORD”? | Judah | Reuben | Simeon | Levi

quotations: |
  35 This time I will praise the LORD
  26 It is not done so ... before the firstborn

puzzleWords: |
  6 Rachel | The shepherd girl whom Jacob loved
  16 Leah | Laban’s older daughter
