title: The angel in the flame
story: Samson
intro: Now the Philistines rule over Israel. In the little town of Zorah live a husband and wife who have no children.
talk: 'Manoah asked God how to care for his child before the baby was even born. Ask a grown-up: what did you pray for me when I was tiny?'

speeches: |
  3 See now | angel-of-the-lord | bringing good news
  6 A man | wife-of-manoah | full of wonder
  8 Oh, Lord | manoah | praying
  10 Behold, the | wife-of-manoah | out of breath
  11 Are you | manoah | curious
  11 I am | angel-of-the-lord | calmly
  12 Now let | manoah | eagerly
  13 Of all | angel-of-the-lord
  15 Please stay | manoah | warmly
  16 Though you | angel-of-the-lord | kindly
  17 What is | manoah | politely
  18 Why do | angel-of-the-lord | mysteriously
  22 We shall | manoah | terrified
  23 If the | wife-of-manoah | calm and sensible

scenes:
  - from: 1
    title: You will have a son
    event: true
    alt: An angel tells Manoah’s amazed wife about a baby, pictured in a golden cloud.
    picture: |
      house-interior
      angel-of-judges 20 blessing happy
      manoahs-wife 76 left kneeling amazed focus
      dream 62 golden size:0.8
      baby in:dream
      jar 52
  - from: 8
    title: He has come again!
    event: true
    alt: Manoah runs after his wife across the field to where the visitor waits.
    picture: |
      field morning
      manoah 13 running amazed
      manoahs-wife 42 running joyful focus
      glow 82 middle
      angel-of-judges 82 middle left welcoming
  - from: 15
    title: Up in the flame
    event: true
    alt: The angel rises to the sky in the altar’s towering flame as Manoah and his wife fall to their knees.
    picture: |
      hills dusk
      altar 50 unlit size:0.85
      ascending-flame 50 y:80 size:0.85
      angel-of-judges 50 flying y:31 welcoming peaceful size:0.8 focus
      manoah 16 kneeling amazed
      manoahs-wife 85 left praying
  - from: 24
    title: Baby Samson
    event: true
    alt: Samson’s mother rocks her new baby beside the cradle while Manoah praises God.
    picture: |
      house-interior close
      manoahs-wife 30 cradling focus
      manoah 76 left praising
      cradle 52 y:98

echoes: |
  9 God listened
  19 an amazing thing
  24 the LORD blessed him

questions: |
  100 | 9 | Where was Manoah’s wife sitting when the angel came again? | In the field | In a boat | On the roof | On a camel
  200 | 24 | What name did Manoah’s wife give her child? | Samson | Samuel | Gideon | Simeon
  300 | 5 | What did the angel say must never come on the head of Manoah’s child? | A razor | A crown | A helmet | A turban
  400 | 20 | How did the angel leave Manoah and his wife? | In the flame of the altar | On a ladder of light | In a chariot of cloud | On the wings of the wind
  500 | 2 | To which people of Israel did Manoah belong? | The Danites | The Levites | The Gadites | The Reubenites

quotations: |
  18 Why do you ask about my name
  11 Are you the man who spoke to my wife

puzzleWords: |
  2 Manoah | Samson’s father
  24 Samson | An angel announced his birth
