title: A king’s warning dream
story: Abraham and Isaac
intro: Abraham moves to a new place called Gerar. He is afraid of the people there, and he makes an old mistake all over again.
talk: Abraham told only half of the truth because he was afraid, and others got hurt. Why is the whole truth better, even when it is scary?

speeches: |
  2 She is | abraham | nervously
  3 Behold, you | god | warning him
  4 Lord, will | abimelech-of-abraham | alarmed
  6 Yes, I know | god | calm and serious
  9 What have | abimelech-of-abraham | upset
  10 What did | abimelech-of-abraham | puzzled
  11 Because I | abraham | making excuses
  15 Behold, my | abimelech-of-abraham | generously
  16 Behold, I | abimelech-of-abraham | with respect

scenes:
  - from: 1
    title: A dream in the night
    event: true
    alt: King Abimelech sleeps in his bed as a golden dream shows him Abraham reaching for Sarah.
    picture: |
      hall night
      bed 46 size:1.1 y:96
      abimelech on:bed sleeping focus
      dream 60 golden size:1.2 y:28
      sarah in:dream worried
      abraham in:dream left reaching sad
  - from: 8
    title: What have you done?
    event: true
    alt: Early in the morning, King Abimelech questions an ashamed Abraham before his throne while frightened servants listen.
    picture: |
      hall dawn
      crowd 50 middle few workers afraid
      throne 18
      abimelech on:throne shrugging angry focus
      abraham 80 left speaking sad
  - from: 14
    title: Sarah comes home
    event: true
    alt: Sarah runs back to Abraham, and the king gives them sheep, cattle and a chest of silver.
    picture: |
      pasture
      city 76 far
      abimelech 86 middle left welcoming
      cow 66 middle left size:0.6
      abraham 17 welcoming joyful
      sarah 44 left running joyful focus
      chest 66 open y:97
      sheep 85 left y:96 size:0.8

echoes: |
  3 a dream of the night
  8 early in the morning
  17 Abraham prayed to God

questions: |
  100 | 3 | How did God speak to King Abimelech about Sarah? | In a dream | In a letter | From a bush | Through a donkey
  200 | 2 | In Gerar, who did Abraham say that Sarah was? | His sister | His mother | His servant | His neighbor
  300 | 17 | What did Abraham do so that God healed Abimelech’s household? | He prayed | He fasted | He dug a well | He poured out oil
  400 | 16 | How many pieces of silver did Abimelech give for Sarah’s sake? | A thousand | Four hundred | Thirty | Twenty
  500 | 7 | What did God call Abraham when he spoke to Abimelech? | A prophet | A prince | A priest | A shepherd

quotations: |
  15 my land is before you ... pleases you

puzzleWords: |
  2 Gerar | Abimelech was its king
