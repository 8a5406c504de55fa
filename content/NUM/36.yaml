title: The five sisters keep their land
story: A land to share
intro: Zelophehad’s daughters have been promised their father’s land. Now their relatives come to Moses with one more question.
talk: Each tribe took care of its land to pass it on to its children. What has been passed down in our family that you want to keep?

speeches: |
  2 The LORD commanded | family-heads-of-gilead | concerned
  5 The tribe of | moses | wisely

scenes:
  - from: 1
    title: What about the land?
    event: true
    alt: Worried elders show Moses a map of fields with one piece coming loose, while five sisters listen.
  - from: 10
    title: Five weddings
    event: true
    alt: Five sisters with flowers dance at their wedding beside the Jordan, with the promised land across the water.

echoes: |
  5 speak what is right
  6 Let them be married
  13 by the Jordan

questions: |
  100 | 11 | How many daughters did Zelophehad have? | Five | Two | Ten | Twelve
  200 | 6 | Whom were Zelophehad’s daughters allowed to marry? | Men of their father’s tribe | Men of the king of Moab’s house | Men of the high priest’s family | Men of any nation at all
  300 | 13 | Where was Israel camped at the very end of Numbers? | The plains of Moab | The foot of Sinai | The land of Goshen | The valley of Eshcol
  400 | 12 | Into which tribe’s families did Zelophehad’s daughters marry? | Manasseh | Ephraim | Benjamin | Judah
  500 | 11 | Which of these was one of Zelophehad’s daughters? | Hoglah | Serah | Achsah | Elisheba

puzzleWords: |
  11 Milcah | One of five sisters, whose name begins like “milk”
  13 Moab | Israel camped on its plains at the end of Numbers
