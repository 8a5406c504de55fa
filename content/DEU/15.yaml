title: Open your hand
story: Worship in the new land
intro: In the new land some people will fall on hard times. God has a plan so that nobody stays trapped forever.
talk: Make a tight fist, then open your hand wide. What is hard for you to share, and who might need it?
speeches: |
  1-11 At the end ... | moses | big-hearted
  12-18 If your brother ... | moses | kindly
  19-23 You shall dedicate ... | moses | plainly
scenes:
  - from: 1
    title: The year of release
    alt: A smiling man holds out coins in his open hand to a poor neighbor, with the record of a debt dropped at their feet.
    picture: |
      street noon close
      man 24 offering joyful holding:coins focus
      poor-man 76 left reaching amazed
      money-bag 46
      letter 60 y:98 rotate:15
  - from: 12
    title: Do not send him away empty
    alt: A freed servant sets off happily with sheep and a donkey loaded with grain and wine.
    picture: |
      road dawn
      donkey 44 loaded walking size:0.9
      servant 78 left waving joyful focus
      lamb 60 y:99
      sheep 18 y:99 size:0.8
      man 10 middle waving happy
      house 16 back
  - from: 19
    title: The firstborn lamb
    alt: A very woolly firstborn lamb and a calf stand in a ray of light, with the shears and yoke laid aside.
    picture: |
      pasture morning close
      light-beam 36
      sheep 34 size:1.2 focus
      calf 76 middle left
      shears 66 y:98
      yoke 85 y:98 size:0.65
notes: |
  17 | bodily | The servant’s ear is pierced, as a sign of staying with that household for life.

echoes: |
  8 open your hand
  12 let him go free
  20 year by year
questions: |
  100 | 8 | What did Moses say to open to a poor brother? | Your hand | Your window | Your book | Your mouth
  200 | 1 | How often was Israel to cancel debts? | Every seven years | Every three years | Every ten years | Every forty years
  300 | 13 | When a Hebrew servant was set free, how must he not be sent away? | Empty | Alone | Barefoot | By night
  400 | 19 | What was never to be done to the firstborn of the flock? | Shear it | Wash it | Name it | Carry it
  500 | 18 | Moses said that a servant of six years had been worth how much, beside a hired hand? | Double | Half | Triple | Seven times
puzzleWords: |
  12 Hebrew | Such a servant went free in the seventh year
  15 Egypt | Remember that you were a slave there
