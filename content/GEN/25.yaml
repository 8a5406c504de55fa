title: Twins and a bowl of stew
story: Jacob and Esau
intro: Abraham’s long life is coming to its end, and God’s promise passes to Isaac and Rebekah. They are praying for a child of their own.
talk: Esau traded something precious for something he wanted right away. What is worth waiting for, even when waiting is hard?

speeches: |
  22 If it is | rebekah | groaning
  23 Two nations | god | solemnly
  30 Please feed | esau | very hungry
  31 First, sell | jacob | craftily
  32 Behold, I | esau | moaning loudly
  33 Swear to | jacob | insisting

scenes:
  - from: 1
    title: Abraham, full of years
    event: true
    alt: Isaac and Ishmael weep together at the cave where Abraham is buried beside Sarah.
    picture: |
      hills afternoon cloudy
      tomb 50 middle sealed size:0.85
      isaac 18 weeping focus
      ishmael 82 left adult weeping
      flowers 44
      flowers 56
  - from: 12
    title: Ishmael’s twelve princes
    alt: Ishmael stands with his bow before twelve bright tents spread across the desert.
    picture: |
      desert noon wide
      tent 50 far count:7 spread:84 size:0.7
      tent 56 back count:5 spread:72 size:0.6 y:76
      ishmael 26 adult standing happy holding:bow size:1.5 y:97 focus
      camel 72 left kneeling y:98
  - from: 19
    title: Two babies
    event: true
    alt: Rebekah and Isaac smile over twin babies, one with red hair and the other holding his brother’s heel.
    picture: |
      tent-interior
      rebekah 15 kneeling joyful y:84
      isaac 85 left kneeling joyful y:84
      cushion 50 size:3.2 y:97
      twins 50 size:1.7 y:85 focus
  - from: 27
    title: That red stew
    event: true
    alt: Hungry Esau reaches for a big steaming pot of red stew while Jacob holds up his hand to bargain.
    picture: |
      camp afternoon
      jacob 17 refusing sly
      campfire 50 y:98
      red-stew 50 flying y:68 size:1.15 focus
      esau 84 left reaching tired
      bow 72 y:99 rotate:80

echoes: |
  8 a good old age
  16 twelve princes
  24 there were twins
  30 that red stew

questions: |
  100 | 34 | What food did Jacob give Esau for his birthright? | Bread and lentil stew | Fish and honey | Figs and raisin cakes | Milk and cheese
  200 | 26 | What was baby Jacob holding when he was born? | Esau’s heel | Esau’s ear | Esau’s hair | Esau’s thumb
  300 | 27 | What did Esau grow up to be? | A skillful hunter | A quiet tentmaker | A rich trader | A wise judge
  400 | 9 | Which two sons buried Abraham? | Isaac and Ishmael | Isaac and Midian | Zimran and Jokshan | Ishmael and Medan
  500 | 1 | Whom did Abraham marry in his old age, the mother of Midian? | Keturah | Milcah | Reumah | Basemath

quotations: |
  30 Please feed me ... I am famished
  31 First, sell me your birthright

puzzleWords: |
  25 Esau | The red and hairy twin
  26 Jacob | The twin who held his brother’s heel
