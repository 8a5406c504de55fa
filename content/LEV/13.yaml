title: The priest takes a close look
story: Clean and unclean
intro: In a crowded camp, a sickness of the skin could spread from tent to tent. The priests must look carefully, wait, and look again.
talk: Some sick people had to live alone outside the camp. How could you help someone who is sick or lonely to feel remembered?
speeches: |
  2-8 When a man shall ... | god | carefully
  9-17 When the plague ... | god | calmly
  18-28 When the body ... | god | patiently
  29-44 When a man or woman ... | god | steadily
  45-46 The leper in whom ... | god | quietly
  47-58 The garment also ... | god | step by step
scenes:
  - from: 1
    title: A spot on the skin
    alt: Aaron bends to look at white spots on a worried man’s outstretched arm.
  - from: 9
    title: White from head to foot
    alt: A priest raises his hands over a man whose skin has turned white from head to foot, and calls him clean.
  - from: 18
    title: Wait seven days
    alt: A man with a bandaged burn sits by his tent, counting seven suns across the sky.
  - from: 29
    title: He is bald, he is clean
    alt: A bald man cheers as the priest looks at his shiny head and smiles.
  - from: 45
    title: Outside the camp
    alt: A man in torn clothes sits alone at dusk, far from the tents of the camp.
  - from: 47
    title: Spots on a coat
    alt: A priest points at green and red patches on a tunic that hangs from a line.
echoes: |
  6 and be clean
  21 seven days
  40 he is bald
  49 greenish or reddish
questions: |
  100 | 2 | In Israel’s camp, who looked at a person with a strange spot on the skin? | A priest | A soldier | A shepherd | A baker
  200 | 4 | For how many days was a person with a doubtful skin spot first kept apart? | Seven | Two | Twelve | Forty
  300 | 46 | Where did a person with leprosy have to live? | Outside the camp | Beside the altar | In his family’s tent | Among the Levites
  400 | 45 | What did a person with leprosy have to call out? | Unclean! Unclean! | Make way! Make way! | Mercy! Mercy! | Stay back! Stay back!
  500 | 49 | Which colors in a garment meant that it must be examined for mildew? | Greenish or reddish | Black or gray | Bluish or purple | Yellow or white
puzzleWords: |
  2 Aaron | The priest who examined spots on the skin
