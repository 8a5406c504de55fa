title: Strange fire
story: The first priests
intro: The camp is still full of joy at seeing God’s glory. Then two of Aaron’s sons decide to do holy things their own way, and the day turns very sad.
talk: Moses was angry until he listened and understood how sad Aaron was. When has listening to someone changed your mind?
speeches: |
  3 This is what | moses | quietly
  4 Draw near | moses | sadly
  6 Don’t let | moses | urgently
  9 You and your sons | god | solemnly
  12 Take the meal | moses | gently
  17 Why haven’t | moses | angry
  19 Behold, today | aaron | heartbroken
scenes:
  - from: 1
    title: Nadab and Abihu
    alt: Two young priests carry smoking censers toward the Tent, where a fierce light is gathering.
  - from: 8
    title: The LORD speaks to Aaron
    alt: Aaron kneels alone in a beam of light, with a wine jar and cup left far from the Tent.
  - from: 12
    title: Moses listens to his brother
    alt: Aaron sits weeping beside his uneaten food while Moses comforts him and two sons stand near.
echoes: |
  3 I will be glorified
  11 teach the children
  14 in a clean place
questions: |
  100 | 1 | Who was the father of Nadab and Abihu? | Aaron | Moses | Joshua | Caleb
  200 | 1 | What did Nadab and Abihu offer that the LORD had not commanded? | Strange fire | Sour wine | Stale bread | Stolen gold
  300 | 9 | What must priests not drink when they go into the Tent of Meeting? | Wine | Water | Milk | Broth
  400 | 3 | What did Aaron do when Moses first spoke to him after Nadab and Abihu died? | He held his peace | He tore his clothes | He left the camp | He cried aloud
  500 | 4 | Which two men carried Nadab and Abihu out of the camp? | Mishael and Elzaphan | Eleazar and Ithamar | Bezalel and Oholiab | Eldad and Medad
quotations: |
  19 If I had eaten ... sight
puzzleWords: |
  1 Nadab | He and Abihu offered strange fire
  1 Abihu | Nadab’s brother, who also took a censer
  6 Ithamar | He and Eleazar were the sons Aaron had left
