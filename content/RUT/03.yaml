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
    alt: Under the stars, Boaz sits up in surprise beside a heap of grain and finds Ruth kneeling at his feet.
    picture: |
      threshing-floor night starry close
      boaz 34 sitting amazed focus
      grain-heap 20 middle size:1.3
      ruth 74 left kneeling calm
  - from: 14
    title: Six measures of barley
    event: true
    alt: At dawn, Ruth carries a heavy sack of barley home to Naomi, who waits at the door.
    picture: |
      street dawn medium
      ruth 30 carrying happy holding:sack+open focus
      doorway 76 open
      naomi 70 left welcoming happy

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
