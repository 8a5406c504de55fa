title: Judah and Tamar
story: Joseph the dreamer
intro: While Joseph is far away in Egypt, his brother Judah leaves home. He makes a promise to a widow named Tamar, and he is slow to keep it.
talk: Judah did not keep his promise, and in the end he admitted that he was wrong. Why does it take courage to say “I was wrong”?

speeches: |
  8 Go in | judah
  11 Remain a | judah | putting her off
  11 Lest he | judah | to himself
  13 Behold, your | messenger-to-tamar | sharing news
  16 Please come | judah
  16 What will | tamar
  17 I will send | judah
  17 Will you | tamar | carefully
  18 What pledge | judah
  18 Your signet | tamar | steadily
  21 Where is | hirah
  21 There has | men-of-enaim | puzzled
  22 I haven’t | hirah
  23 Let her | judah | embarrassed
  24 Tamar, your | messenger-to-judah
  24 Bring her | judah | harshly
  25 I am with | tamar | bravely
  25 Please discern | tamar | calmly
  26 She is more | judah | ashamed
  28 This came | midwife-of-tamar | announcing
  29 Why have | midwife-of-tamar | surprised

scenes:
  - from: 1
    title: Judah’s three sons
    alt: Judah and his wife stand outside their new house with their three boys, each smaller than the last.
    picture: |
      hills
      house 70 back
      judah 17 standing happy focus
      woman 36 happy
      boy 57 left size:1.25
      boy 73 left size:1.05
      boy 88 left waving size:0.85
  - from: 11
    title: Tamar waits
    alt: Tamar sits waiting by a town gate while Judah and his friend come up the road with woolly sheep.
    picture: |
      city-gate afternoon
      tamar 22 sitting sad size:1.3 color:4a4458 focus
      judah 72 middle left walking holding:staff
      man 88 middle left walking holding:shears
      sheep 62 left walking size:0.8
      sheep 86 left walking size:0.8
  - from: 20
    title: Whose are these?
    alt: Tamar points to a signet, a cord and a staff, and Judah hangs his head beside a young goat.
    picture: |
      street
      tamar 15 pointing stern
      table 50 size:0.9
      seal on:table 45 size:1.5
      rope on:table 56
      staff 64 rotate:-8 focus
      judah 82 left weeping sad
      goat 88 left size:0.55 y:100
  - from: 27
    title: The scarlet thread
    alt: Tamar smiles over her twin babies, one with a scarlet thread tied around his hand.
    picture: |
      house-interior night
      tamar 15 kneeling joyful y:84
      maid 85 left kneeling amazed y:84
      cushion 50 size:3.2 y:97 color:teal
      twins 50 scarlet-thread size:1.7 y:85 focus

notes: |
  8-10 | sexual | Judah’s second son, Onan, refuses to do right by Tamar and his dead brother, and he dies too.
  14-26 | sexual | When Judah breaks his promise, Tamar disguises herself and gets his signet and staff, and later, when she is expecting a baby and shows them to him, he admits that she is more in the right than he is.

echoes: |
  6 her name was Tamar
  13 to shear his sheep
  28 a scarlet thread

questions: |
  100 | 27 | What surprise came when it was time for Tamar to have her baby? | She had twins | She had triplets | It began to snow | A king came to visit
  200 | 28 | What did the midwife tie on the hand of Tamar’s baby? | A scarlet thread | A golden bell | A blue ribbon | A silver ring
  300 | 13 | Why did Judah go up to Timnah? | To shear his sheep | To buy some grain | To dig a well | To sell his camels
  400 | 29-30 | What were the names of Tamar’s sons? | Perez and Zerah | Er and Onan | Ephraim and Manasseh | Hezron and Hamul
  500 | 12 | What was the name of Judah’s friend, the Adullamite? | Hirah | Shua | Shelah | Hamor

puzzleWords: |
  6 Tamar | The mother of Perez and Zerah
  29 Perez | Zerah’s twin brother
