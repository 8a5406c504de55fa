title: A year full of feasts
story: Priests, feasts and lamps
intro: God gives his people a calendar. It has days for resting, days for saying sorry, a day for trumpets, and a whole week of camping out!
talk: Each feast helped Israel remember something that God had done. Which feast of the Church do you love most, and what does it help you remember?
speeches: |
  2 Speak to the children | god | inviting
  10-14 Speak to the children ... | god | gladly
  15-22 You shall count ... | god | generously
  24 Speak to the children | god | ringing out
  27 However | god | solemnly
  34 Speak to the children | god | joyfully
scenes:
  - from: 1
    title: Sabbath and Passover
    alt: Under a full moon, a family sits at a table with flat Passover bread.
    picture: |
      camp dusk
      moon 50 full y:18
      boy 54 joyful size:1.15 y:88
      table 50 size:1.2 focus
      flatbread 41 on:table size:1.4
      cup 58 on:table size:0.7
      lamp 65 on:table size:0.7
      man 15 seated happy
      woman 85 left seated happy
  - from: 9
    title: The first sheaf
    alt: A priest waves the first golden sheaf high over a ripe field.
    picture: |
      field dawn close
      priest 36 raising joyful holding:sheaf focus
      light 60 burst
      man 82 middle left happy holding:sickle
      lamb 68 left
  - from: 15
    title: Count fifty days
    alt: A priest holds up two big loaves, with seven lambs gathered around him.
    picture: |
      field noon
      priest 50 praising joyful focus
      bread 36 flying y:40 size:1.4
      bread 65 flying y:40 size:1.4
      lamb 10
      lamb 29 y:98
      lamb 71 y:98 left
      lamb 90 left
      lamb 12 middle y:77
      lamb 29 middle
      lamb 76 middle left
  - from: 23
    title: Trumpets, then a quiet day
    alt: Priests blow trumpets under a thin new moon while the people kneel.
    picture: |
      camp dusk
      moon 44 crescent y:12 size:0.7
      priest 14 blowing holding:shofar
      priest 44 blowing holding:shofar focus
      melody 78 y:32 size:0.85
      crowd 80 middle few left kneeling peaceful
  - from: 33
    title: A week in leafy booths
    alt: Children wave palm branches beside a leafy booth hung with fruit.
    picture: |
      orchard afternoon
      booth 50 size:1.05 focus
      girl 16 raising joyful holding:palm-branch
      boy 84 left raising joyful holding:palm-branch
      man 44 sitting happy y:90 size:0.85
      basket 62 fruit
echoes: |
  3 the seventh day
  11 wave the sheaf
  16 count fifty days
  24 blowing of trumpets
  40 you shall rejoice
questions: |
  100 | 24 | What did the Israelites blow on the first day of the seventh month? | Trumpets | Flutes | Whistles | Bubbles
  200 | 42 | Where did the Israelites live during the feast of booths? | In temporary shelters | In mountain caves | In fishing boats | In stone towers
  300 | 10 | What did the people bring to the priest at the very start of the harvest? | A sheaf | A sickle | A plow | A millstone
  400 | 16 | How many days were counted from the first wave offering of harvest to the new meal offering? | Fifty | Forty | Thirty | Seventy
  500 | 5 | On which day of the first month is the LORD’s Passover? | The fourteenth | The first | The tenth | The twenty-first
puzzleWords: |
  43 Egypt | The booths recalled the journey out of this land
  44 Moses | He declared the feasts to the people
