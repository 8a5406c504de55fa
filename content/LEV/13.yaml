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
    alt: Aaron looks closely at white spots on a worried man’s outstretched arm.
    picture: |
      pasture morning portrait
      poor-man 25 pointing worried
      aaron 80 vestments left thinking focus
      skin-spots 46 y:50 size:0.3
      skin-spots 53 y:48.7 size:0.28
      skin-spots 11.5 y:73 size:0.28
  - from: 9
    title: White from head to foot
    alt: A priest raises his hands over a man whose skin has turned white from head to foot, and calls him clean.
    picture: |
      camp noon close
      pale-man 30 welcoming amazed focus
      priest 76 left blessing happy
      sparkles 30 y:25
  - from: 18
    title: Wait seven days
    alt: A man sits alone by his tent, waiting, while seven suns cross the sky.
    picture: |
      desert afternoon
      seven-suns 50 y:24 focus
      tent 68 middle size:0.8
      poor-man 24 sitting tired
      jug 45
      bread 58
  - from: 29
    title: He is bald, he is clean
    alt: A bald man cheers as the priest looks at his shiny head and smiles.
    picture: |
      camp afternoon portrait
      bald-man 29 praising joyful focus
      priest 77 left pointing-up happy
      sparkles 30 y:24 size:0.7
  - from: 45
    title: Outside the camp
    alt: A man in patched clothes sits alone at dusk, far from the tents of the camp.
    picture: |
      wilderness dusk
      camp 76 far
      poor-man 28 sitting sad size:1.25 focus
      bowl 52
      sparrow 68 perched left
  - from: 47
    title: Spots on a coat
    alt: A priest points at green and red patches on a tunic that hangs from a line.
    picture: |
      camp noon
      washing-line 62 mildew focus
      priest 16 pointing stern
      woman 91 left thinking worried
echoes: |
  6 and be clean
  21 seven days
  37 He is clean
  49 greenish or reddish
questions: |
  100 | 2 | In Israel’s camp, who looked at a person with a strange spot on the skin? | A priest | A soldier | A shepherd | A baker
  200 | 4 | For how many days was a person with a doubtful skin spot first kept apart? | Seven | Two | Twelve | Forty
  300 | 46 | Where did a person with leprosy have to live? | Outside the camp | Beside the altar | In his family’s tent | Among the Levites
  400 | 45 | What did a person with leprosy have to call out? | Unclean! Unclean! | Make way! Make way! | Mercy! Mercy! | Stay back! Stay back!
  500 | 49 | Which colors in a garment meant that it must be examined for mildew? | Greenish or reddish | Black or gray | Bluish or purple | Yellow or white
puzzleWords: |
  2 Aaron | The priest who examined spots on the skin
