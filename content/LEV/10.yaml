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
    picture: |
      tabernacle-court dusk cloudy
      nadab 16 offering sly holding:censer size:1.1
      abihu 48 offering sly holding:censer size:1.1 focus
      smoke 31 color:green y:58 size:0.6
      smoke 63 color:green y:58 size:0.6
      pillar-of-fire 84 back
  - from: 8
    title: The LORD speaks to Aaron
    alt: Aaron kneels alone in a beam of light, with a wine jar and cup left far from the Tent.
    picture: |
      tabernacle-court night close
      light-beam 34
      aaron 34 vestments kneeling sad focus
      jug 78 size:1.4 color:purple
      cup 91
  - from: 12
    title: Moses listens to his brother
    alt: Aaron sits weeping beside his uneaten food while Moses comforts him and two sons stand near.
    picture: |
      camp sunset
      aaron 38 vestments mourning crying focus
      moses 68 left kneeling sad
      eleazar 12 middle linen weeping
      ithamar 90 middle left sad
      platter 18 y:98 size:1.4
      meat on:platter size:0.8
echoes: |
  3 I will be glorified
  11 teach the children
  14 in a clean place
questions: |
  100 | 1 | Who was the father of Nadab and Abihu? | Aaron | Moses | Joshua | Caleb
  200 | 1 | What did Nadab and Abihu offer that the LORD had not commanded? | Strange fire | Sour wine | Stale bread | Stolen gold
  300 | 9 | What must priests not drink when they go into the Tent of Meeting? | Wine | Water | Milk | Broth
  400 | 3 | After Nadab and Abihu died, what did their father do when Moses first spoke to him? | He held his peace | He tore his clothes | He left the camp | He cried aloud
  500 | 4 | Which two men carried Nadab and Abihu out of the camp? | Mishael and Elzaphan | Eleazar and Ithamar | Bezalel and Oholiab | Eldad and Medad
quotations: |
  19 If I had eaten ... sight
puzzleWords: |
  1 Nadab | He and Abihu offered strange fire
  1 Abihu | Nadab’s brother, who also took a censer
  6 Ithamar | He and Eleazar were the sons Aaron had left
