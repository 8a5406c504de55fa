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
      camp morning close
      sick-man 24 pointing worried
      aaron 72 vestments left thinking focus
      skin-spots 38 y:46.3 size:0.34
      skin-spots 43 y:45.3 size:0.32
      skin-spots 14 y:64 size:0.3
      skin-spots 27 y:85 size:0.34
  - from: 9
    title: White from head to foot
    alt: A priest looks over a man whose sickness has turned his skin and hair pale from head to foot.
    picture: |
      camp noon close
      pale-man 30 welcoming amazed focus
      priest 80 left thinking calm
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
    alt: A bald man laughs as the priest looks at his shiny head and smiles.
    picture: |
      camp afternoon portrait
      bald-man 31 speaking joyful focus
      priest 82 left thinking happy
      sparkles 28 y:20 size:0.6
  - from: 45
    title: Outside the camp
    alt: A man in patched clothes sits alone at dusk, far from the tents of the camp.
    picture: |
      wilderness sunset
      camp 76 far
      sick-man 28 sitting sad size:1.4 focus
      bowl 56
      sparrow 72 perched left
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
