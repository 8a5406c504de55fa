title: The God who sees
story: God’s promise to Abraham
intro: Abram and Sarai have waited ten years in Canaan for a child. Sarai is tired of waiting, and she makes a plan of her own.
talk: Hagar felt all alone, but God saw her and knew her name. When does it help you to know that God sees you?

speeches: |
  2 See now | sarah as Sarai | tired of waiting
  5 This wrong | sarah as Sarai | hurt and angry
  6 Behold, your | abraham as Abram | giving in
  8 Hagar, Sarai’s | angel-of-the-lord | gently
  8 I am fleeing | hagar | tearfully
  9 Return to | angel-of-the-lord
  10 I will greatly | angel-of-the-lord | promising
  11 Behold, you | angel-of-the-lord | bringing good news
  13 You are | hagar | in awe
  13 Have I | hagar | amazed

scenes:
  - from: 1
    title: Hagar runs away
    event: true
    alt: Hagar runs crying from the tents toward the desert while an angry Sarai points after her.
    picture: |
      desert afternoon
      tent 14 back
      sarah 18 middle pointing angry
      abraham 40 back left standing sad
      hagar 68 running crying size:1.15 focus
  - from: 7
    title: An angel at the fountain
    event: true
    alt: A shining angel speaks to Hagar as she kneels by a bubbling fountain in the desert.
    picture: |
      desert noon
      palm 8 middle
      glow 80
      spring 50 size:0.85
      hagar 18 kneeling amazed focus
      angel 80 left blessing happy
  - from: 15
    title: Ishmael is born
    event: true
    alt: In a lamplit tent, Hagar holds baby Ishmael while Abram kneels to name him.
    picture: |
      tent-interior night close
      hagar 32 cradling focus
      abraham 74 left kneeling joyful
      lamp 54

notes: |
  2-5 | sexual | Sarai gives her servant Hagar to Abram as a second wife, and when Hagar is expecting a baby, the two women quarrel.

echoes: |
  8 Where are you going
  13 a God who sees
  15 Hagar bore a son

questions: |
  100 | 7 | Who found Hagar when she ran away from Sarai? | The LORD’s angel | A shepherd boy | The king of Egypt | Her mother
  200 | 7 | Where was Hagar found when she ran away from Sarai? | By a fountain of water | On top of a mountain | Inside a dark cave | At a city gate
  300 | 15 | What was the name of Hagar’s son? | Ishmael | Isaac | Esau | Midian
  400 | 12 | Hagar was told that her son would be like which animal? | A wild donkey | A young lion | A hungry wolf | A swift deer
  500 | 16 | How old was Abram when Hagar’s son was born? | Eighty-six | Seventy-five | Ninety-nine | One hundred

quotations: |
  13 You are a God who sees

puzzleWords: |
  1 Hagar | Sarai’s Egyptian servant
  15 Ishmael | Hagar’s son
