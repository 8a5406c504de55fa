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
  - from: 11
    title: Tamar waits
    alt: Tamar sits waiting by a town gate while Judah and his friend come up the road with woolly sheep.
  - from: 20
    title: Whose are these?
    alt: Tamar points to a signet, a cord and a staff, and Judah hangs his head beside a young goat.
  - from: 27
    title: The scarlet thread
    alt: Tamar smiles over her twin babies, one with a scarlet thread tied around his hand.

notes: |
  8-10 | sexual | Judah’s second son, Onan, refuses to do right by Tamar and his dead brother, and he dies too.
  14-26 | sexual | When Judah breaks his promise, Tamar disguises herself and gets his signet and staff, and later, when she is expecting his child, he admits that she is more in the right than he is.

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
