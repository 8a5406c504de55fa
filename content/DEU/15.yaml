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
    alt: A smiling man pours coins from his open hand for a poor neighbor, with the torn record of a debt at their feet.
  - from: 12
    title: Do not send him away empty
    alt: A freed servant sets off happily with sheep and a donkey loaded with grain and wine.
  - from: 19
    title: The firstborn lamb
    alt: A very woolly firstborn lamb and a calf stand in a ray of light, with the shears and yoke laid aside.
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
