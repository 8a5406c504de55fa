title: Midnight at the threshing floor
story: Ruth
intro: The harvest is over. Naomi wants Ruth to have a home of her own, and she has a plan.
talk: Ruth had to be brave to ask for help, and then she had to wait. Which is harder for you, asking or waiting?

speeches: |
  1 My daughter | naomi | sharing a plan
  5 All that you | ruth | trusting her
  9 Who are you | boaz | startled
  9 I am Ruth | ruth | softly
  10 You are blessed | boaz | gently
  14 Let it not | boaz | quietly
  15 Bring the mantle | boaz
  16 How did it | naomi | eagerly
  17 He gave me | ruth | showing the barley
  18 Wait, my daughter | naomi | confidently

scenes:
  - from: 1
    title: Naomi’s plan
    event: true
    alt: At home, Naomi hands Ruth a fine cloak and explains her plan.
    picture: |
      house-interior afternoon close
      naomi 26 offering happy holding:cloak focus
      ruth 76 left thinking happy
      perfume 53
  - from: 6
    title: Who are you?
    event: true
    alt: Under a full moon, Boaz sits up in surprise beside a great heap of grain and finds Ruth kneeling at his feet.
    picture: |
      void close
      moonlit-floor
      grain-heap 26 middle size:2.6 y:84
      winnowing-fork 6 middle rotate:10
      boaz 34 sitting amazed y:94 focus
      ruth 78 left kneeling calm y:94
  - from: 14
    title: Six measures of barley
    event: true
    alt: At dawn, Boaz pours barley into Ruth’s red mantle, with six full measures in a row.
    picture: |
      threshing-floor dawn
      boaz 24 pouring happy holding:measure y:84 size:1.15
      ruth 70 left offering joyful y:86 size:1.1
      poured-stream 48 y:55 size:0.5 color:gold
      mantle-of-barley 49 flying y:63 size:1.25 focus
      measure 10 y:96 size:1.1
      measure 26 y:96 size:1.1
      measure 42 y:96 size:1.1
      measure 58 y:96 size:1.1
      measure 74 y:96 size:1.1
      measure 90 y:96 size:1.1

echoes: |
  5 I will do
  9 Who are you
  18 Wait, my daughter

questions: |
  100 | 7 | What did Ruth softly uncover while Boaz was sleeping? | His feet | His ears | His hands | His hair
  200 | 7 | Where did Boaz lie down to sleep at the threshing floor? | By a heap of grain | Under an olive tree | In an ox cart | Beside the well
  300 | 8 | At what time was Boaz startled awake? | Midnight | Sunset | Dawn | Noon
  400 | 15 | How many measures of barley did Boaz put in Ruth’s mantle? | Six | Three | Seven | Twelve
  500 | 12 | Why could Boaz not promise at once to marry Ruth? | There was a nearer kinsman | The harvest was not finished | Naomi had not agreed | He had taken a vow

quotations: |
  18 Wait, my daughter ... what will happen
  15 Bring the mantle ... hold it

puzzleWords: |
  2 Boaz | He woke at midnight beside a heap of grain
